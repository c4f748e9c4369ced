import { createCallables } from '../../functions/src/createCallables';
import { createRefusal } from '../../functions/src/errors';
import type { PurchaseProof } from '../../functions/src/requests';

const FAKE_PROOF_PREFIX = 'fake-purchase:';

function verifyFakePurchase(proof: PurchaseProof): Promise<string> {
  if (
    proof.store === 'app_store' &&
    proof.signedTransaction.startsWith(FAKE_PROOF_PREFIX)
  ) {
    return Promise.resolve(
      proof.signedTransaction.slice(FAKE_PROOF_PREFIX.length),
    );
  }
  return Promise.reject(
    createRefusal(
      'purchase_proof_invalid',
      'purchaseProof is not from the fake store.',
    ),
  );
}

export const {
  createHousehold,
  createInvite,
  joinHousehold,
  removeMember,
  deleteHousehold,
} = createCallables(verifyFakePurchase);
