import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { parsePdf } from '../../../test/export/parsePdf';
import { readFixture } from '../../../test/fixtures/readFixture';
import { createTestDevice } from '../../../test/testDevice';
import { createPdfWriter } from './pdfWriter';
import type { Table } from './report/report';

async function mergeDocuments(kind: 'pdf' | 'image', ...files: Uint8Array[]) {
  const writer = await createPdfWriter();
  for (const bytes of files) {
    await writer.appendDocument(kind, bytes);
  }
  return parsePdf(await writer.saveBytes());
}

function printRows(rows: Table['rows']): Promise<string[]> {
  return printReport(() => rows);
}

async function printReport(
  buildRows: (reportPageCount: number) => Table['rows'],
  estimatedPageCount?: number,
): Promise<string[]> {
  const columns = [
    { title: 'Provider', widthWeight: 9 },
    { title: 'Amount', widthWeight: 1, isRightAligned: true },
  ];
  const writer = await createPdfWriter();
  await writer.appendReport(
    reportPageCount => ({
      language: 'en',
      orientation: 'portrait',
      title: 'Title',
      subtitle: '',
      tables: [{ title: 'Bills', columns, rows: buildRows(reportPageCount) }],
      continuationLabel: '(continued)',
      notesTitle: 'Notes',
      notes: [],
      substitutionNote: 'Characters were replaced.',
      footer: '',
      formatPageNumber: (pageNumber, pageCount) => `${pageNumber}/${pageCount}`,
    }),
    createTestDevice().platform.loadFont,
    { estimatedPageCount },
  );
  return parsePdf(await writer.saveBytes()).pages.map(page => page.text);
}

async function buildHiddenLayerPdf(
  setting: 'OFF' | 'BaseState',
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const layer = pdf.context.register(
    pdf.context.obj({ Type: 'OCG', Name: PDFString.of('Draft') }),
  );
  const defaults = setting === 'OFF' ? { OFF: [layer] } : { BaseState: 'OFF' };
  pdf.catalog.set(
    PDFName.of('OCProperties'),
    pdf.context.obj({ OCGs: [layer], D: defaults }),
  );
  return pdf.save();
}

describe('appendDocument', () => {
  it.each([
    'bills/surgeon-carry-overs.pdf',
    'inputs/rotated-90.pdf',
    'inputs/owner-locked-rc4.pdf',
  ])('keeps the pages of %s', async fixturePath => {
    const bytes = readFixture(fixturePath);

    expect(await mergeDocuments('pdf', bytes)).toEqual(parsePdf(bytes));
  });

  it.each(['OFF', 'BaseState'] as const)(
    'keeps a layer hidden that %s hides',
    async setting => {
      const { layers } = await mergeDocuments(
        'pdf',
        await buildHiddenLayerPdf(setting),
      );

      expect(layers).toEqual([{ name: 'Draft', isVisible: false }]);
    },
  );

  it('applies the EXIF rotation of a scan', async () => {
    const { pages } = await mergeDocuments(
      'image',
      readFixture('inputs/scan-exif-orientation-6.jpg'),
    );

    expect(pages).toMatchObject([{ isPortrait: true }]);
  });

  it.each(['pdf', 'image'] as const)('rejects an invalid %s', async kind => {
    await expect(
      mergeDocuments(kind, readFixture('inputs/not-a-pdf.pdf')),
    ).rejects.toMatchObject({ code: 'document_damaged' });
  });
});

describe('appendReport', () => {
  const twoPageRows = Array.from({ length: 50 }, () => ['Praxis', '1']);

  it('prints letters outside Latin-1', async () => {
    const [pageText] = await printRows([['Şahin-Łukasz']]);

    expect(pageText).toBe('Title Bills Provider Amount Şahin-Łukasz 1/1');
  });

  it('replaces characters that the font lacks, and says so', async () => {
    const [pageText] = await printRows([['Nguyễn 中 🦷']]);

    expect(pageText).toContain('Nguyen ? ? Notes Characters were replaced.');
  });

  it('keeps an amount that is wider than its column on one line', async () => {
    const [pageText] = await printRows([['Praxis', '€9,999,999.99']]);

    expect(pageText).toContain('€9,999,999.99');
  });

  it('repeats the table header on the next page', async () => {
    const pageTexts = await printRows(twoPageRows);

    expect(pageTexts[1]).toMatch(/^Bills \(continued\) Provider Amount Praxis/);
  });

  it.each([1, 2, 3])(
    'passes the true page count for an estimate of %i',
    async estimatedPageCount => {
      const [pageText] = await printReport(
        pageCount => [[`${pageCount} pages`], ...twoPageRows],
        estimatedPageCount,
      );

      expect(pageText).toContain('2 pages');
    },
  );

  it('numbers the pages', async () => {
    const pageTexts = await printRows(twoPageRows);

    expect(pageTexts.map(text => text.slice(-3))).toEqual(['1/2', '2/2']);
  });
});
