import type { DocumentRecord } from '../domain/records/document';
import type { Database } from './schema';
import { selectValues } from './selectValues';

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
