import { initializeApp } from 'firebase-admin/app';
import { type CallableOptions, onCall } from 'firebase-functions/https';
import type { z } from 'zod';
import { createHousehold, deleteHousehold } from './households/households';
import { createInvite, joinHousehold } from './households/invites';
import { removeMember } from './households/members';
import type { PurchaseVerifier } from './purchases/purchaseVerifier';
import {
  type Caller,
  createHouseholdSchema,
  createInviteSchema,
  deleteHouseholdSchema,
  getCaller,
  joinHouseholdSchema,
  parseInput,
  removeMemberSchema,
} from './requests';

const CALLABLE_OPTIONS: CallableOptions = {
  region: 'europe-west3',
  maxInstances: 10,
  // Deleting a large household continues after the app's own timeout.
  timeoutSeconds: 540,
};

function createCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handleRequest: (caller: Caller, input: Input) => Promise<Output>,
) {
  return onCall(CALLABLE_OPTIONS, request =>
    handleRequest(getCaller(request), parseInput(schema, request)),
  );
}

/** Also initializes the Admin SDK, so an entry point calls it once. */
export function createCallables(verifyPurchase: PurchaseVerifier) {
  initializeApp();
  return {
    createHousehold: createCallable(createHouseholdSchema, (_caller, input) =>
      createHousehold(input, verifyPurchase),
    ),
    createInvite: createCallable(createInviteSchema, createInvite),
    joinHousehold: createCallable(joinHouseholdSchema, joinHousehold),
    removeMember: createCallable(removeMemberSchema, removeMember),
    deleteHousehold: createCallable(deleteHouseholdSchema, deleteHousehold),
  };
}
