import type { Profile } from '../domain/records/profile';
import { ROW_MAPPERS } from './rowMappers';
import type { Database } from './schema';

/** In order of creation. */
export async function selectProfiles(database: Database): Promise<Profile[]> {
  const rows = await database
    .selectFrom('profiles')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('name')
    .execute();
  return rows.map(ROW_MAPPERS.profiles.toRecord);
}
