import type { PackageEntry } from '../../src/domain/export/packageEntry';

/** A bill with one single-page PDF per size. The documents' ids are `id/0`, `id/1` and so on. */
export function buildPackageEntry(
  id: string,
  documentSizes: readonly number[],
): PackageEntry {
  return {
    type: 'bill',
    id,
    date: '2026-10-01',
    profileName: 'Anna',
    provider: 'Praxis Nord',
    amountCents: 10_000,
    invoiceNumber: '',
    careHealthCents: null,
    careCareCents: null,
    isSubmitted: false,
    documents: documentSizes.map((sizeBytes, documentIndex) => ({
      id: `${id}/${documentIndex}`,
      kind: 'pdf',
      fileName: 'bill.pdf',
      pageCount: 1,
      sizeBytes,
    })),
  };
}
