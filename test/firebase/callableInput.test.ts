import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import {
  buildHouseholdRequest,
  buildInviteRequest,
  connectNewServices,
  createOwner,
} from './devices';

it.each([
  'createHousehold',
  'createInvite',
  'joinHousehold',
  'removeMember',
  'deleteHousehold',
])('%s rejects a signed-out caller', async functionName => {
  const callFunction = httpsCallable(
    connectNewServices().functions,
    functionName,
  );

  await expect(callFunction({})).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each([
  ['createHousehold', 'no input', null],
  [
    'createHousehold',
    'an unknown store',
    { ...buildHouseholdRequest(), purchaseProof: { store: 'other' } },
  ],
  [
    'createHousehold',
    'an ownerUid',
    { ...buildHouseholdRequest(), ownerUid: 'caller' },
  ],
  [
    'createHousehold',
    'a plaintext device name',
    buildHouseholdRequest({ encryptedDeviceName: 'Annas iPhone' }),
  ],
  [
    'createInvite',
    'an unknown role',
    { ...buildInviteRequest(), role: 'admin' },
  ],
  [
    'createInvite',
    'a short joinToken',
    buildInviteRequest({ joinToken: 'AAAA' }),
  ],
  [
    'createInvite',
    'an oversized key',
    buildInviteRequest({ wrappedHouseholdKey: 'A'.repeat(1028) }),
  ],
  ['joinHousehold', 'a numeric joinToken', { joinToken: 1 }],
  ['removeMember', 'a path as memberId', { memberId: 'a/changes/b' }],
  ['deleteHousehold', 'a householdId', { householdId: 'other' }],
])('%s rejects %s', async (functionName, _description, input) => {
  const { customToken } = await createOwner();
  const { auth, functions } = connectNewServices();
  await signInWithCustomToken(auth, customToken);
  const callFunction = httpsCallable(functions, functionName);

  await expect(callFunction(input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
