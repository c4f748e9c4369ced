import type { Profile } from '../domain/records/profile';
import { ROW_MAPPERS } from './rowMappers';
import type { Database } from './schema';

/**
 * In order of creation. Includes a deleted profile that has bills, which happens
 * when one device deletes it while another adds a bill.
 */
export async function selectProfiles(database: Database): Promise<Profile[]> {
  const rows = await database
    .selectFrom('profiles')
    .selectAll()
    .where(builder =>
      builder.or([
        builder('profiles.deletedAt', 'is', null),
        builder.exists(
          builder
            .selectFrom('bills')
            .select('bills.id')
            .whereRef('bills.profileId', '=', 'profiles.id')
            .where('bills.deletedAt', 'is', null),
        ),
      ]),
    )
    .orderBy('createdAt')
    .orderBy('name')
    .execute();
  return rows.map(ROW_MAPPERS.profiles.toRecord);
}
