import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import type { ImportResult } from '../../services/documents/importResult';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CircleCheckIcon, FileXIcon } from '../icons';

interface Props {
  result: ImportResult;
  onClose: () => void;
}

export function ImportFailureSheet({
  result: { documents, failures },
  onClose,
}: Props) {
  const { t } = useTranslation(['documents', 'errors']);
  const sheet = useSheet(onClose);
  return (
    <BottomSheet
      sheet={sheet}
      title={t('failures.title', { count: failures.length })}
      actions={
        <Button label={t('failures.confirm')} onPress={sheet.closeSheet} />
      }
    >
      {failures.map(({ fileName, errorCode }, failureIndex) => (
        <Banner
          key={failureIndex}
          tone="danger"
          icon={FileXIcon}
          title={fileName}
          message={t(`errors:${errorCode}`)}
        />
      ))}
      {documents.length > 0 && (
        <Banner
          tone="success"
          icon={CircleCheckIcon}
          message={t('failures.imported', { count: documents.length })}
        />
      )}
    </BottomSheet>
  );
}
