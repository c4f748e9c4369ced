import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { TriangleAlertIcon } from '../../components/icons';
import type { ErrorCode } from '../../domain/errors';

interface Props {
  errorCode: ErrorCode;
  onRetry: () => void;
}

export function FailureScreen({ errorCode, onRetry }: Props) {
  const { t } = useTranslation(['startup', 'common', 'errors']);
  return (
    <ScreenLayout leading={null}>
      <ScrollContent>
        <StateMessage
          icon={TriangleAlertIcon}
          tone="warning"
          title={t('failureTitle')}
          message={t(`errors:${errorCode}`)}
        >
          <Button label={t('common:actions.retry')} onPress={onRetry} />
        </StateMessage>
      </ScrollContent>
    </ScreenLayout>
  );
}
