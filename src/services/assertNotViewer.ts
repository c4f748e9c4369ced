import { selectDeviceState } from '../db/deviceState';
import type { Database } from '../db/schema';
import { AppError } from '../domain/errors';

/** Rejects with `read_only` on a viewer device. */
export async function assertNotViewer(database: Database): Promise<void> {
  const { syncRole } = await selectDeviceState(database);
  if (syncRole === 'viewer') {
    throw new AppError('read_only', 'syncRole is "viewer"');
  }
}
