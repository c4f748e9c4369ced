import { updateDeviceState } from '../../db/deviceState';
import type { Database } from '../../db/schema';
import { insertSyncState } from '../../db/syncState';
import { AppError } from '../../domain/errors';
import { parseJoinCode } from '../../domain/sync/joinCode';
import type { PurchaseProof } from '../../types/billing';
import type { Membership } from '../../types/sync';
import { applyTimeout } from '../../utils/timeout';
import { assertFeatureAvailable, assertNotViewer, getAccess } from '../access';
import { runTransaction, type ServiceContext } from '../context';
import { createKeyHex } from '../random';
import { callBackend, REQUEST_TIMEOUT_MS } from './callBackend';
import { enqueueAllRecords } from './enqueueAllRecords';
import { eraseLocalData } from './eraseLocalData';
import { createDeviceNameCipher, deriveJoinSecrets } from './syncCipher';
import { resetSyncState } from './syncState';

export interface SetupRequest {
  /** Without it, a purchase that has a household rejects with `sync_household_exists`. */
  shouldReplaceHousehold: boolean;
}

export interface JoinRequest {
  /** As typed or pasted, or a join link. */
  joinCodeText: string;
  /** Without it, a device that holds data rejects with `sync_device_not_empty`. */
  shouldEraseDevice: boolean;
}

/** Creates a household with this device as its owner. The next sync uploads all records. */
export async function setUpSync(
  context: ServiceContext,
  { shouldReplaceHousehold }: SetupRequest,
): Promise<void> {
  const { platform } = context;
  await assertNotViewer(context.database);
  await assertFeatureAvailable(context.database, 'sync');
  const householdKeyHex = createKeyHex(platform.cryptography);
  const nameCipher = createDeviceNameCipher(
    platform.cryptography,
    householdKeyHex,
  );
  const request = {
    purchaseProof: await requirePurchaseProof(context),
    encryptedDeviceName: await nameCipher.encryptText(
      platform.device.modelName,
    ),
    shouldReplaceHousehold,
  };

  const membership = await callBackend(platform, backend =>
    backend.createHousehold(request),
  );
  await callBackend(platform, backend =>
    backend.signIn(membership.customToken),
  );
  await runTransaction(context, async transaction => {
    await storeMembership(transaction, membership, {
      householdKeyHex,
      hasSharedPremium: false,
    });
    await enqueueAllRecords(context, transaction);
  });
}

/** Joins with the invite's role. The next sync downloads the household's records. */
export async function joinHousehold(
  context: ServiceContext,
  { joinCodeText, shouldEraseDevice }: JoinRequest,
): Promise<void> {
  const { platform } = context;
  const joinCode = parseJoinCode(joinCodeText);
  if (joinCode === undefined) {
    throw new AppError('join_code_invalid', 'joinCodeText is malformed');
  }
  // Checked before the request too, so that a refusal leaves the code unused.
  await assertErasable(context.database, shouldEraseDevice);

  const { joinToken, keyCipher } = await deriveJoinSecrets(
    platform.cryptography,
    joinCode,
  );
  const membership = await callBackend(platform, backend =>
    backend.joinHousehold(joinToken),
  );
  const householdKeyHex = await keyCipher.decryptText(
    membership.wrappedHouseholdKey,
  );
  await callBackend(platform, backend =>
    backend.signIn(membership.customToken),
  );
  await eraseLocalData(context, async transaction => {
    await assertErasable(transaction, shouldEraseDevice);
    await storeMembership(transaction, membership, {
      householdKeyHex,
      hasSharedPremium: membership.role === 'owner',
    });
  });
}

async function requirePurchaseProof({
  platform,
}: ServiceContext): Promise<PurchaseProof> {
  const proof = await applyTimeout(
    platform.billing.getPurchaseProof(),
    REQUEST_TIMEOUT_MS,
  ).catch((error: unknown) => {
    throw new AppError(
      'store_unreachable',
      `getPurchaseProof failed: ${String(error)}`,
    );
  });
  if (!proof) {
    throw new AppError(
      'purchase_proof_invalid',
      'getPurchaseProof resolved null',
    );
  }
  return proof;
}

async function assertErasable(
  database: Database,
  shouldEraseDevice: boolean,
): Promise<void> {
  const { profileCount, billCount } = await getAccess({ database });
  if (profileCount + billCount > 0 && !shouldEraseDevice) {
    throw new AppError(
      'sync_device_not_empty',
      'The device holds records and shouldEraseDevice is false',
    );
  }
}

async function storeMembership(
  transaction: Database,
  { householdId, memberId, role }: Membership,
  {
    householdKeyHex,
    hasSharedPremium,
  }: { householdKeyHex: string; hasSharedPremium: boolean },
): Promise<void> {
  await resetSyncState(transaction);
  await insertSyncState(transaction, {
    householdId,
    memberId,
    householdKeyHex,
    hasSharedPremium: Number(hasSharedPremium),
  });
  await updateDeviceState(transaction, { syncRole: role });
}
