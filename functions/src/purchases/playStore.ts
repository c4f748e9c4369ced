import { createPublicKey, verify } from 'node:crypto';
import { z } from 'zod';
import { createRefusal } from '../errors';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from './purchaseVerifier';

const PURCHASED_STATE = 0;

const premiumPurchaseSchema = z.object({
  packageName: z.literal(APPLICATION_ID),
  productId: z.literal(PREMIUM_PRODUCT_ID),
  purchaseState: z.literal(PURCHASED_STATE),
  purchaseToken: z.string().min(1),
});

/** Returns the purchase id. `licenseKey` is the app's RSA key, as base64 DER. */
export function verifyPlayStorePurchase(
  { originalJson, signature }: { originalJson: string; signature: string },
  licenseKey: string,
): string {
  const publicKey = createPublicKey({
    key: Buffer.from(licenseKey, 'base64'),
    format: 'der',
    type: 'spki',
  });
  const isSignatureValid = verify(
    'RSA-SHA1',
    Buffer.from(originalJson),
    publicKey,
    Buffer.from(signature, 'base64'),
  );
  if (!isSignatureValid) {
    throw createRefusal(
      'purchase_proof_invalid',
      'signature does not match originalJson.',
    );
  }
  const purchase = premiumPurchaseSchema.safeParse(JSON.parse(originalJson));
  if (!purchase.success) {
    throw createRefusal(
      'purchase_proof_invalid',
      `originalJson is not a completed purchase of ${PREMIUM_PRODUCT_ID}.`,
    );
  }
  return purchase.data.purchaseToken;
}
