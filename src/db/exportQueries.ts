import { sql } from 'kysely';
import type { Payer } from '../domain/payer';
import type { Notice } from '../domain/records/notice';
import type { Database } from './schema';

export type NoticeHeader = Pick<Notice, 'id' | 'noticeDate' | 'profileId'> & {
  profileName: string | null;
};

/** Oldest first. Includes replaced notices. */
export function selectNoticeHeaders(
  database: Database,
  payer: Payer,
): Promise<NoticeHeader[]> {
  return database
    .selectFrom('notices')
    .leftJoin('profiles', 'profiles.id', 'notices.profileId')
    .select(['notices.id', 'noticeDate', 'profileId', 'name as profileName'])
    .where('notices.deletedAt', 'is', null)
    .where('payer', '=', payer)
    .orderBy('noticeDate')
    .orderBy('notices.createdAt')
    .execute();
}

/** Each year in which a bill is dated or was paid. */
export async function selectBillingYears(
  database: Database,
): Promise<number[]> {
  const selectYears = (column: 'billDate' | 'paidDate') =>
    database
      .selectFrom('bills')
      .select(sql<string>`substr(${sql.ref(column)}, 1, 4)`.as('year'))
      .where('deletedAt', 'is', null)
      .where(column, 'is not', null);
  const rows = await selectYears('billDate')
    .union(selectYears('paidDate'))
    .execute();
  return rows.map(row => Number(row.year));
}
