import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../domain/errors';
import { useCanEdit } from '../../hooks/useAccess';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';
import { FileXIcon, TriangleAlertIcon } from '../icons';
import { MissingDocumentMessage } from './MissingDocumentMessage';

interface Props {
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function DocumentFailure({ errorCode, onRetry }: Props) {
  const { t } = useTranslation(['documents', 'common', 'errors']);
  const canEdit = useCanEdit();
  switch (errorCode) {
    case 'document_missing':
      return <MissingDocumentMessage />;
    case 'document_damaged':
      return (
        <StateMessage
          icon={FileXIcon}
          tone="danger"
          title={t('viewer.damaged.title')}
          message={t(
            canEdit
              ? 'viewer.damaged.message'
              : 'viewer.damaged.readOnlyMessage',
          )}
        />
      );
    default:
      return (
        <StateMessage
          icon={TriangleAlertIcon}
          tone="warning"
          title={t('common:loadFailed')}
          message={t(`errors:${errorCode}`)}
        >
          <Button label={t('common:actions.retry')} onPress={onRetry} />
        </StateMessage>
      );
  }
}
