import { selectRecord } from '../../../src/db/records';
import { formatJoinCode } from '../../../src/domain/sync/joinCode';
import { deriveJoinSecrets } from '../../../src/services/sync/syncCipher';
import { openSyncSession } from '../../../src/services/sync/syncSession';
import { addDraftDocument } from '../../documents';
import { addBill, addNotice, addProfile } from '../../household';
import {
  createJoinCode,
  joinWithCode,
  openOwner,
  openSyncDevice,
  syncDevices,
} from '../../syncDevices';
import { listHouseholdDocuments } from '../serverData';
import { EMULATOR_SERVER } from './emulatorServer';
import { warmUpFunctions } from './warmUpFunctions';

beforeAll(() => warmUpFunctions());

/** Appends each string's base64 decoding, so that encoding alone hides nothing. */
function expandBase64(json: string): Buffer {
  const decodedStrings = json
    .split('"')
    .map(text => Buffer.from(text, 'base64'));
  return Buffer.concat([Buffer.from(json), ...decodedStrings]);
}

it('stores no name, amount, provider, key or join code on the server', async () => {
  const owner = await openOwner(EMULATOR_SERVER);
  const { context } = owner;
  await addProfile(context, {
    name: 'Wilhelmine',
    insurerName: 'Continentale',
  });
  const { id: documentId } = await addDraftDocument(context);
  const billId = await addBill(context, {
    provider: 'Onkologie Nord',
    amountCents: 987_654_321,
    documentIds: [documentId],
  });
  await addNotice(context, {
    items: [{ billId, reason: 'Nicht beihilfefähig' }],
  });
  const joinCode = await createJoinCode(owner);
  const viewer = await openSyncDevice(EMULATOR_SERVER);
  await joinWithCode(viewer, joinCode);
  await syncDevices(owner, viewer);
  const { householdId, householdKeyHex } = (await openSyncSession(context))
    .syncState;
  const { keyHex, fileName } = await selectRecord(
    context.database,
    'documents',
    documentId,
  );
  const { joinToken } = await deriveJoinSecrets(
    owner.platform.cryptography,
    joinCode,
  );

  const serverDocuments = await listHouseholdDocuments(householdId);

  const content = [
    'Wilhelmine',
    'Continentale',
    'Onkologie Nord',
    '987654321',
    'Nicht beihilfefähig',
    fileName,
  ];
  const metadata = [
    'Kitchen tablet',
    'Test phone',
    'noticeItems',
    'updatedAt',
    billId,
    context.deviceId,
  ];
  const keys = [householdKeyHex, keyHex].flatMap(hex => [
    hex,
    Buffer.from(hex, 'hex'),
  ]);
  const secrets = [
    ...content,
    ...metadata,
    ...keys,
    joinCode,
    formatJoinCode(joinCode),
    joinToken,
  ];
  const serverBytes = expandBase64(JSON.stringify(serverDocuments));
  // One entitlement, household and invite, two members and five changes.
  expect(serverDocuments).toHaveLength(10);
  expect(secrets.filter(secret => serverBytes.includes(secret))).toEqual([]);
});
