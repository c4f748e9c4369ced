import { z } from 'zod';
import { createRefusal } from '../errors';
import { parseCertificate, verifyAppStoreSignature } from './appStoreSignature';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from './purchaseVerifier';

export interface AppStoreSettings {
  /** The trusted root certificate, as base64 DER. */
  rootCertificate: string;
  /** TestFlight and App Review purchase in the sandbox. */
  isSandboxAccepted: boolean;
}

const premiumTransactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.literal(PREMIUM_PRODUCT_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().min(1),
  revocationDate: z.never().optional(),
});

/** Resolves the purchase id. */
export async function verifyAppStorePurchase(
  signedTransaction: string,
  { rootCertificate, isSandboxAccepted }: AppStoreSettings,
): Promise<string> {
  const trustedRoot = parseCertificate(rootCertificate);
  let payload: unknown;
  try {
    payload = await verifyAppStoreSignature(signedTransaction, trustedRoot);
  } catch (error) {
    throw createRefusal(
      'purchase_proof_invalid',
      `signedTransaction failed verification: ${String(error)}`,
    );
  }

  const transaction = premiumTransactionSchema.safeParse(payload);
  if (!transaction.success) {
    throw createRefusal(
      'purchase_proof_invalid',
      `signedTransaction is not an active purchase of ${PREMIUM_PRODUCT_ID}.`,
    );
  }
  const { environment, originalTransactionId } = transaction.data;
  if (environment === 'Sandbox' && !isSandboxAccepted) {
    throw createRefusal(
      'purchase_proof_invalid',
      'environment is "Sandbox" and isSandboxAccepted is false.',
    );
  }
  return `${environment}:${originalTransactionId}`;
}
