import type { Database, Tables } from './schema';

export interface DeviceState extends Omit<Tables['deviceState'], 'isPremium'> {
  isPremium: boolean;
}

/** Inserts the row with `newDeviceId` unless it exists. Resolves the stored id. */
export async function initializeDeviceState(
  database: Database,
  newDeviceId: string,
): Promise<string> {
  const row = await database
    .selectFrom('deviceState')
    .select('deviceId')
    .executeTakeFirst();
  if (row) {
    return row.deviceId;
  }
  await database
    .insertInto('deviceState')
    .values({ deviceId: newDeviceId, isPremium: 0, syncRole: 'off' })
    .execute();
  return newDeviceId;
}

export async function selectDeviceState(
  database: Database,
): Promise<DeviceState> {
  const row = await database
    .selectFrom('deviceState')
    .selectAll()
    .executeTakeFirstOrThrow();
  return { ...row, isPremium: row.isPremium === 1 };
}

export async function updateDeviceState(
  database: Database,
  { isPremium, ...changes }: Partial<DeviceState>,
): Promise<void> {
  await database
    .updateTable('deviceState')
    .set({
      ...changes,
      isPremium: isPremium === undefined ? undefined : Number(isPremium),
    })
    .execute();
}
