import type { EffectiveItem } from '../domain/claim';
import type { NoticeItem } from '../domain/records/notice';
import { IS_EFFECTIVE_NOTICE, selectOriginalValue } from './notices';
import type { Database } from './schema';
import { selectValues } from './selectValues';

/** In the order in which the user entered them. */
export function selectNoticeItems(
  database: Database,
  noticeIds: readonly string[],
): Promise<NoticeItem[]> {
  return database
    .selectFrom('noticeItems')
    .selectAll()
    .where('noticeId', 'in', selectValues(noticeIds))
    .where('deletedAt', 'is', null)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

/**
 * The items that count for `billIds`, oldest notice first on every device. A
 * correction has the position of the notice that it replaces.
 */
export function selectEffectiveItems(
  database: Database,
  billIds: readonly string[],
): Promise<EffectiveItem[]> {
  return database
    .selectFrom('noticeItems')
    .innerJoin('notices', 'notices.id', 'noticeItems.noticeId')
    .select([
      'noticeId',
      'billId',
      'carePart',
      'claimedCents',
      'reimbursedCents',
      'reason',
      'payer',
      'noticeDate',
    ])
    .where('billId', 'in', selectValues(billIds))
    .where('noticeItems.deletedAt', 'is', null)
    .where(IS_EFFECTIVE_NOTICE)
    .orderBy(selectOriginalValue('noticeDate'))
    .orderBy(selectOriginalValue('createdAt'))
    .orderBy('noticeId')
    .orderBy('sortIndex')
    .execute();
}
