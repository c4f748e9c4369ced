import { sql } from 'kysely';
import type { Payer } from '../domain/payer';
import type { Notice } from '../domain/records/notice';
import { ROW_MAPPERS } from './rowMappers';
import type { Database, PageRange } from './schema';
import { selectValues } from './selectValues';

/** Holds for a row of `notices` that is neither deleted nor replaced. */
export const IS_EFFECTIVE_NOTICE = sql<boolean>`notices.deletedAt is null and not exists (
  select 1 from notices as corrections
  where corrections.replacesNoticeId = notices.id and corrections.deletedAt is null)`;

function selectFromNotices(database: Database) {
  return database
    .selectFrom('notices')
    .selectAll()
    .where('deletedAt', 'is', null);
}

/** Newest first. Includes replaced notices. */
export async function selectNotices(
  database: Database,
  payers: readonly Payer[],
  page: PageRange,
): Promise<Notice[]> {
  const rows = await selectFromNotices(database)
    .where('payer', 'in', payers)
    .orderBy('noticeDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return rows.map(ROW_MAPPERS.notices.toRecord);
}

/** The notices that replace one of `noticeIds`. */
export async function selectCorrections(
  database: Database,
  noticeIds: readonly string[],
): Promise<Notice[]> {
  const rows = await selectFromNotices(database)
    .where('replacesNoticeId', 'in', selectValues(noticeIds))
    .execute();
  return rows.map(ROW_MAPPERS.notices.toRecord);
}

/** The effective notices that withhold an amount for the deductible of `year`. */
export async function selectWithholdingNotices(
  database: Database,
  year: number,
): Promise<Notice[]> {
  const rows = await selectFromNotices(database)
    .where('withholdings', '!=', '[]')
    .where(
      sql<boolean>`exists (select 1 from json_each(withholdings) where value ->> 'year' = ${year})`,
    )
    .where(IS_EFFECTIVE_NOTICE)
    .orderBy('noticeDate')
    .execute();
  return rows.map(ROW_MAPPERS.notices.toRecord);
}
