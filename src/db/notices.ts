import { sql } from 'kysely';
import type { Payer } from '../domain/payer';
import type { Notice } from '../domain/records/notice';
import { getIds } from '../utils/collections';
import { ROW_MAPPERS } from './rowMappers';
import type { Database, PageRange } from './schema';
import { selectValues } from './selectValues';

/** Holds for a row of `notices` that is neither deleted nor replaced. */
export const IS_EFFECTIVE_NOTICE = sql<boolean>`notices.deletedAt is null and not exists (
  select 1 from notices as corrections
  where corrections.replacesNoticeId = notices.id and corrections.deletedAt is null)`;

/**
 * For a row of `notices`, the smallest `column` among the notice and those that
 * it replaces. Sorting by it gives a correction the position of its original.
 */
export function selectOriginalValue(column: 'noticeDate' | 'createdAt') {
  const ownValue = sql.ref(`notices.${column}`);
  return sql`case when notices.replacesNoticeId is null then ${ownValue} else (
    with recursive chain (replacedId, value) as (
      select notices.replacesNoticeId, ${ownValue}
      union select replaced.replacesNoticeId, ${sql.ref(`replaced.${column}`)}
        from notices as replaced join chain on replaced.id = chain.replacedId)
    select min(value) from chain) end`;
}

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

/** `noticeIds`, their corrections, the corrections of those, and so on. */
export async function selectIdsWithCorrections(
  database: Database,
  noticeIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive chain (id) as (
      select * from ${selectValues(noticeIds)}
      union select notices.id from notices join chain on notices.replacesNoticeId = chain.id)
    select id from chain`.execute(database);
  return getIds(rows);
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
