import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../domain/errors';
import {
  useSyncProgress,
  useSyncScheduler,
} from '../../hooks/useSyncScheduler';
import {
  useSyncTermination,
  type TerminationKind,
} from '../../hooks/useSyncTermination';
import { Button } from '../common/Button';
import { OperationProgress } from '../common/OperationProgress';
import { Spinner } from '../common/QueryState';
import { StateMessage } from '../common/StateMessage';
import { CloudIcon, CloudOffIcon } from '../icons';

interface Props {
  pauseCause: ErrorCode | null;
  /** What cancelling the first sync does. */
  terminationKind: TerminationKind;
}

/** The progress of a device's first sync, or the reason why it has paused. */
export function FirstSyncState({ pauseCause, terminationKind }: Props) {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const { requestSync } = useSyncScheduler();
  const progress = useSyncProgress();
  const { isTerminating, requestTermination, terminationSheet } =
    useSyncTermination(terminationKind);
  const cancelButton = (
    <Button
      variant="outline"
      label={t('common:actions.cancel')}
      isBusy={isTerminating}
      onPress={requestTermination}
    />
  );

  if (pauseCause && !progress) {
    return (
      <StateMessage
        icon={CloudOffIcon}
        tone="warning"
        title={t('status.paused')}
        message={t(`errors:${pauseCause}`)}
      >
        <Button
          label={t('common:actions.retry')}
          onPress={() => void requestSync()}
        />
        {cancelButton}
        {terminationSheet}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={CloudIcon}
      title={t('firstSync.title')}
      message={t('firstSync.message')}
    >
      {progress && progress.step !== 'download' ? (
        <OperationProgress
          label={t(`step.${progress.step}`)}
          fraction={progress.fraction}
          onCancel={requestTermination}
        />
      ) : (
        <>
          <Spinner />
          {cancelButton}
        </>
      )}
      {terminationSheet}
    </StateMessage>
  );
}
