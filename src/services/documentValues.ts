import { selectKnownProviders } from '../db/billAggregates';
import { selectAwaitingBills, selectBills } from '../db/bills';
import { selectProfiles } from '../db/profiles';
import type { CalendarDate } from '../domain/calendarDate';
import { getWaitingStartDate, type BillWithClaims } from '../domain/claim';
import type { DocumentText } from '../domain/extraction/documentText';
import {
  extractBill,
  type ExtractedBill,
} from '../domain/extraction/extractBill';
import {
  extractNotice,
  type CandidateBill,
  type ExtractedNotice,
} from '../domain/extraction/extractNotice';
import type { MatchedItem } from '../domain/noticeItems';
import { mapPayers, PAYERS } from '../domain/payer';
import type { BillCategory } from '../domain/records/bill';
import { indexById } from '../utils/collections';
import { loadItems } from './billQueries';
import { getToday, type ServiceContext } from './context';
import { readDocument } from './documents/readDocument';

export interface ReadBillValues extends ExtractedBill {
  /** The category of the provider's latest bill. */
  category: BillCategory | null;
}

export interface ReadNoticeValues extends ExtractedNotice {
  items: MatchedItem[];
}

/** How many of the newest bills can match a notice without awaiting its payer. */
const RECENT_BILL_COUNT = 100;

export async function readBillValues(
  context: ServiceContext,
  documentId: string,
): Promise<ReadBillValues> {
  const text = await readDocumentText(context, documentId);
  const providers = await selectKnownProviders(context.database);
  const values = extractBill(text, {
    profiles: await selectProfiles(context.database),
    knownProviders: providers.map(({ provider }) => provider),
  });
  return {
    ...values,
    billDate: dropFutureDate(context, values.billDate),
    category:
      providers.find(({ provider }) => provider === values.provider)
        ?.category ?? null,
  };
}

export async function readNoticeValues(
  context: ServiceContext,
  documentId: string,
): Promise<ReadNoticeValues> {
  const { database } = context;
  const text = await readDocumentText(context, documentId);
  const billLists = await Promise.all([
    ...PAYERS.map(payer => selectAwaitingBills(database, payer)),
    selectBills(database, {}, { offset: 0, limit: RECENT_BILL_COUNT }),
  ]);
  const bills = await loadItems(database, [
    ...indexById(billLists.flat()).values(),
  ]);
  const values = extractNotice(text, bills.map(toCandidateBill));
  return {
    ...values,
    noticeDate: dropFutureDate(context, values.noticeDate),
    items: values.items.map(item => ({
      ...item,
      id: null,
      bill: bills.find(bill => bill.id === item.billId) ?? null,
    })),
  };
}

async function readDocumentText(
  context: ServiceContext,
  documentId: string,
): Promise<DocumentText> {
  const { readPdfText } = await import('./pdf/readPdfText');
  return readPdfText(await readDocument(context, documentId));
}

function dropFutureDate(
  context: ServiceContext,
  date: CalendarDate | null,
): CalendarDate | null {
  return date !== null && date <= getToday(context) ? date : null;
}

function toCandidateBill(bill: BillWithClaims): CandidateBill {
  return {
    ...bill,
    billId: bill.id,
    expectedCents: mapPayers(payer => bill.claims[payer].expectedCents),
    awaitingPayers: PAYERS.filter(
      payer => getWaitingStartDate(bill, payer) !== null,
    ),
  };
}
