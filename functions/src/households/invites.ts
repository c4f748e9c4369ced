import { randomUUID } from 'node:crypto';
import {
  type DocumentReference,
  getFirestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { createRefusal } from '../errors';
import type {
  Caller,
  CreateInviteInput,
  JoinHouseholdInput,
} from '../requests';
import {
  deriveDocumentId,
  getInvites,
  getMembers,
  type Invite,
} from './collections';
import {
  type CurrentMember,
  findMember,
  issueMembership,
  type Membership,
  requireOwner,
} from './members';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const VALIDITY_MILLISECONDS = MILLISECONDS_PER_DAY;
/** While an invite is retained, its code reports "expired" instead of "invalid". */
const RETENTION_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

export function createInvite(
  caller: Caller,
  {
    joinToken,
    role,
    encryptedDeviceName,
    wrappedHouseholdKey,
  }: CreateInviteInput,
): Promise<{ expiresAt: number }> {
  return getFirestore().runTransaction(async transaction => {
    const owner = await requireOwner(transaction, caller);
    const snapshot = await transaction.get(getInviteReference(joinToken));
    if (snapshot.exists) {
      throw createRefusal('join_code_used', 'joinToken already has an invite.');
    }
    const expiresAt = Date.now() + VALIDITY_MILLISECONDS;
    transaction.create(snapshot.ref, {
      householdId: owner.householdId,
      inviterMemberId: owner.memberId,
      memberId: randomUUID(),
      role,
      encryptedDeviceName,
      wrappedHouseholdKey,
      usedByCallerId: null,
      expiresAt: Timestamp.fromMillis(expiresAt),
      purgeAt: Timestamp.fromMillis(expiresAt + RETENTION_MILLISECONDS),
    });
    return { expiresAt };
  });
}

export function joinHousehold(
  { callerId }: Caller,
  { joinToken }: JoinHouseholdInput,
): Promise<Membership & { wrappedHouseholdKey: string }> {
  return getFirestore().runTransaction(async transaction => {
    const snapshot = await transaction.get(getInviteReference(joinToken));
    const invite = snapshot.data();
    if (!invite) {
      throw createRefusal('join_code_invalid', 'joinToken has no invite.');
    }
    if (invite.expiresAt.toMillis() <= Date.now()) {
      throw createRefusal(
        'join_code_expired',
        "The invite's expiresAt has passed.",
      );
    }
    const member =
      invite.usedByCallerId === null
        ? await createInvitedMember(transaction, invite)
        : await requireRetryingMember(transaction, invite, callerId);
    transaction.update(snapshot.ref, { usedByCallerId: callerId });
    const membership = await issueMembership(member);
    return { ...membership, wrappedHouseholdKey: invite.wrappedHouseholdKey };
  });
}

function getInviteReference(joinToken: string): DocumentReference<Invite> {
  return getInvites().doc(deriveDocumentId(joinToken));
}

async function createInvitedMember(
  transaction: Transaction,
  invite: Invite,
): Promise<CurrentMember> {
  const { householdId, memberId, role, encryptedDeviceName } = invite;
  // Otherwise a removed owner device could return through its own invite.
  const inviter = await findMember(transaction, {
    householdId,
    memberId: invite.inviterMemberId,
  });
  if (!inviter) {
    throw createRefusal(
      'join_code_invalid',
      'The inviting device was removed.',
    );
  }
  transaction.create(getMembers(householdId).doc(memberId), {
    role,
    encryptedDeviceName,
    joinedAt: Timestamp.now(),
  });
  return { householdId, memberId, role, ownerUid: inviter.ownerUid };
}

/** A device that failed to store its membership may repeat its call with a used invite. */
async function requireRetryingMember(
  transaction: Transaction,
  invite: Invite,
  callerId: string,
): Promise<CurrentMember> {
  const member = await findMember(transaction, invite);
  // Once the device has signed in, its `callerId` is the invite's `memberId`.
  const isSameDevice =
    callerId === invite.usedByCallerId || callerId === invite.memberId;
  if (!member || !isSameDevice) {
    throw createRefusal('join_code_used', 'The invite was already used.');
  }
  return member;
}
