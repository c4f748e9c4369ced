import { AppError } from '../domain/errors';

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new AppError('cancelled', 'signal is aborted');
  }
}
