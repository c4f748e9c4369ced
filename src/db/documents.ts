import type { DocumentRecord } from '../domain/records/document';
import type { Database } from './schema';
import { selectValues } from './selectValues';

const DELETION_COLUMNS = [
  'documents.deletedAt',
  'bills.deletedAt',
  'notices.deletedAt',
] as const;

/** The documents of the bills or notices in `ownerIds`, in display order. */
export function selectDocuments(
  database: Database,
  ownerIds: readonly string[],
): Promise<DocumentRecord[]> {
  return database
    .selectFrom('documents')
    .selectAll()
    .where('ownerId', 'in', selectValues(ownerIds))
    .where('deletedAt', 'is', null)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

/** Omits a document if it or its owner was deleted at or before the time `deletedAfter`. */
export function selectRetainedDocuments(
  database: Database,
  deletedAfter: number,
): Promise<DocumentRecord[]> {
  // Left joins, because sync can deliver a document before its owner.
  return database
    .selectFrom('documents')
    .leftJoin('bills', 'bills.id', 'documents.ownerId')
    .leftJoin('notices', 'notices.id', 'documents.ownerId')
    .selectAll('documents')
    .where(builder =>
      builder.and(
        DELETION_COLUMNS.map(column =>
          builder(column, 'is', null).or(column, '>', deletedAfter),
        ),
      ),
    )
    .execute();
}
