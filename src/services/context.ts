import type { Database } from '../db/schema';
import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import type { DocumentFile } from '../domain/records/document';
import type { FileStore } from '../types/files';
import type { AppPlatform } from '../types/platform';
import type { Emitter } from '../utils/emitter';

/** The first parameter of every service. One per open database. */
export interface ServiceContext {
  platform: AppPlatform;
  database: Database;
  deviceId: string;
  /** The encrypted document files on this device. */
  documentStore: FileStore;
  /** Stored files that no saved bill or notice owns yet, by document id. */
  draftDocuments: Map<string, DocumentFile>;
  /** Emits after each committed transaction. */
  commits: Emitter;
}

export function getToday({ platform }: ServiceContext): CalendarDate {
  return toCalendarDate(platform.clock.getTime());
}

/** `write` must use its `transaction`: `context.database` would deadlock. */
export async function runTransaction<Result>(
  context: ServiceContext,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.transaction().execute(write);
  context.commits.emit();
  return result;
}
