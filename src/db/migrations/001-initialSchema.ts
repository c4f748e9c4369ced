import { sql, type Migration } from 'kysely';

const METADATA_COLUMNS = `
  id text primary key,
  createdAt integer not null,
  updatedAt integer not null,
  updatedBy text not null,
  deletedAt integer`;

// The synced tables have no foreign keys, because sync can deliver a record
// before the one that it refers to.
const STATEMENTS = [
  `create table profiles (${METADATA_COLUMNS},
    name text not null,
    relation text not null,
    benefitRate integer not null,
    insurerRate integer not null,
    earlierRates text not null,
    insurerName text not null,
    officeName text not null,
    filingDeadlineMonths integer
  ) strict`,

  `create table bills (${METADATA_COLUMNS},
    profileId text not null,
    provider text not null,
    billDate text not null,
    treatmentDate text,
    amountCents integer not null check (amountCents > 0),
    eligibleCents integer,
    category text not null,
    careHealthCents integer,
    careCareCents integer,
    benefitRate integer not null,
    insurerRate integer not null,
    rateOverride text not null,
    holdForRefund integer not null,
    reminderDays integer not null,
    invoiceNumber text not null,
    dueDate text,
    paidDate text,
    iban text not null,
    transferCents integer,
    searchText text not null,
    submissions text not null,
    note text not null
  ) strict`,
  'create index billsByDate on bills (billDate, createdAt, id) where deletedAt is null',
  'create index billsByProfile on bills (profileId, billDate, createdAt, id) where deletedAt is null',
  'create index billsByPayment on bills (paidDate, dueDate)',

  `create table notices (${METADATA_COLUMNS},
    payer text not null,
    profileId text,
    noticeDate text not null,
    totalPaidCents integer not null,
    withholdings text not null,
    replacesNoticeId text,
    note text not null
  ) strict`,
  'create index noticesByDate on notices (noticeDate, createdAt, id) where deletedAt is null',
  'create index noticesByReplacedNotice on notices (replacesNoticeId)',

  `create table noticeItems (${METADATA_COLUMNS},
    noticeId text not null,
    sortIndex integer not null,
    billId text,
    carePart text,
    claimedCents integer not null,
    reimbursedCents integer not null,
    reason text not null
  ) strict`,
  'create index noticeItemsByNotice on noticeItems (noticeId)',
  'create index noticeItemsByBill on noticeItems (billId)',

  `create table documents (${METADATA_COLUMNS},
    ownerType text not null,
    ownerId text not null,
    sortIndex integer not null,
    kind text not null,
    fileName text not null,
    pageCount integer not null,
    sizeBytes integer not null,
    storedName text not null,
    keyHex text not null,
    checksum integer not null
  ) strict`,
  'create index documentsByOwner on documents (ownerId)',

  `create table yearPlans (${METADATA_COLUMNS},
    year integer not null,
    profileId text,
    deductibleCents integer not null,
    insurerDeductibleCents integer not null,
    expectedRefundCents integer not null,
    refundDecision text not null
  ) strict`,

  `create table claims (
    billId text not null references bills (id) on delete cascade,
    payer text not null,
    status text not null,
    expectedCents integer not null,
    openCents integer not null,
    heldBackCents integer not null,
    submittedCents integer not null,
    reimbursedCents integer not null,
    outstandingCents integer not null,
    discrepancy text not null,
    shortfallCents integer not null,
    claimedDifferenceCents integer not null,
    answeredDate text,
    primary key (billId, payer)
  ) strict, without rowid`,
  'create index claimsByStatus on claims (status, payer)',
  'create index claimsByDiscrepancy on claims (discrepancy)',
  'create index claimsByOutstanding on claims (outstandingCents)',

  `create table deviceState (
    deviceId text primary key,
    isPremium integer not null,
    syncRole text not null,
    lastBackupAt integer,
    firstChangeSinceBackupAt integer,
    backupHintDismissedAt integer
  ) strict`,

  `create table outbox (
    changeId text primary key,
    entity text not null,
    entityId text not null,
    unique (entity, entityId)
  ) strict`,

  `create table syncState (
    householdId text not null,
    memberId text primary key,
    householdKeyHex text not null,
    hasSharedPremium integer not null,
    cursorMicroseconds integer,
    syncDirectoryUri text,
    syncDirectoryName text
  ) strict`,

  'create table syncedFiles (storedName text primary key) strict',

  `create table syncLog (
    id integer primary key,
    occurredAt integer not null,
    errorCode text not null,
    changeId text unique
  ) strict`,
];

export const initialSchemaMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
