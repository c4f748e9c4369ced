import type { CalendarDate } from '../../domain/calendarDate';
import { AppError, getErrorCode } from '../../domain/errors';
import type { RecordSet } from '../../domain/records/entities';
import { parseInput } from '../../domain/validation';
import type { AppPlatform } from '../../types/platform';
import type { ProgressOptions } from '../../types/progress';
import { indexById } from '../../utils/collections';
import { calculateCrc32 } from '../../utils/crc32';
import { assertNotViewer } from '../access';
import { getToday, type ServiceContext } from '../context';
import { discardPath } from '../documents/cache';
import { createBackupCipherOptions, readBackupHeader } from './header';
import {
  encodeManifest,
  MANIFEST_ENTRY_NAME,
  selectBackupRecords,
  toDocumentEntry,
} from './manifest';
import { passphraseSchema } from './passphrase';
import { scaleProgress } from './progress';
import { readArchive } from './readArchive';
import { summarizeBackup, type BackupSummary } from './summary';
import { writeArchive } from './writeArchive';
import { assertWithinZipLimits } from './zip';

/** The share of the progress for writing. Verification takes the rest. */
const WRITE_FRACTION = 0.7;

/** A document whose file is missing or damaged on this device. */
export interface MissingDocument {
  id: string;
  fileName: string;
  /** `null` when the owner is a notice. */
  provider: string | null;
  ownerDate: CalendarDate;
}

export interface ExportedBackup {
  /** In the cache directory, which the next launch empties. */
  path: string;
  summary: BackupSummary;
  missingDocuments: MissingDocument[];
}

/** Writes a backup file and reads it back. A failure leaves no file. */
export async function exportBackup(
  context: ServiceContext,
  passphrase: string,
  progress: ProgressOptions,
): Promise<ExportedBackup> {
  const { fileSystem } = context.platform;
  const outputDirectory = `${fileSystem.cacheDirectory}/backup`;
  const path = `${outputDirectory}/Belegklar-${getToday(context)}.belegklar`;
  parseInput(passphraseSchema, passphrase);
  // Importing the file would give a viewer an editable copy of the household.
  await assertNotViewer(context.database);

  await fileSystem.createDirectory(outputDirectory);
  try {
    return await writeBackup(context, path, passphrase, progress);
  } catch (error) {
    await discardPath(fileSystem, outputDirectory);
    throw error;
  }
}

async function writeBackup(
  { platform, database }: ServiceContext,
  path: string,
  passphrase: string,
  progress: ProgressOptions,
): Promise<ExportedBackup> {
  const createdAt = platform.clock.getTime();
  // The transaction keeps a concurrent sync from writing between two tables.
  const records = await database.transaction().execute(selectBackupRecords);
  const manifestBytes = encodeManifest(createdAt, records);
  const manifestEntry = {
    name: MANIFEST_ENTRY_NAME,
    sizeBytes: manifestBytes.length,
    checksum: await calculateCrc32(manifestBytes),
  };
  assertWithinZipLimits([
    manifestEntry,
    ...records.documents.map(toDocumentEntry),
  ]);

  const cipherOptions = await createBackupCipherOptions(
    platform.cryptography,
    passphrase,
  );
  const writtenIds = await writeArchive(platform, {
    path,
    cipherOptions,
    manifestEntry,
    manifestBytes,
    documents: records.documents,
    progress: scaleProgress(progress, 0, WRITE_FRACTION),
  });
  await verifyBackup(
    platform,
    path,
    cipherOptions.key,
    scaleProgress(progress, WRITE_FRACTION, 1),
  );
  return {
    path,
    summary: summarizeBackup({ createdAt, records }, writtenIds.size),
    missingDocuments: listMissingDocuments(records, writtenIds),
  };
}

async function verifyBackup(
  platform: AppPlatform,
  path: string,
  key: Uint8Array,
  progress: ProgressOptions,
): Promise<void> {
  try {
    const associatedData = await readBackupHeader(platform.fileSystem, path);
    await readArchive(platform, {
      path,
      cipherOptions: { key, associatedData },
      progress,
    });
  } catch (error) {
    throw getErrorCode(error) === 'cancelled'
      ? error
      : new AppError('backup_verification_failed', String(error));
  }
}

function listMissingDocuments(
  { bills, notices, documents }: Required<RecordSet>,
  writtenIds: ReadonlySet<string>,
): MissingDocument[] {
  const owners = indexById([
    ...bills.map(({ id, provider, billDate }) => ({
      id,
      provider,
      ownerDate: billDate,
    })),
    ...notices.map(({ id, noticeDate }) => ({
      id,
      provider: null,
      ownerDate: noticeDate,
    })),
  ]);
  return documents.flatMap(({ id, fileName, ownerId }) => {
    const owner = owners.get(ownerId);
    return owner && !writtenIds.has(id) ? { ...owner, id, fileName } : [];
  });
}
