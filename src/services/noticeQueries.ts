import { selectBillsByIds } from '../db/bills';
import { selectClaims } from '../db/claims';
import { selectNoticeItems } from '../db/noticeItems';
import { selectCorrections, selectNotices } from '../db/notices';
import { selectRecord } from '../db/records';
import { hasUnsettledDiscrepancy } from '../domain/claim';
import { AppError } from '../domain/errors';
import {
  calculateNoticeBalance,
  type NoticeBalance,
} from '../domain/noticeBalance';
import type { MatchedItem } from '../domain/noticeItems';
import { PAYERS, type Payer } from '../domain/payer';
import type { DocumentSummary } from '../domain/records/document';
import { getLinkedBillIds, type Notice } from '../domain/records/notice';
import { getIds, groupBy } from '../utils/collections';
import { listAttachments } from './attachments';
import { loadItems } from './billQueries';
import type { ServiceContext } from './context';
import { getPageRange, hasNextPage, type Page } from './paging';

export interface NoticeSummary extends Notice {
  itemCount: number;
  /** The number of its bills with a discrepancy that is not accepted. */
  discrepancyCount: number;
  balance: NoticeBalance;
  isReplaced: boolean;
}

export interface NoticePage extends Page {
  notices: NoticeSummary[];
}

export interface NoticeDetail extends Notice {
  items: MatchedItem[];
  documents: DocumentSummary[];
  /** The notice that replaces this one. */
  correction: Notice | null;
}

/** A `payer` of `null` lists the notices of both. */
export async function getNoticePage(
  { database }: ServiceContext,
  payer: Payer | null,
  pageIndex: number,
): Promise<NoticePage> {
  const notices = await selectNotices(
    database,
    payer ? [payer] : PAYERS,
    getPageRange(pageIndex),
  );
  const corrections = await selectCorrections(database, getIds(notices));
  const allItems = await selectNoticeItems(database, getIds(notices));
  const itemsByNoticeId = groupBy(allItems, item => item.noticeId);
  const unsettledClaims = (
    await selectClaims(database, getLinkedBillIds(allItems))
  ).filter(hasUnsettledDiscrepancy);

  const summaries = notices.map((notice): NoticeSummary => {
    const items = itemsByNoticeId.get(notice.id) ?? [];
    const billIds = getLinkedBillIds(items);
    return {
      ...notice,
      itemCount: items.length,
      discrepancyCount: unsettledClaims.filter(
        claim => claim.payer === notice.payer && billIds.includes(claim.billId),
      ).length,
      balance: calculateNoticeBalance(notice, items),
      isReplaced: corrections.some(
        correction => correction.replacesNoticeId === notice.id,
      ),
    };
  });
  return { notices: summaries, hasNextPage: hasNextPage(notices) };
}

/** An item whose bill is deleted is returned as unlinked. */
export async function getNoticeDetail(
  { database }: ServiceContext,
  noticeId: string,
): Promise<NoticeDetail> {
  const notice = await selectRecord(database, 'notices', noticeId);
  if (notice.deletedAt !== null) {
    throw new AppError('not_found', `Notice ${noticeId} is deleted`);
  }
  const items = await selectNoticeItems(database, [noticeId]);
  const bills = await loadItems(
    database,
    await selectBillsByIds(database, getLinkedBillIds(items)),
  );
  const [correction = null] = await selectCorrections(database, [noticeId]);
  return {
    ...notice,
    items: items.map(item => ({
      ...item,
      bill: bills.find(bill => bill.id === item.billId) ?? null,
    })),
    documents: await listAttachments(database, noticeId),
    correction,
  };
}
