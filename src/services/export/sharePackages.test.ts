import { rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { getStoredPath, listCacheNames } from '../../../test/documents';
import {
  addTextPdf,
  buildPackageOptions,
  buildProgressOptions,
} from '../../../test/export/exportDocuments';
import { readPageTexts } from '../../../test/export/parsePdf';
import { addBill, submitBill } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import type { PackageOptions } from '../../domain/export/packageOptions';
import type { BillInput } from '../../domain/records/bill';
import type { ProgressOptions } from '../../types/progress';
import type { ServiceContext } from '../context';
import { sharePackages } from './sharePackages';

let context: ServiceContext;
let sharedPaths: string[];

beforeEach(async () => {
  const device = await openTestDevice({ isPremium: true });
  context = device.context;
  sharedPaths = device.files.sharedPaths;
});

async function addBillWithDocuments(
  documentSizes: number[],
  overrides: Partial<BillInput> = {},
) {
  const documentIds = await Promise.all(
    documentSizes.map(sizeBytes => addTextPdf(context, 'Bill', sizeBytes)),
  );
  return addBill(context, { ...overrides, documentIds });
}

function shareAll(
  overrides: Partial<PackageOptions> = {},
  progress: Partial<ProgressOptions> = {},
) {
  const options = buildPackageOptions({ limitMegabytes: 1, ...overrides });
  return sharePackages(context, { options }, buildProgressOptions(progress));
}

describe('sharePackages', () => {
  it('requires Premium', async () => {
    ({ context } = await openTestDevice({ isPremium: false }));
    await addBillWithDocuments([0]);

    await expect(shareAll()).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it.each([
    ['combined', 'Beihilfe-2026-Paket-1.pdf'],
    ['per_entry', 'Beihilfe-1-Praxis-Nord-2026-10-01.pdf'],
  ] as const)('names a %s file %s', async (grouping, expectedName) => {
    await addBillWithDocuments([0]);

    await shareAll({ grouping, year: 2026 });

    expect(sharedPaths.map(path => basename(path))).toEqual([expectedName]);
  });

  it('returns the shared bills that are not yet submitted', async () => {
    await submitBill(context, await addBillWithDocuments([0]));
    const billId = await addBillWithDocuments([0]);

    expect(await shareAll({ excludesSubmitted: false })).toMatchObject({
      unsubmittedBillIds: [billId],
    });
  });

  it('does not return a bill of which only one package was shared', async () => {
    await addBillWithDocuments([600_000, 600_000]);
    const request = {
      options: buildPackageOptions({ limitMegabytes: 1 }),
      serialNumber: '1',
    };

    expect(
      await sharePackages(context, request, buildProgressOptions()),
    ).toMatchObject({ unsubmittedBillIds: [] });
  });

  it('names every unreadable document instead of sharing', async () => {
    const missingId = await addTextPdf(context, 'Missing');
    const damagedId = await addTextPdf(context, 'Damaged');
    rmSync(getStoredPath(context, missingId));
    writeFileSync(getStoredPath(context, damagedId), 'invalid');
    await addBill(context, { documentIds: [missingId, damagedId] });

    expect(await shareAll()).toMatchObject({
      documents: [
        { fileName: 'Missing.pdf', errorCode: 'document_missing' },
        { fileName: 'Damaged.pdf', errorCode: 'document_damaged' },
      ],
    });
    expect(sharedPaths).toEqual([]);
  });

  it('reports progress per document and per file', async () => {
    await addBillWithDocuments([0, 0, 0]);
    const fractions: number[] = [];

    await shareAll({}, { onProgress: fraction => fractions.push(fraction) });

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('removes the written files when cancelled', async () => {
    await addBillWithDocuments([600_000, 600_000]);
    const controller = new AbortController();

    const sharing = shareAll(
      {},
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(sharing).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCacheNames(context)).toEqual([]);
  });

  it('writes each package before it reads the documents of the next', async () => {
    await addBillWithDocuments([600_000, 600_000]);
    const readSpy = jest.spyOn(context.documentStore, 'get');
    const writeSpy = jest.spyOn(context.platform.fileSystem, 'writeFile');

    await shareAll();

    expect(writeSpy.mock.invocationCallOrder[0]).toBeLessThan(
      readSpy.mock.invocationCallOrder[1] ?? 0,
    );
  });
});

describe('the index', () => {
  it('lists each bill in German, with its pages and amount', async () => {
    await addBillWithDocuments([0, 0], { invoiceNumber: 'R-7' });

    await shareAll();

    expect(sharedPaths.flatMap(readPageTexts)[0]).toContain(
      '1 01.10.2026 Anna Praxis Nord Nr. R-7 2–3 100,00 €',
    );
  });

  it('shows the two parts of a care bill', async () => {
    await addBillWithDocuments([0], {
      category: 'care',
      careHealthCents: 6_000,
      careCareCents: 4_000,
    });

    await shareAll();

    expect(sharedPaths.flatMap(readPageTexts)[0]).toContain(
      'Anteil Krankenversicherung: 60,00 € Anteil Pflegeversicherung: 40,00 €',
    );
  });

  it('counts its own second page in the page references', async () => {
    for (let billIndex = 0; billIndex < 40; billIndex += 1) {
      await addBillWithDocuments([0]);
    }

    await shareAll();

    expect(sharedPaths.flatMap(readPageTexts)[0]).toContain(
      'Betrag 1 01.10.2026 Anna Praxis Nord 3 100,00 €',
    );
  });

  it('states the amount of a split bill only once', async () => {
    await addBillWithDocuments([600_000, 600_000]);

    await shareAll();

    expect(
      sharedPaths.map(path => readPageTexts(path).join().includes('100,00 €')),
    ).toEqual([true, false]);
  });

  it('is absent from per_entry files', async () => {
    await addBillWithDocuments([0, 0]);

    await shareAll({ grouping: 'per_entry' });

    expect(sharedPaths.flatMap(readPageTexts)).toEqual(['Bill', 'Bill']);
  });
});
