import fc from 'fast-check';
import { statSync } from 'node:fs';
import { basename } from 'node:path';
import {
  addTextPdf,
  buildPackageOptions,
  buildProgressOptions,
} from '../../../test/export/exportDocuments';
import { readPageTexts } from '../../../test/export/parsePdf';
import { readFixture } from '../../../test/fixtures/readFixture';
import { addBill } from '../../../test/household';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { readDocument } from '../documents/readDocument';
import { storeDraftDocument } from '../documents/storeDocument';
import { sharePackages } from './sharePackages';

const LIMIT_BYTES = 1_000_000;

/** Stores one bill per list of paddings. Resolves each document's size by its page text. */
async function addBills(
  { context }: OpenTestDevice,
  bills: number[][],
): Promise<Map<string, number>> {
  const sizesByText = new Map<string, number>();
  for (const paddings of bills) {
    const documentIds: string[] = [];
    for (const paddingBytes of paddings) {
      const text = `Document ${sizesByText.size}`;
      const documentId = await addTextPdf(context, text, paddingBytes);
      sizesByText.set(text, (await readDocument(context, documentId)).length);
      documentIds.push(documentId);
    }
    await addBill(context, { documentIds });
  }
  return sizesByText;
}

async function exportFiles({ context, files }: OpenTestDevice) {
  const options = buildPackageOptions({ limitMegabytes: 1 });
  await sharePackages(context, { options }, buildProgressOptions());
  return files.sharedPaths.map(path => {
    const pageTexts = readPageTexts(path);
    return {
      fileName: basename(path),
      isWithinLimit: statSync(path).size <= LIMIT_BYTES,
      hasIndex: pageTexts[0]?.startsWith('Belegübersicht'),
      documentTexts: pageTexts.filter(text => text.startsWith('Document')),
    };
  });
}

describe('the size limit of a finished package', () => {
  it.each([
    { paddingBytes: 980_000, hasIndex: true, isWithinLimit: true },
    { paddingBytes: 998_000, hasIndex: false, isWithinLimit: true },
    { paddingBytes: 1_000_000, hasIndex: true, isWithinLimit: false },
  ])(
    'gives a document of $paddingBytes bytes hasIndex $hasIndex',
    async ({ paddingBytes, ...expectedFile }) => {
      const device = await openTestDevice({ isPremium: true });
      await addBills(device, [[paddingBytes]]);

      expect(await exportFiles(device)).toMatchObject([expectedFile]);
    },
  );

  it('holds for the largest scan that is not reported as oversized', async () => {
    const device = await openTestDevice({ isPremium: true });
    const bytes = new Uint8Array(999_000);
    bytes.set(readFixture('inputs/scan-exif-orientation-6.jpg'));
    const { id } = await storeDraftDocument(device.context, {
      kind: 'image',
      fileName: 'scan.jpg',
      pageCount: 1,
      bytes,
    });
    await addBill(device.context, { documentIds: [id] });

    expect(await exportFiles(device)).toMatchObject([{ isWithinLimit: true }]);
  });

  it('splits a package that is larger than estimated', async () => {
    const device = await openTestDevice({ isPremium: true });
    await addBills(device, [[600_000], [600_000]]);
    await device.context.database
      .updateTable('documents')
      .set({ sizeBytes: 1 })
      .execute();

    expect(await exportFiles(device)).toMatchObject([
      { fileName: 'Beihilfe-Paket-1-1.pdf', isWithinLimit: true },
      { fileName: 'Beihilfe-Paket-1-2.pdf', isWithinLimit: true },
    ]);
  });

  it('holds for any documents, each exported once, except single oversized ones', async () => {
    const paddingArbitrary = fc.oneof(
      fc.integer({ min: 0, max: 600_000 }),
      fc.integer({ min: 485_000, max: 500_000 }),
      fc.integer({ min: 980_000, max: 1_020_000 }),
    );
    const billsArbitrary = fc.array(
      fc.array(paddingArbitrary, { minLength: 1, maxLength: 2 }),
      { minLength: 2, maxLength: 3 },
    );

    await fc.assert(
      fc.asyncProperty(billsArbitrary, async bills => {
        const device = await openTestDevice({ isPremium: true });
        const sizesByText = await addBills(device, bills);
        const oversizedDocuments = [...sizesByText].filter(
          ([, sizeBytes]) => sizeBytes > LIMIT_BYTES,
        );

        const files = await exportFiles(device);

        expect(files.flatMap(file => file.documentTexts)).toEqual([
          ...sizesByText.keys(),
        ]);
        expect(
          files
            .filter(file => !file.isWithinLimit)
            .map(file => file.documentTexts),
        ).toEqual(oversizedDocuments.map(([text]) => [text]));
      }),
      { seed: 10, numRuns: 6 },
    );
  });
});
