import { useEffect, useState } from 'react';
import type { InviteInput } from '../../domain/sync/invite';
import type { SyncDevice } from '../../services/sync/devices';

export interface CreatedInvite extends InviteInput {
  joinCode: string;
}

interface PendingInvite extends CreatedInvite {
  /** The members at the time of its creation. */
  knownMemberIds: string[];
}

const POLL_INTERVAL_MS = 4_000;

/** Holds the latest invite, and polls `devices` until one of them has used it. */
export function usePendingInvite(
  devices: readonly SyncDevice[],
  reloadDevices: () => Promise<void>,
): {
  invite: CreatedInvite | undefined;
  trackInvite: (invite: CreatedInvite) => void;
} {
  const [invite, setInvite] = useState<PendingInvite>();

  if (invite && devices.some(device => hasUsedInvite(device, invite))) {
    setInvite(undefined);
  }

  useEffect(() => {
    if (!invite) {
      return undefined;
    }
    const timer = setInterval(() => void reloadDevices(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [invite, reloadDevices]);

  return {
    invite,
    trackInvite: createdInvite =>
      setInvite({
        ...createdInvite,
        knownMemberIds: devices.map(device => device.memberId),
      }),
  };
}

function hasUsedInvite(
  { memberId, deviceName }: SyncDevice,
  invite: PendingInvite,
): boolean {
  return (
    deviceName === invite.deviceName &&
    !invite.knownMemberIds.includes(memberId)
  );
}
