import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useLanguage';
import type { MissingDocument } from '../../services/backup/exportBackup';
import { joinDetails } from '../../utils/joinDetails';
import { Banner } from '../common/Banner';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PagedRows } from '../export/PagedRows';
import { FileXIcon, TriangleAlertIcon } from '../icons';

interface Props {
  /** A synced device without the cloud directory can lack thousands of files. */
  documents: MissingDocument[];
}

export function MissingDocumentList({ documents }: Props) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormats();
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlertIcon}
        title={t('missingTitle', { count: documents.length })}
        message={t('export.missingMessage')}
      />
      <ListCard>
        <PagedRows
          items={documents}
          renderRow={({ fileName, provider, ownerDate }) => (
            <ListRow
              icon={FileXIcon}
              tone="warning"
              title={fileName}
              subtitle={joinDetails([
                provider ?? t('export.notice'),
                formatDate(ownerDate),
              ])}
            />
          )}
        />
      </ListCard>
    </>
  );
}
