import { useCallback, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../domain/errors';
import { listDevices, type SyncDevice } from '../services/sync/devices';
import { useForegroundEffect } from './useForegroundEffect';
import { useServiceContext } from './useRuntime';

interface DeviceList {
  /** `undefined` until the first response. A failed reload keeps the list. */
  devices: SyncDevice[] | undefined;
  errorCode: ErrorCode | undefined;
  reloadDevices: () => Promise<void>;
}

/** The household's devices, loaded from the server on mount and at foreground. */
export function useSyncDevices(): DeviceList {
  const context = useServiceContext();
  const [devices, setDevices] = useState<SyncDevice[]>();
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  const reloadDevices = useCallback(async () => {
    setErrorCode(undefined);
    try {
      setDevices(await listDevices(context));
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }, [context]);

  useForegroundEffect(() => void reloadDevices());
  return { devices, errorCode, reloadDevices };
}
