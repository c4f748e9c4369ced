import { sql, type RawBuilder } from 'kysely';

/** The right side of `in`. Binds one parameter, however long `values` is. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}
