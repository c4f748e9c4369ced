import { selectDeviceState, updateDeviceState } from '../../db/deviceState';
import type { Database } from '../../db/schema';
import {
  countDaysBetween,
  toCalendarDate,
  type CalendarDate,
} from '../../domain/calendarDate';
import { runTransaction, type ServiceContext } from '../context';

const HINT_DELAY_DAYS = 90;

export interface BackupStatus {
  lastBackupDate: CalendarDate | null;
  isHintDue: boolean;
}

export async function getBackupStatus(
  { database }: ServiceContext,
  today: CalendarDate,
): Promise<BackupStatus> {
  const {
    lastBackupAt,
    firstChangeSinceBackupAt,
    backupHintDismissedAt,
    syncRole,
  } = await selectDeviceState(database);
  // A dismissal restarts the delay, and a backup clears both times.
  const delayStartTime = backupHintDismissedAt ?? firstChangeSinceBackupAt;
  return {
    lastBackupDate: lastBackupAt === null ? null : toCalendarDate(lastBackupAt),
    isHintDue:
      syncRole !== 'viewer' &&
      delayStartTime !== null &&
      countDaysBetween(toCalendarDate(delayStartTime), today) >=
        HINT_DELAY_DAYS,
  };
}

export function dismissBackupHint(context: ServiceContext): Promise<void> {
  return runTransaction(context, transaction =>
    updateDeviceState(transaction, {
      backupHintDismissedAt: context.platform.clock.getTime(),
    }),
  );
}

/** The share sheet does not report delivery, so a backup counts only once the user confirms it. */
export function confirmBackupSaved(
  context: ServiceContext,
  createdAt: number,
): Promise<void> {
  return runTransaction(context, transaction =>
    recordBackup(transaction, createdAt),
  );
}

/** Records that a backup made at `createdAt` contains the current data. */
export function recordBackup(
  transaction: Database,
  createdAt: number,
): Promise<void> {
  return updateDeviceState(transaction, {
    lastBackupAt: createdAt,
    firstChangeSinceBackupAt: null,
    backupHintDismissedAt: null,
  });
}
