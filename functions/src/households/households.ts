import { randomUUID } from 'node:crypto';
import {
  getFirestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { createRefusal } from '../errors';
import type { PurchaseVerifier } from '../purchases/purchaseVerifier';
import type { Caller, CreateHouseholdInput } from '../requests';
import {
  deriveDocumentId,
  getEntitlements,
  getHouseholds,
  getInvites,
  getMembers,
} from './collections';
import { issueMembership, type Membership, requireOwner } from './members';

/** Ends the access of all devices atomically. */
async function revokeHousehold(
  transaction: Transaction,
  householdId: string,
): Promise<void> {
  const members = await transaction.get(getMembers(householdId));
  for (const member of members.docs) {
    transaction.delete(member.ref);
  }
  transaction.delete(getHouseholds().doc(householdId));
}

/** Deletes the changes and invites, which can exceed one transaction's limits. */
async function purgeHousehold(householdId: string): Promise<void> {
  await getFirestore().recursiveDelete(getHouseholds().doc(householdId));
  const invites = await getInvites()
    .where('householdId', '==', householdId)
    .get();
  await Promise.all(invites.docs.map(invite => invite.ref.delete()));
}

export async function createHousehold(
  input: CreateHouseholdInput,
  verifyPurchase: PurchaseVerifier,
): Promise<Membership> {
  // One purchase maps to one uid, and so to one entitlement and one household.
  const purchaseId = await verifyPurchase(input.purchaseProof);
  const ownerUid = deriveDocumentId(
    `${input.purchaseProof.store}:${purchaseId}`,
  );
  const householdId = randomUUID();
  const memberId = randomUUID();
  // Signing can fail, so it precedes the replacement of a household.
  const membership = await issueMembership({
    householdId,
    memberId,
    role: 'owner',
    ownerUid,
  });

  const replacedHouseholdId = await getFirestore().runTransaction(
    async transaction => {
      const entitlement = await transaction.get(
        getEntitlements().doc(ownerUid),
      );
      const existingHouseholdId = entitlement.data()?.householdId;
      if (existingHouseholdId) {
        if (!input.shouldReplaceHousehold) {
          throw createRefusal(
            'sync_household_exists',
            'The purchase has a household and shouldReplaceHousehold is false.',
          );
        }
        await revokeHousehold(transaction, existingHouseholdId);
      }
      transaction.set(entitlement.ref, { householdId });
      transaction.create(getHouseholds().doc(householdId), { ownerUid });
      transaction.create(getMembers(householdId).doc(memberId), {
        role: 'owner',
        encryptedDeviceName: input.encryptedDeviceName,
        joinedAt: Timestamp.now(),
      });
      return existingHouseholdId;
    },
  );

  if (replacedHouseholdId) {
    await purgeHousehold(replacedHouseholdId);
  }
  return membership;
}

export async function deleteHousehold(caller: Caller): Promise<void> {
  const householdId = await getFirestore().runTransaction(async transaction => {
    const owner = await requireOwner(transaction, caller);
    await revokeHousehold(transaction, owner.householdId);
    transaction.delete(getEntitlements().doc(owner.ownerUid));
    return owner.householdId;
  });
  await purgeHousehold(householdId);
}
