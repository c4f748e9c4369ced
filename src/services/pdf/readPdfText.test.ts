import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { readFixture } from '../../../test/fixtures/readFixture';
import { readPdfText } from './readPdfText';

/** Builds a page from raw operators. `/Form Do` paints `formContent`. */
async function buildPdf(
  content: string,
  formContent = '',
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  const font = { Subtype: 'Type1', BaseFont: 'Helvetica' };
  const resources = context.obj({
    Font: {
      Plain: font,
      Mono: { ...font, BaseFont: 'Courier' },
      Mac: { ...font, Encoding: 'MacRomanEncoding' },
      Custom: {
        ...font,
        Encoding: { Differences: [65, 'Euro', 'fi', 'uni00E4'] },
      },
    },
    XObject: {
      Form: context.register(context.stream(formContent, { Subtype: 'Form' })),
    },
  });
  const { node } = document.addPage();
  node.set(PDFName.of('Resources'), resources);
  node.set(
    PDFName.of('Contents'),
    context.register(context.stream(`BT /Plain 10 Tf ${content} ET`)),
  );
  return document.save();
}

async function readCellTexts(bytes: Uint8Array): Promise<string[][]> {
  const { pages } = await readPdfText(bytes);
  return pages
    .flatMap(page => page.lines)
    .map(line => line.cells.map(cell => cell.text));
}

describe('readPdfText', () => {
  it.each([
    [
      'sorts cells by position',
      '200 0 Td (B) Tj -200 0 Td (A) Tj',
      [['A', 'B']],
    ],
    ['sorts lines from the top', '(B) Tj 0 20 Td (A) Tj', [['A'], ['B']]],
    [
      'applies the leading',
      "12 TL (A) Tj (B) ' T* (C) Tj",
      [['A'], ['B'], ['C']],
    ],
    ['joins kerned fragments', '[(Su) 20 (mme) -300 (12)] TJ', [['Summe 12']]],
    [
      'splits columns at a narrow gap without a space',
      '[(95,00) -600 (80 %)] TJ',
      [['95,00', '80 %']],
    ],
    [
      'joins monospaced words that are one character apart',
      '/Mono 10 Tf [(Nr. 12) -600 (vom)] TJ',
      [['Nr. 12 vom']],
    ],
    ['joins justified words', '4 Tw (Zu zahlen) Tj', [['Zu zahlen']]],
    ['joins letter-spaced text', '3 Tc (Zu zahlen) Tj', [['Zu zahlen']]],
    [
      'joins a word typed with spaces',
      '(S U M M E 1.234,56 Euro) Tj',
      [['SUMME 1.234,56 Euro']],
    ],
    ['drops overprinted glyphs', '(100) Tj 0.3 0 Td (100) Tj', [['100']]],
    [
      'drops a diagonal watermark',
      '(Rechnung) Tj 1 1 -1 1 0 0 Tm (Kopie) Tj',
      [['Rechnung']],
    ],
    ['decodes MacRomanEncoding', '/Mac 10 Tf <8A9FA7DB> Tj', [['äüß€']]],
    ['decodes encoding differences', '/Custom 10 Tf (ABC) Tj', [['€fiä']]],
  ])('%s', async (_, content, expectedTexts) => {
    const bytes = await buildPdf(content);

    expect(await readCellTexts(bytes)).toEqual(expectedTexts);
  });

  it('terminates on a form that paints itself', async () => {
    const bytes = await buildPdf('/Form Do', 'BT (Rechnung) Tj ET /Form Do');

    expect(await readCellTexts(bytes)).toEqual([['Rechnung']]);
  });

  it.each([
    ['rotated-90.pdf', 'Physiotherapie Beispielhof'],
    ['owner-locked-rc4.pdf', 'Muster-Verrechnungsstelle GmbH'],
  ])('starts %s with its letterhead', async (fileName, expectedText) => {
    const [firstLine] = await readCellTexts(readFixture(`inputs/${fileName}`));

    expect(firstLine).toEqual([expectedText]);
  });

  it('returns no lines for a scan', async () => {
    expect(await readCellTexts(readFixture('inputs/image-only.pdf'))).toEqual(
      [],
    );
  });

  it('skips a page with too many bytes of operators', async () => {
    const bytes = await buildPdf(`(Rechnung) Tj${' '.repeat(500_000)}`);

    expect(await readCellTexts(bytes)).toEqual([]);
  });

  it('skips a string beyond the glyph limit of a page', async () => {
    const bytes = await buildPdf(`(Rechnung) Tj (${'x'.repeat(15_000)}) Tj`);

    expect(await readCellTexts(bytes)).toEqual([['Rechnung']]);
  });

  it('reads at most 20 pages', async () => {
    const document = await PDFDocument.create();
    for (let index = 0; index < 21; index += 1) {
      document.addPage();
    }

    const { pages } = await readPdfText(await document.save());

    expect(pages).toHaveLength(20);
  });
});
