import { useState } from 'react';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import { useSyncScheduler } from '../../hooks/useSyncScheduler';
import { useToast } from '../../hooks/useToast';
import { setCloudDirectory } from '../../services/sync/cloudDirectory';

/** Returns a function that lets the user pick the cloud directory and then syncs. */
export function useDirectoryPicker(): () => void {
  const context = useServiceContext();
  const { requestSync } = useSyncScheduler();
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  useRetainedScreen(isPicking);

  async function pickDirectory() {
    setIsPicking(true);
    try {
      const location = await context.platform.cloudDirectory.pickDirectory();
      if (location) {
        await setCloudDirectory(context, location);
        void requestSync();
      }
    } catch (error) {
      showError(error);
    }
    setIsPicking(false);
  }

  return () => void pickDirectory();
}
