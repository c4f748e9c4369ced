import {
  selectBillIds,
  selectKnownProviders,
  sumBillsByMonth,
  type KnownProvider,
} from '../db/billAggregates';
import {
  selectAwaitingBills,
  selectBills,
  selectBillsByIds,
  selectSimilarBills,
  type DuplicateCriteria,
} from '../db/bills';
import { selectEffectiveItems } from '../db/noticeItems';
import type { Database } from '../db/schema';
import type { BillFilter } from '../domain/billFilter';
import { getMonth } from '../domain/calendarDate';
import type { BillWithClaims, BillWithItems } from '../domain/claim';
import { AppError } from '../domain/errors';
import type { Payer } from '../domain/payer';
import type { DocumentSummary } from '../domain/records/document';
import { getIds, groupBy } from '../utils/collections';
import { listAttachments } from './attachments';
import type { ServiceContext } from './context';
import { getPageRange, hasNextPage, type Page } from './paging';

export type { KnownProvider };

export interface BillPage extends Page {
  bills: BillWithClaims[];
  /** The total of all matching bills, for each `YYYY-MM` on this page. */
  centsByMonth: Record<string, number>;
}

export interface BillDetail extends BillWithItems {
  documents: DocumentSummary[];
}

export async function getBillPage(
  { database }: ServiceContext,
  filter: BillFilter,
  pageIndex: number,
): Promise<BillPage> {
  const bills = await selectBills(database, filter, getPageRange(pageIndex));
  const [newestBill] = bills;
  const oldestBill = bills.at(-1);
  const centsByMonth =
    newestBill && oldestBill
      ? await sumBillsByMonth(
          database,
          filter,
          getMonth(oldestBill.billDate),
          getMonth(newestBill.billDate),
        )
      : {};
  return { bills, centsByMonth, hasNextPage: hasNextPage(bills) };
}

export function listBillIds(
  { database }: ServiceContext,
  filter: BillFilter,
): Promise<string[]> {
  return selectBillIds(database, filter);
}

export async function getBillDetail(
  { database }: ServiceContext,
  billId: string,
): Promise<BillDetail> {
  const [bill] = await loadItems(
    database,
    await selectBillsByIds(database, [billId]),
  );
  if (!bill) {
    throw new AppError('not_found', `No bill has id ${billId}`);
  }
  return { ...bill, documents: await listAttachments(database, billId) };
}

export function listKnownProviders({
  database,
}: ServiceContext): Promise<KnownProvider[]> {
  return selectKnownProviders(database);
}

/** `billId` is the bill being edited, which is no duplicate of itself. */
export async function findDuplicateBill(
  { database }: ServiceContext,
  criteria: DuplicateCriteria & { billId: string | null },
): Promise<BillWithClaims | null> {
  const similarBills = await selectSimilarBills(database, criteria);
  return similarBills.find(bill => bill.id !== criteria.billId) ?? null;
}

export async function listAwaitingBills(
  { database }: ServiceContext,
  payer: Payer,
): Promise<BillWithItems[]> {
  return loadItems(database, await selectAwaitingBills(database, payer));
}

/** The first page of the bills that a notice item could be linked to. */
export async function searchLinkableBills(
  { database }: ServiceContext,
  filter: BillFilter,
): Promise<BillWithItems[]> {
  return loadItems(
    database,
    await selectBills(database, filter, getPageRange(0)),
  );
}

export async function loadItems(
  database: Database,
  bills: readonly BillWithClaims[],
): Promise<BillWithItems[]> {
  const itemsByBillId = groupBy(
    await selectEffectiveItems(database, getIds(bills)),
    item => item.billId,
  );
  return bills.map(bill => ({
    ...bill,
    items: itemsByBillId.get(bill.id) ?? [],
  }));
}
