import { PDFDocument } from '@cantoo/pdf-lib';
import { readFixture } from '../../../test/fixtures/readFixture';
import { preparePdf } from './preparePdf';

function appendText(fixturePath: string, text: string): Uint8Array {
  return new Uint8Array([...readFixture(fixturePath), ...Buffer.from(text)]);
}

describe('preparePdf', () => {
  it.each(['filled-form.pdf', 'image-only.pdf', 'rotated-90.pdf'])(
    'returns the unencrypted %s unchanged',
    async fileName => {
      const { bytes } = await preparePdf(readFixture(`inputs/${fileName}`));

      expect(Buffer.compare(bytes, readFixture(`inputs/${fileName}`))).toBe(0);
    },
  );

  it('counts the pages', async () => {
    const { pageCount } = await preparePdf(
      readFixture('bills/surgeon-carry-overs.pdf'),
    );

    expect(pageCount).toBe(3);
  });

  it.each([
    ['owner-locked-aes256.pdf', ''],
    ['owner-locked-rc4.pdf', ''],
    ['password-geheim.pdf', 'geheim'],
  ])('removes the encryption of %s', async (fileName, password) => {
    const { bytes } = await preparePdf(
      readFixture(`inputs/${fileName}`),
      password,
    );

    const document = await PDFDocument.load(bytes);
    expect(document.isEncrypted).toBe(false);
  });

  it.each([
    ['not-a-pdf.pdf', '', 'pdf_invalid'],
    ['scan-upright.jpg', '', 'pdf_invalid'],
    ['truncated.pdf', '', 'pdf_truncated'],
    ['password-geheim.pdf', '', 'pdf_password_required'],
    ['password-geheim.pdf', 'incorrect', 'pdf_password_incorrect'],
  ])(
    'rejects %s with password "%s" as %s',
    async (fileName, password, code) => {
      const result = preparePdf(readFixture(`inputs/${fileName}`), password);

      await expect(result).rejects.toMatchObject({ code });
    },
  );

  it.each([
    ['padding', '\0'.repeat(4_096)],
    ['an HTML page', '<p>Portal 12</p>\n'.repeat(300)],
  ])('accepts %s after the end marker', async (_, suffix) => {
    const result = preparePdf(appendText('inputs/filled-form.pdf', suffix));

    await expect(result).resolves.toMatchObject({ pageCount: 1 });
  });

  it('rejects an incomplete update after the end marker as pdf_truncated', async () => {
    const result = preparePdf(
      appendText('inputs/filled-form.pdf', '\n6 0 obj\n<< /V (Eri'),
    );

    await expect(result).rejects.toMatchObject({ code: 'pdf_truncated' });
  });

  it('rejects a PDF that lacks a page object as pdf_damaged', async () => {
    const document = await PDFDocument.create();
    document.addPage();
    document.context.delete(document.addPage().ref);

    const result = preparePdf(await document.save());

    await expect(result).rejects.toMatchObject({ code: 'pdf_damaged' });
  });

  it('rejects an empty file as pdf_invalid', async () => {
    const result = preparePdf(new Uint8Array());

    await expect(result).rejects.toMatchObject({ code: 'pdf_invalid' });
  });

  it('rejects a file with both markers but no objects as pdf_damaged', async () => {
    const result = preparePdf(new TextEncoder().encode('%PDF-1.7\nxyz\n%%EOF'));

    await expect(result).rejects.toMatchObject({ code: 'pdf_damaged' });
  });

  it('rejects a PDF without pages as pdf_damaged', async () => {
    const document = await PDFDocument.create();

    const result = preparePdf(await document.save({ addDefaultPage: false }));

    await expect(result).rejects.toMatchObject({ code: 'pdf_damaged' });
  });
});
