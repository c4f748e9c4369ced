import {
  addDevice,
  buildHouseholdRequest,
  createOwner,
  inviteDevice,
  listMemberIds,
} from './devices';
import { listHouseholdDocuments } from './serverData';

const CHANGE = { changeId: 'first', ciphertext: 'AAAA' };

describe('createHousehold', () => {
  it('makes the calling device the only member, as owner', async () => {
    const request = buildHouseholdRequest({ encryptedDeviceName: 'AAAA' });

    const owner = await createOwner(request);

    expect(await owner.backend.listMembers(owner.householdId)).toMatchObject([
      { memberId: owner.memberId, role: 'owner', encryptedDeviceName: 'AAAA' },
    ]);
  });

  it('rejects a proof that the verifier does not accept', async () => {
    const request = buildHouseholdRequest({
      purchaseProof: { store: 'app_store', signedTransaction: 'unsigned' },
    });

    await expect(createOwner(request)).rejects.toMatchObject({
      code: 'purchase_proof_invalid',
    });
  });

  it('rejects a second household for one purchase', async () => {
    const request = buildHouseholdRequest();
    await createOwner(request);

    await expect(createOwner(request)).rejects.toMatchObject({
      code: 'sync_household_exists',
    });
  });

  it('creates one household when two devices send one purchase concurrently', async () => {
    const request = buildHouseholdRequest();

    const results = await Promise.allSettled([
      createOwner(request),
      createOwner(request),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });
});

describe('createHousehold with shouldReplaceHousehold', () => {
  it('lets the new device write', async () => {
    const request = buildHouseholdRequest({ shouldReplaceHousehold: true });
    await createOwner(request);

    const newOwner = await createOwner(request);

    await expect(
      newOwner.backend.pushChange(newOwner.householdId, CHANGE),
    ).resolves.toBeUndefined();
  });

  it("removes the old household's devices", async () => {
    const request = buildHouseholdRequest({ shouldReplaceHousehold: true });
    const oldOwner = await createOwner(request);

    await createOwner(request);

    await expect(listMemberIds(oldOwner)).rejects.toMatchObject({
      code: 'sync_device_removed',
    });
  });

  it('denies the old owner device access to the new household', async () => {
    const request = buildHouseholdRequest({ shouldReplaceHousehold: true });
    const oldOwner = await createOwner(request);

    const newOwner = await createOwner(request);

    await expect(
      oldOwner.backend.pushChange(newOwner.householdId, CHANGE),
    ).rejects.toMatchObject({
      code: 'sync_device_removed',
    });
  });

  it("deletes the old household's documents", async () => {
    const request = buildHouseholdRequest({ shouldReplaceHousehold: true });
    const oldOwner = await createOwner(request);
    await oldOwner.backend.pushChange(oldOwner.householdId, CHANGE);
    await inviteDevice(oldOwner);

    await createOwner(request);

    expect(await listHouseholdDocuments(oldOwner.householdId)).toEqual([]);
  });
});

describe('deleteHousehold', () => {
  it("deletes the household's documents", async () => {
    const owner = await createOwner();
    await owner.backend.pushChange(owner.householdId, CHANGE);
    await addDevice(owner, 'viewer');

    await owner.backend.deleteHousehold();

    expect(await listHouseholdDocuments(owner.householdId)).toEqual([]);
  });

  it('keeps other households', async () => {
    const owner = await createOwner();
    const otherOwner = await createOwner();

    await owner.backend.deleteHousehold();

    expect(await listMemberIds(otherOwner)).toEqual([otherOwner.memberId]);
  });

  it('reports the removal to a viewer', async () => {
    const owner = await createOwner();
    const viewer = await addDevice(owner, 'viewer');

    await owner.backend.deleteHousehold();

    await expect(listMemberIds(viewer)).rejects.toMatchObject({
      code: 'sync_device_removed',
    });
  });

  it('lets the same device set up again with the same purchase', async () => {
    const request = buildHouseholdRequest();
    const owner = await createOwner(request);

    await owner.backend.deleteHousehold();

    await expect(owner.backend.createHousehold(request)).resolves.toMatchObject(
      { role: 'owner' },
    );
  });
});
