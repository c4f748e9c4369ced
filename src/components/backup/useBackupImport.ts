import { useEffect, useRef, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { usePlatform } from '../../hooks/useRuntime';
import {
  pickBackup,
  stageBackup,
  type StagedBackup,
} from '../../services/backup/stageBackup';
import { discardPath } from '../../services/documents/cache';
import type { ImportedFile } from '../../types/files';
import type { ProgressOptions } from '../../types/progress';

export interface BackupImport {
  file: ImportedFile | null;
  stagedBackup: StagedBackup | null;
  /** The failure of the latest step. */
  errorCode: ErrorCode | null;
  isBusy: boolean;
  pickFile: () => Promise<void>;
  stageFile: (
    request: { path: string; passphrase: string },
    progress: ProgressOptions,
  ) => Promise<void>;
  restoreData: (backup: StagedBackup) => Promise<void>;
}

/** The state of one import. Removes its temporary files when they are no longer used. */
export function useBackupImport(
  onRestore: (backup: StagedBackup) => Promise<void>,
): BackupImport {
  const platform = usePlatform();
  const [file, setFile] = useState<ImportedFile | null>(null);
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const consumedBackupRef = useRef<StagedBackup>(null);
  useRetainedScreen(isBusy || file !== null);

  useEffect(
    () => () => {
      if (file) {
        void discardPath(platform.fileSystem, file.path);
      }
    },
    [platform, file],
  );
  useEffect(
    () => () => {
      // A restore outlives the screen and removes the directory itself.
      if (stagedBackup && stagedBackup !== consumedBackupRef.current) {
        void discardPath(platform.fileSystem, stagedBackup.directory);
      }
    },
    [platform, stagedBackup],
  );

  async function runStep(step: () => Promise<void>): Promise<void> {
    setErrorCode(null);
    setIsBusy(true);
    try {
      await step();
    } catch (error) {
      const code = getErrorCode(error);
      setErrorCode(code === 'cancelled' ? null : code);
      setStagedBackup(null);
    }
    setIsBusy(false);
  }

  return {
    file,
    stagedBackup,
    errorCode,
    isBusy,
    pickFile: () =>
      runStep(async () => setFile((await pickBackup(platform)) ?? file)),
    stageFile: (request, progress) =>
      runStep(async () =>
        setStagedBackup(await stageBackup(platform, request, progress)),
      ),
    async restoreData(backup) {
      // A second tap can arrive before `isBusy` has disabled the button.
      if (consumedBackupRef.current !== backup) {
        consumedBackupRef.current = backup;
        await runStep(() => onRestore(backup));
      }
    },
  };
}
