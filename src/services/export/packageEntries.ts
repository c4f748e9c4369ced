import { selectDocuments } from '../../db/documents';
import { selectNoticeHeaders } from '../../db/exportQueries';
import { selectEffectiveItems } from '../../db/noticeItems';
import type { Database } from '../../db/schema';
import { getYear } from '../../domain/calendarDate';
import type { BillWithClaims } from '../../domain/claim';
import {
  isExportable,
  type PackageEntry,
} from '../../domain/export/packageEntry';
import type { PackageOptions } from '../../domain/export/packageOptions';
import {
  toDocumentSummary,
  type DocumentSummary,
} from '../../domain/records/document';
import { getIds, groupBy } from '../../utils/collections';

export async function listBillEntries(
  database: Database,
  bills: readonly BillWithClaims[],
  options: PackageOptions,
): Promise<PackageEntry[]> {
  const exportableBills = bills.filter(bill => isExportable(bill, options));
  return (await loadDocuments(database, exportableBills)).map(bill => ({
    type: 'bill',
    id: bill.id,
    date: bill.billDate,
    profileName: bill.profileName,
    documents: bill.documents,
    provider: bill.provider,
    amountCents: bill.amountCents,
    invoiceNumber: bill.invoiceNumber,
    careHealthCents: bill.careHealthCents,
    careCareCents: bill.careCareCents,
    isSubmitted: bill.claims[options.payer].status !== 'not_submitted',
  }));
}

/** The payer's notices that answer one of `bills` or match the year and profiles. */
export async function listNoticeEntries(
  database: Database,
  bills: readonly BillWithClaims[],
  { payer, year, profileIds }: PackageOptions,
): Promise<PackageEntry[]> {
  const items = await selectEffectiveItems(database, getIds(bills));
  const answeringIds = new Set(items.map(item => item.noticeId));
  const notices = (await selectNoticeHeaders(database, payer)).filter(
    notice => {
      const isInYear = year === null || getYear(notice.noticeDate) === year;
      const hasSelectedProfile =
        profileIds?.some(id => id === notice.profileId) ?? true;
      return answeringIds.has(notice.id) || (isInYear && hasSelectedProfile);
    },
  );
  return (await loadDocuments(database, notices)).map(notice => ({
    type: 'notice',
    id: notice.id,
    date: notice.noticeDate,
    profileName: notice.profileName ?? '',
    documents: notice.documents,
    payer,
  }));
}

async function loadDocuments<Owner extends { id: string }>(
  database: Database,
  owners: readonly Owner[],
): Promise<(Owner & { documents: DocumentSummary[] })[]> {
  const documentsByOwnerId = groupBy(
    await selectDocuments(database, getIds(owners)),
    document => document.ownerId,
  );
  return owners.map(owner => ({
    ...owner,
    documents: documentsByOwnerId.get(owner.id)?.map(toDocumentSummary) ?? [],
  }));
}
