import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../domain/errors';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';
import { CloudOffIcon, FileXIcon, TriangleAlertIcon } from '../icons';

interface Props {
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function DocumentFailure({ errorCode, onRetry }: Props) {
  const { t } = useTranslation(['documents', 'common', 'errors']);
  switch (errorCode) {
    case 'document_missing':
      return (
        <StateMessage
          icon={CloudOffIcon}
          tone="info"
          title={t('viewer.missing.title')}
          message={t('viewer.missing.message')}
        />
      );
    case 'document_damaged':
      return (
        <StateMessage
          icon={FileXIcon}
          tone="danger"
          title={t('viewer.damaged.title')}
          message={t('viewer.damaged.message')}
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
