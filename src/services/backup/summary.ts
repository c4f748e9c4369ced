import type { Manifest } from './manifest';

export interface BackupSummary {
  createdAt: number;
  profileCount: number;
  billCount: number;
  noticeCount: number;
  /** Counts only the documents whose file is in the backup. */
  documentCount: number;
  missingDocumentCount: number;
}

export function summarizeBackup(
  { createdAt, records }: Manifest,
  documentCount: number,
): BackupSummary {
  return {
    createdAt,
    profileCount: records.profiles.length,
    billCount: records.bills.length,
    noticeCount: records.notices.length,
    documentCount,
    missingDocumentCount: records.documents.length - documentCount,
  };
}
