import { inviteInputSchema, type InviteInput } from '../../domain/sync/invite';
import { encodeJoinCode, JOIN_CODE_LENGTH } from '../../domain/sync/joinCode';
import { parseInput } from '../../domain/validation';
import type { HouseholdMember } from '../../types/sync';
import type { ServiceContext } from '../context';
import { callBackend } from './callBackend';
import { createDeviceNameCipher, deriveJoinSecrets } from './syncCipher';
import { openSyncSession } from './syncSession';

export interface SyncDevice extends Omit<
  HouseholdMember,
  'encryptedDeviceName'
> {
  /** `null` when it cannot be decrypted. The device must stay removable. */
  deviceName: string | null;
  isCurrentDevice: boolean;
}

/** Resolves the join code, a secret that must not enter Redux or a log. */
export async function createInvite(
  context: ServiceContext,
  input: InviteInput,
): Promise<string> {
  const { role, deviceName } = parseInput(inviteInputSchema, input);
  const { platform, syncState } = await openSyncSession(context);
  const { cryptography } = platform;
  const joinCode = encodeJoinCode(
    cryptography.getRandomValues(new Uint8Array(JOIN_CODE_LENGTH)),
  );
  const { joinToken, keyCipher } = await deriveJoinSecrets(
    cryptography,
    joinCode,
  );
  const nameCipher = createDeviceNameCipher(
    cryptography,
    syncState.householdKeyHex,
  );

  const request = {
    role,
    joinToken,
    wrappedHouseholdKey: await keyCipher.encryptText(syncState.householdKeyHex),
    encryptedDeviceName: await nameCipher.encryptText(deviceName),
  };
  await callBackend(platform, backend => backend.createInvite(request));
  return joinCode;
}

/** In the order of joining. */
export async function listDevices(
  context: ServiceContext,
): Promise<SyncDevice[]> {
  const { platform, syncState } = await openSyncSession(context);
  const nameCipher = createDeviceNameCipher(
    platform.cryptography,
    syncState.householdKeyHex,
  );
  const members = await callBackend(platform, backend =>
    backend.listMembers(syncState.householdId),
  );
  return Promise.all(
    members.map(async ({ encryptedDeviceName, ...member }) => ({
      ...member,
      deviceName: await nameCipher
        .decryptText(encryptedDeviceName)
        .catch(() => null),
      isCurrentDevice: member.memberId === syncState.memberId,
    })),
  );
}

export function removeDevice(
  { platform }: ServiceContext,
  memberId: string,
): Promise<void> {
  return callBackend(platform, backend => backend.removeMember(memberId));
}
