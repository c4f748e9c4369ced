import { useEffect, useState, type PropsWithChildren } from 'react';
import { findLinkedCode } from '../../domain/sync/joinCode';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useIntentHandler } from '../../hooks/useIntentHandler';
import { LinkedJoinCodeContext } from '../../hooks/useLinkedJoinCode';
import { useServiceContext } from '../../hooks/useRuntime';
import { SyncSchedulerContext } from '../../hooks/useSyncScheduler';
import { useToast } from '../../hooks/useToast';
import { createSyncScheduler } from '../../services/sync/syncScheduler';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';

/** Syncs at foreground and after edits, whichever screen is shown, and opens join links. */
export function SyncProvider({ children }: PropsWithChildren) {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const { data: access } = useGetAccessQuery();
  const { data: status } = useGetSyncStatusQuery();
  const [scheduler] = useState(() => createSyncScheduler(context, showError));
  const [joinCode, setJoinCode] = useState('');

  useForegroundEffect(() => void scheduler.requestSync());
  useEffect(() => scheduler.observeEdits(), [scheduler]);

  useIntentHandler('joinUrl', url => {
    const linkedCode = findLinkedCode(url);
    if (linkedCode !== undefined) {
      setJoinCode(linkedCode);
      navigation.navigate('SyncJoin');
    }
  });

  // A joined owner device shows its download, not the first run, until a profile arrives.
  const isAwaitingProfiles =
    access?.syncRole === 'owner' &&
    access.profileCount === 0 &&
    status?.lastSyncAt === null;
  useEffect(() => {
    if (isAwaitingProfiles) {
      navigation.navigate('SyncJoin');
    }
  }, [isAwaitingProfiles, navigation]);

  return (
    <SyncSchedulerContext value={scheduler}>
      <LinkedJoinCodeContext value={{ joinCode, setJoinCode }}>
        {children}
      </LinkedJoinCodeContext>
    </SyncSchedulerContext>
  );
}
