import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

const JOIN_TOKEN_LENGTH = 44; // 32 bytes in base64.

const shortCiphertextSchema = z.base64().min(1).max(1024);

const purchaseProofSchema = z.discriminatedUnion('store', [
  z.strictObject({
    store: z.literal('app_store'),
    signedTransaction: z.string().max(32_768),
  }),
  z.strictObject({
    store: z.literal('play_store'),
    originalJson: z.string().max(8192),
    signature: z.string().max(2048),
  }),
]);

export const createHouseholdSchema = z.strictObject({
  purchaseProof: purchaseProofSchema,
  encryptedDeviceName: shortCiphertextSchema,
  shouldReplaceHousehold: z.boolean(),
});

export const createInviteSchema = z.strictObject({
  role: z.enum(['owner', 'viewer']),
  joinToken: z.base64().length(JOIN_TOKEN_LENGTH),
  wrappedHouseholdKey: shortCiphertextSchema,
  encryptedDeviceName: shortCiphertextSchema,
});

export const joinHouseholdSchema = createInviteSchema.pick({ joinToken: true });

export const removeMemberSchema = z.strictObject({ memberId: z.uuid() });

export const deleteHouseholdSchema = z.strictObject({});

const memberClaimsSchema = z.object({
  householdId: z.uuid(),
  memberId: z.uuid(),
});

export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type CreateHouseholdInput = z.infer<typeof createHouseholdSchema>;
export type CreateInviteInput = z.infer<typeof createInviteSchema>;
export type JoinHouseholdInput = z.infer<typeof joinHouseholdSchema>;
export type RemoveMemberInput = z.infer<typeof removeMemberSchema>;
export type MemberClaims = z.infer<typeof memberClaimsSchema>;

export interface Caller {
  /** Distinguishes a household's owner devices, which share one uid. */
  callerId: string;
  /** `null` after an anonymous sign-in. */
  claims: MemberClaims | null;
}

export function getCaller({ auth }: CallableRequest): Caller {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token.');
  }
  const claims = memberClaimsSchema.safeParse(auth.token).data ?? null;
  return { callerId: claims?.memberId ?? auth.uid, claims };
}

export function parseInput<Input>(
  schema: z.ZodType<Input>,
  request: CallableRequest,
): Input {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}
