import type { Generated, Kysely } from 'kysely';
import type { SyncRole } from '../domain/access';
import type { Claim } from '../domain/claim';
import type { Bill } from '../domain/records/bill';
import type { DocumentRecord } from '../domain/records/document';
import type { Entity } from '../domain/records/entities';
import type { Notice, NoticeItem } from '../domain/records/notice';
import type { Profile } from '../domain/records/profile';
import type { YearPlan } from '../domain/records/yearPlan';
import type { SyncLogEntry } from '../domain/sync/syncLog';

/** 1 or 0: SQLite has no boolean type. */
type SqlBoolean = number;

/** `Model` with each of `Columns` serialized as JSON. */
type WithJson<Model, Columns extends keyof Model> = Omit<Model, Columns> &
  Record<Columns, string>;

interface BillRow extends WithJson<
  Omit<Bill, 'holdForRefund'>,
  'rateOverride' | 'submissions'
> {
  holdForRefund: SqlBoolean;
  /** Derived by `createBillSearchText`. */
  searchText: string;
}

/** The table has exactly one row, which is neither synced nor backed up. */
interface DeviceStateRow {
  deviceId: string;
  isPremium: SqlBoolean;
  syncRole: SyncRole;
  lastBackupAt: number | null;
  /** The time of the oldest change that no backup contains. */
  firstChangeSinceBackupAt: number | null;
  backupHintDismissedAt: number | null;
}

/** A record whose current version has not reached the server. */
export interface OutboxRow {
  /** New for each version, so a push confirms only the version that it sent. */
  changeId: string;
  entity: Entity;
  entityId: string;
}

/** The table has one row while sync is on, and none otherwise. */
export interface SyncStateRow {
  householdId: string;
  /** New for each set-up and each join. */
  memberId: string;
  householdKeyHex: string;
  /** An invited owner device uses the household's purchase until it is removed. */
  hasSharedPremium: SqlBoolean;
  /** The server time of the newest pulled change. `null` before the first. */
  cursorMicroseconds: number | null;
  syncDirectoryUri: string | null;
  syncDirectoryName: string | null;
}

export interface Tables {
  profiles: WithJson<Profile, 'earlierRates'>;
  bills: BillRow;
  notices: WithJson<Notice, 'withholdings'>;
  noticeItems: NoticeItem;
  documents: DocumentRecord;
  yearPlans: YearPlan;
  claims: Claim;
  deviceState: DeviceStateRow;
  outbox: OutboxRow;
  syncState: SyncStateRow;
  /** The document files that the cloud directory is known to have. */
  syncedFiles: { storedName: string };
  syncLog: SyncLogEntry & { id: Generated<number> };
}

/** The database or a transaction on it. */
export type Database = Kysely<Tables>;

export interface PageRange {
  offset: number;
  limit: number;
}
