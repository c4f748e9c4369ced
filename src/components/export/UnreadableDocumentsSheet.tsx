import { useTranslation } from 'react-i18next';
import type { UnreadableDocument } from '../../services/export/unreadableDocuments';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';
import { FileXIcon } from '../icons';
import { PagedRows } from './PagedRows';
import { usePackageTexts } from './usePackageTexts';

interface Props {
  documents: readonly UnreadableDocument[];
  onDeselect: (entryIds: string[]) => void;
  onClose: () => void;
}

export function UnreadableDocumentsSheet({
  documents,
  onDeselect,
  onClose,
}: Props) {
  const { t } = useTranslation(['export', 'errors']);
  const { describeEntry } = usePackageTexts();

  function renderRow({ entry, fileName, errorCode }: UnreadableDocument) {
    const { title, subtitle } = describeEntry(entry);
    const cause = t(`errors:${errorCode}`);
    return (
      <ListRow title={title} subtitle={`${subtitle}\n${fileName}: ${cause}`} />
    );
  }

  return (
    <ConfirmationSheet
      icon={FileXIcon}
      tone="warning"
      title={t('unreadable.title', { count: documents.length })}
      message={t('unreadable.message')}
      confirmLabel={t('unreadable.deselect')}
      onConfirm={() => onDeselect(documents.map(({ entry }) => entry.id))}
      onClose={onClose}
    >
      <PagedRows items={documents} renderRow={renderRow} />
    </ConfirmationSheet>
  );
}
