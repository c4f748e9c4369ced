import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../errors';
import type { Caller, MemberClaims, RemoveMemberInput } from '../requests';
import { getHouseholds, getMembers, type MemberRole } from './collections';

export interface CurrentMember extends MemberClaims {
  role: MemberRole;
  ownerUid: string;
}

export interface Membership extends MemberClaims {
  role: MemberRole;
  customToken: string;
}

export async function findMember(
  transaction: Transaction,
  { householdId, memberId }: MemberClaims,
): Promise<CurrentMember | null> {
  const household = await transaction.get(getHouseholds().doc(householdId));
  const member = await transaction.get(getMembers(householdId).doc(memberId));
  const ownerUid = household.data()?.ownerUid;
  const role = member.data()?.role;
  return ownerUid && role ? { householdId, memberId, role, ownerUid } : null;
}

async function requireMember(
  transaction: Transaction,
  { claims }: Caller,
): Promise<CurrentMember> {
  const member = claims && (await findMember(transaction, claims));
  if (!member) {
    throw createRefusal(
      'sync_device_removed',
      'The caller has no member record.',
    );
  }
  return member;
}

function assertOwnerRole({ role }: CurrentMember): void {
  if (role !== 'owner') {
    throw new HttpsError(
      'permission-denied',
      `The caller's role is "${role}", expected "owner".`,
    );
  }
}

export async function requireOwner(
  transaction: Transaction,
  caller: Caller,
): Promise<CurrentMember> {
  const member = await requireMember(transaction, caller);
  assertOwnerRole(member);
  return member;
}

/** Owner devices sign in as `ownerUid`, the only uid that the rules let write. */
export async function issueMembership({
  householdId,
  memberId,
  role,
  ownerUid,
}: CurrentMember): Promise<Membership> {
  const uid = role === 'owner' ? ownerUid : memberId;
  const claims: MemberClaims = { householdId, memberId };
  const customToken = await getAuth().createCustomToken(uid, claims);
  return { householdId, memberId, role, customToken };
}

export async function removeMember(
  caller: Caller,
  { memberId }: RemoveMemberInput,
): Promise<void> {
  await getFirestore().runTransaction(async transaction => {
    const callingMember = await requireMember(transaction, caller);
    if (memberId !== callingMember.memberId) {
      assertOwnerRole(callingMember);
    }
    const members = getMembers(callingMember.householdId);
    const owners = await transaction.get(members.where('role', '==', 'owner'));
    if (owners.docs.every(owner => owner.id === memberId)) {
      throw new HttpsError(
        'failed-precondition',
        'memberId is the last owner device. Call deleteHousehold instead.',
      );
    }
    transaction.delete(members.doc(memberId));
  });
}
