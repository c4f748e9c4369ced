import { createHash } from 'node:crypto';
import {
  type CollectionReference,
  getFirestore,
  type Timestamp,
} from 'firebase-admin/firestore';

export type MemberRole = 'owner' | 'viewer';

interface Entitlement {
  householdId: string;
}

interface Household {
  ownerUid: string;
}

interface Member {
  role: MemberRole;
  encryptedDeviceName: string;
  joinedAt: Timestamp;
}

export interface Invite {
  householdId: string;
  inviterMemberId: string;
  /** The id of the member record that joining creates. */
  memberId: string;
  role: MemberRole;
  encryptedDeviceName: string;
  wrappedHouseholdKey: string;
  usedByCallerId: string | null;
  expiresAt: Timestamp;
  /** The TTL field in firestore.indexes.json. */
  purgeAt: Timestamp;
}

function getCollection<Data>(path: string): CollectionReference<Data> {
  return getFirestore().collection(path) as CollectionReference<Data>;
}

export function getEntitlements() {
  return getCollection<Entitlement>('entitlements');
}

export function getHouseholds() {
  return getCollection<Household>('households');
}

export function getMembers(householdId: string) {
  return getCollection<Member>(`households/${householdId}/members`);
}

export function getInvites() {
  return getCollection<Invite>('invites');
}

/** Derives a document id that does not reveal `secret`. */
export function deriveDocumentId(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
