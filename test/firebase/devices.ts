import { randomBytes, randomUUID } from 'node:crypto';
import { connectEmulators } from '../../dev/firebase/connectEmulators';
import {
  EMULATOR_HOST,
  TEST_PROJECT,
} from '../../dev/firebase/emulatorProjects';
import { createFirebaseBackend } from '../../src/platform/firebase/createFirebaseBackend';
import type { FirebaseServices } from '../../src/platform/firebase/initializeFirebase';
import type {
  CreateHouseholdRequest,
  CreateInviteRequest,
  MemberRole,
  Membership,
  SyncBackend,
} from '../../src/types/sync';

export interface Device extends Membership {
  backend: SyncBackend;
}

export function connectNewServices(project = TEST_PROJECT): FirebaseServices {
  return connectEmulators({
    host: EMULATOR_HOST,
    project,
    appName: randomUUID(),
  });
}

/** The backend of a new, signed-out device. */
export function connectNewBackend(project = TEST_PROJECT): SyncBackend {
  return createFirebaseBackend(connectNewServices(project));
}

export function createRandomBase64(): string {
  return randomBytes(32).toString('base64');
}

/** Each request has a new purchase, so tests never share a household. */
export function buildHouseholdRequest(
  overrides: Partial<CreateHouseholdRequest> = {},
): CreateHouseholdRequest {
  return {
    purchaseProof: {
      store: 'app_store',
      signedTransaction: `fake-purchase:${randomUUID()}`,
    },
    encryptedDeviceName: createRandomBase64(),
    shouldReplaceHousehold: false,
    ...overrides,
  };
}

export function buildInviteRequest(
  overrides: Partial<CreateInviteRequest> = {},
): CreateInviteRequest {
  return {
    role: 'viewer',
    joinToken: createRandomBase64(),
    wrappedHouseholdKey: createRandomBase64(),
    encryptedDeviceName: createRandomBase64(),
    ...overrides,
  };
}

export async function createOwner(
  request = buildHouseholdRequest(),
): Promise<Device> {
  const backend = connectNewBackend();
  const membership = await backend.createHousehold(request);
  await backend.signIn(membership.customToken);
  return { ...membership, backend };
}

/** Resolves the join token. */
export async function inviteDevice(
  owner: Device,
  role: MemberRole = 'viewer',
): Promise<string> {
  const request = buildInviteRequest({ role });
  await owner.backend.createInvite(request);
  return request.joinToken;
}

export async function joinWithNewDevice(joinToken: string): Promise<Device> {
  const backend = connectNewBackend();
  const membership = await backend.joinHousehold(joinToken);
  await backend.signIn(membership.customToken);
  return { ...membership, backend };
}

export async function addDevice(
  owner: Device,
  role: MemberRole,
): Promise<Device> {
  return joinWithNewDevice(await inviteDevice(owner, role));
}

export async function listMemberIds(device: Device): Promise<string[]> {
  const members = await device.backend.listMembers(device.householdId);
  return members.map(member => member.memberId);
}
