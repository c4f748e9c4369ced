const LOCK_TIMEOUT_MS = 60_000;

/** A negative duration means that the clock was set back, which must not avoid the lock. */
export function hasLockTimeoutElapsed(backgroundDurationMs: number): boolean {
  return backgroundDurationMs >= LOCK_TIMEOUT_MS || backgroundDurationMs < 0;
}
