import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import {
  EMULATOR_HOST,
  TEST_PROJECT,
} from '../../dev/firebase/emulatorProjects';

type Database = ReturnType<RulesTestContext['firestore']>;

const SERVER_DOCUMENTS = {
  'entitlements/ownerA': { householdId: 'a' },
  'households/a': { ownerUid: 'ownerA' },
  'households/a/members/phone': { role: 'owner' },
  'households/a/members/viewer': { role: 'viewer' },
  'households/a/changes/existing': {
    ciphertext: 'AAAA',
    serverTime: new Date(0),
  },
  'invites/tokenHash': { householdId: 'a' },
  'entitlements/ownerB': { householdId: 'b' },
  'households/b': { ownerUid: 'ownerB' },
  // The same memberId as in household a, so only the household differs.
  'households/b/members/phone': { role: 'owner' },
};

const TOKENS = {
  owner: { uid: 'ownerA', householdId: 'a', memberId: 'phone' },
  viewer: { uid: 'viewer', householdId: 'a', memberId: 'viewer' },
  removedViewer: { uid: 'removed', householdId: 'a', memberId: 'removed' },
  removedOwnerDevice: { uid: 'ownerA', householdId: 'a', memberId: 'tablet' },
  otherOwner: { uid: 'ownerB', householdId: 'b', memberId: 'phone' },
  anonymous: { uid: 'anonymous' },
};

const VALID_CHANGE = { ciphertext: 'AAAA', serverTime: serverTimestamp() };

let environment: RulesTestEnvironment;
const databasesByClient = new Map<string, Database>();

/** Sends the request as each client in `TOKENS` and as a signed-out client. */
async function listAllowedClients(
  sendRequest: (database: Database) => Promise<unknown>,
): Promise<string[]> {
  const allowedClients = [];
  for (const [client, database] of databasesByClient) {
    try {
      await sendRequest(database);
      allowedClients.push(client);
    } catch (error) {
      expect(error).toMatchObject({ code: 'permission-denied' });
    }
  }
  return allowedClients;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // A separate project, because clearFirestore deletes all of its data.
    projectId: 'demo-belegklar-rules',
    firestore: {
      host: EMULATOR_HOST,
      port: TEST_PROJECT.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  for (const [client, { uid, ...claims }] of Object.entries(TOKENS)) {
    databasesByClient.set(
      client,
      environment.authenticatedContext(uid, claims).firestore(),
    );
  }
  databasesByClient.set(
    'signedOut',
    environment.unauthenticatedContext().firestore(),
  );
});

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(SERVER_DOCUMENTS).map(([path, data]) =>
        database.doc(path).set(data),
      ),
    );
  });
});

afterAll(() => environment.cleanup());

describe('reads', () => {
  it.each([
    // Owner devices share one uid, and an entitlement is readable by its uid.
    ['entitlements/ownerA', ['owner', 'removedOwnerDevice']],
    ['households/a', ['owner', 'viewer']],
    ['households/a/members/phone', ['owner', 'viewer']],
    ['households/a/members/removed', ['owner', 'viewer', 'removedViewer']],
    ['households/a/members/tablet', ['owner', 'viewer', 'removedOwnerDevice']],
    ['households/a/changes/existing', ['owner', 'viewer']],
    ['invites/tokenHash', []],
    ['unknown/document', []],
  ])('allows getting %s for %j only', async (path, expectedClients) => {
    const clients = await listAllowedClients(database =>
      database.doc(path).get(),
    );

    expect(clients).toEqual(expectedClients);
  });

  it.each([
    ['entitlements', []],
    ['households', []],
    ['households/a/members', ['owner', 'viewer']],
    ['households/a/changes', ['owner', 'viewer']],
    ['invites', []],
  ])('allows listing %s for %j only', async (path, expectedClients) => {
    const clients = await listAllowedClients(database =>
      database.collection(path).get(),
    );

    expect(clients).toEqual(expectedClients);
  });

  it.each(['members', 'changes'])(
    'denies listing the %s of all households',
    async collectionId => {
      const clients = await listAllowedClients(database =>
        database.collectionGroup(collectionId).get(),
      );

      expect(clients).toEqual([]);
    },
  );
});

describe('writes', () => {
  it.each([
    ['entitlements/viewer', { householdId: 'a' }],
    ['entitlements/ownerA', { householdId: 'b' }],
    ['households/new', { ownerUid: 'ownerA' }],
    ['households/a', { ownerUid: 'viewer' }],
    ['households/a/members/viewer', { role: 'owner' }],
    ['households/a/members/tablet', { role: 'owner' }],
    ['invites/new', { householdId: 'a' }],
    ['invites/tokenHash', { householdId: 'b' }],
    ['households/a/unknown/document', VALID_CHANGE],
  ])('denies setting %s to %j', async (path, data) => {
    const clients = await listAllowedClients(database =>
      database.doc(path).set(data),
    );

    expect(clients).toEqual([]);
  });

  it.each(Object.keys(SERVER_DOCUMENTS))('denies deleting %s', async path => {
    const clients = await listAllowedClients(database =>
      database.doc(path).delete(),
    );

    expect(clients).toEqual([]);
  });
});

describe('writes of a change', () => {
  function listAllowedWriters(
    changeId: string,
    change: object,
  ): Promise<string[]> {
    return listAllowedClients(database =>
      database.doc(`households/a/changes/${changeId}`).set(change),
    );
  }

  it.each(['new', 'existing'])(
    'allows only the owner to set the %s change',
    async changeId => {
      expect(await listAllowedWriters(changeId, VALID_CHANGE)).toEqual([
        'owner',
      ]);
    },
  );

  it('denies an owner without an entitlement', async () => {
    await environment.withSecurityRulesDisabled(context =>
      context.firestore().doc('entitlements/ownerA').delete(),
    );

    expect(await listAllowedWriters('new', VALID_CHANGE)).toEqual([]);
  });

  it.each([
    [0, []],
    [900_000, ['owner']],
    [900_001, []],
  ])(
    'allows a ciphertext of length %d for %j only',
    async (length, expectedClients) => {
      const change = { ...VALID_CHANGE, ciphertext: 'A'.repeat(length) };

      expect(await listAllowedWriters('new', change)).toEqual(expectedClients);
    },
  );

  it.each([
    ['an extra field', { ...VALID_CHANGE, provider: 'Dr. Weber' }],
    ['no ciphertext', { serverTime: serverTimestamp() }],
    ['a list as ciphertext', { ...VALID_CHANGE, ciphertext: ['AAAA'] }],
    ['no serverTime', { ciphertext: 'AAAA' }],
    [
      'a device time as serverTime',
      { ...VALID_CHANGE, serverTime: new Date() },
    ],
  ])('denies a change with %s', async (_description, change) => {
    expect(await listAllowedWriters('new', change)).toEqual([]);
  });

  it.each(['a'.repeat(65), 'has space'])(
    'denies the changeId "%s"',
    async changeId => {
      expect(await listAllowedWriters(changeId, VALID_CHANGE)).toEqual([]);
    },
  );
});
