import { useTranslation } from 'react-i18next';
import {
  useSyncTermination,
  type TerminationKind,
} from '../../hooks/useSyncTermination';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/QueryState';
import { LogOutIcon } from '../icons';

interface Props {
  kind: TerminationKind;
  onTerminated?: () => void;
}

export function EndSyncRow({ kind, onTerminated }: Props) {
  const { t } = useTranslation('sync');
  const { isTerminating, requestTermination, terminationSheet } =
    useSyncTermination(kind, onTerminated);
  return (
    <>
      <ListRow
        icon={LogOutIcon}
        tone="danger"
        title={t(`end.${kind}.action`)}
        trailing={isTerminating ? <Spinner isInline /> : undefined}
        onPress={isTerminating ? undefined : requestTermination}
      />
      {terminationSheet}
    </>
  );
}
