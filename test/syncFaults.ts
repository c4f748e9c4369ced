import { AppError } from '../src/domain/errors';
import type { SyncTestDevice } from './syncDevices';

type Action = () => Promise<unknown>;

/** Runs `action` after the server has stored the device's next change, before its response. */
export function runDuringNextPush(
  { backend }: SyncTestDevice,
  action: Action,
): void {
  const pushChange = backend.pushChange.bind(backend);
  backend.pushChange = async (...parameters) => {
    backend.pushChange = pushChange;
    await pushChange(...parameters);
    await action();
  };
}

/** Runs `action` after the server has read the device's next page, before its response. */
export function runDuringNextPull(
  { backend }: SyncTestDevice,
  action: Action,
): void {
  const listChanges = backend.listChanges.bind(backend);
  backend.listChanges = async (...parameters) => {
    backend.listChanges = listChanges;
    const page = await listChanges(...parameters);
    await action();
    return page;
  };
}

export function rejectWithTimeout(): Promise<never> {
  return Promise.reject(new AppError('timeout', 'The response was lost'));
}
