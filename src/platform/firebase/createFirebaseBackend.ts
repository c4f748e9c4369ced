import {
  signInAnonymously,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { AppError, getErrorCode } from '../../domain/errors';
import type { SyncBackend } from '../../types/sync';
import { convertFirebaseError } from './convertFirebaseError';
import {
  getNewestChangeTime,
  hasMember,
  listChanges,
  listMembers,
  pushChange,
} from './firestoreQueries';
import type { FirebaseServices } from './initializeFirebase';

async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

export function createFirebaseBackend({
  auth,
  firestore,
  functions,
}: FirebaseServices): SyncBackend {
  async function callFunction<Result>(
    name: string,
    input: object,
  ): Promise<Result> {
    const response = await httpsCallable<object, Result>(
      functions,
      name,
    )(input);
    return response.data;
  }

  /**
   * Refreshes an expired ID token. The Functions client would ignore a failed
   * refresh and send its request unauthenticated.
   */
  async function getClaims(): Promise<Record<string, unknown> | null> {
    await auth.authStateReady();
    const idToken = await auth.currentUser?.getIdTokenResult();
    return idToken?.claims ?? null;
  }

  async function hasMembership(): Promise<boolean> {
    const { householdId, memberId } = (await getClaims()) ?? {};
    if (typeof householdId !== 'string' || typeof memberId !== 'string') {
      return false;
    }
    return hasMember(firestore, householdId, memberId);
  }

  /** Keeps an existing sign-in, so a failed request costs no membership. */
  function runSignedIn<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    return runRequest(async () => {
      if ((await getClaims()) === null) {
        await signInAnonymously(auth);
      }
      return sendRequest();
    });
  }

  /** The rules give no reason for a refusal, so the member record is checked. */
  async function runAsMember<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runRequest(sendRequest);
    } catch (error) {
      if (
        getErrorCode(error) === 'sync_refused' &&
        !(await runRequest(hasMembership))
      ) {
        throw new AppError(
          'sync_device_removed',
          'This device has no member record.',
        );
      }
      throw error;
    }
  }

  return {
    createHousehold: request =>
      runSignedIn(() => callFunction('createHousehold', request)),
    joinHousehold: joinToken =>
      runSignedIn(() => callFunction('joinHousehold', { joinToken })),
    createInvite: request =>
      runAsMember(() => callFunction('createInvite', request)),
    async removeMember(memberId) {
      await runAsMember(() => callFunction('removeMember', { memberId }));
    },
    async deleteHousehold() {
      await runAsMember(() => callFunction('deleteHousehold', {}));
    },
    async signIn(customToken) {
      await runRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => runRequest(() => signOut(auth)),
    listMembers: householdId =>
      runAsMember(() => listMembers(firestore, householdId)),
    pushChange: (householdId, change) =>
      runAsMember(() => pushChange(firestore, householdId, change)),
    getNewestChangeTime: householdId =>
      runAsMember(() => getNewestChangeTime(firestore, householdId)),
    listChanges: (householdId, cursor, pageSize) =>
      runAsMember(() => listChanges(firestore, householdId, cursor, pageSize)),
  };
}
