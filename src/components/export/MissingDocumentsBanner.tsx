import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackageEntry } from '../../domain/export/packageEntry';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { TriangleAlertIcon } from '../icons';
import { PagedRows } from './PagedRows';
import { usePackageTexts } from './usePackageTexts';

interface Props {
  /** The bills and notices that have no document. */
  entries: readonly PackageEntry[];
}

export function MissingDocumentsBanner({ entries }: Props) {
  const { t } = useTranslation('export');
  const { describeEntries } = usePackageTexts();
  const canEdit = useCanEdit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlertIcon}
        message={t('withoutDocument.warning', {
          content: describeEntries(entries),
        })}
        action={{
          label: t(
            canEdit ? 'withoutDocument.complete' : 'withoutDocument.show',
          ),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <EntriesSheet entries={entries} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function EntriesSheet({ entries, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation('export');
  const { describeEntry } = usePackageTexts();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const sheet = useSheet(onClose);

  function openEditor({ type, id }: PackageEntry) {
    sheet.closeSheet(() => {
      if (type === 'bill') {
        navigation.navigate('BillEditor', { billId: id });
      } else {
        navigation.navigate('NoticeEditor', { noticeId: id });
      }
    });
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('withoutDocument.title')}
      message={canEdit ? t('withoutDocument.message') : undefined}
    >
      <PagedRows
        items={entries}
        renderRow={entry => (
          <ListRow
            {...describeEntry(entry)}
            onPress={canEdit ? () => openEditor(entry) : undefined}
          />
        )}
      />
    </BottomSheet>
  );
}
