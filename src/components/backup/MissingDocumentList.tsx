import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useLanguage';
import type { MissingDocument } from '../../services/backup/exportBackup';
import { joinDetails } from '../../utils/joinDetails';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FileXIcon, TriangleAlertIcon } from '../icons';

interface Props {
  documents: MissingDocument[];
}

/** A synced device without the cloud directory can lack thousands of files. */
const PAGE_SIZE = 20;

export function MissingDocumentList({ documents }: Props) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormats();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlertIcon}
        title={t('missingTitle', { count: documents.length })}
        message={t('export.missingMessage')}
      />
      <ListCard>
        {documents
          .slice(0, rowCount)
          .map(({ id, fileName, provider, ownerDate }) => (
            <ListRow
              key={id}
              icon={FileXIcon}
              tone="warning"
              title={fileName}
              subtitle={joinDetails([
                provider ?? t('export.notice'),
                formatDate(ownerDate),
              ])}
            />
          ))}
        {documents.length > rowCount && (
          <Button
            variant="text"
            label={t('export.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
