import {
  addDevice,
  buildInviteRequest,
  connectNewBackend,
  createOwner,
  createRandomBase64,
  type Device,
  inviteDevice,
  joinWithNewDevice,
  listMemberIds,
} from './devices';
import { listHouseholdDocuments, setTimestamps } from './serverData';

const MILLISECONDS_PER_HOUR = 3_600_000;

let owner: Device;

beforeEach(async () => {
  owner = await createOwner();
});

describe('createInvite', () => {
  it('creates an invite that expires in 24 hours', async () => {
    const { expiresAt } =
      await owner.backend.createInvite(buildInviteRequest());

    expect((expiresAt - Date.now()) / MILLISECONDS_PER_HOUR).toBeCloseTo(24, 1);
  });

  it('stores the invite without its join token', async () => {
    const joinToken = await inviteDevice(owner);

    const serverData = JSON.stringify(
      await listHouseholdDocuments(owner.householdId),
    );

    expect(serverData).toContain('/invites/');
    expect(serverData).not.toContain(joinToken);
  });

  it("does not overwrite another household's invite", async () => {
    const joinToken = await inviteDevice(await createOwner());

    await expect(
      owner.backend.createInvite(buildInviteRequest({ joinToken })),
    ).rejects.toMatchObject({
      code: 'join_code_used',
    });
  });
});

describe('joinHousehold', () => {
  it.each(['viewer', 'owner'] as const)(
    'resolves the household and wrapped key of an invite for role %s',
    async role => {
      const request = buildInviteRequest({ role, wrappedHouseholdKey: 'AAAA' });
      await owner.backend.createInvite(request);

      const device = await joinWithNewDevice(request.joinToken);

      expect(device).toMatchObject({
        householdId: owner.householdId,
        role,
        wrappedHouseholdKey: 'AAAA',
      });
    },
  );

  it("appends a member with the invite's device name", async () => {
    const request = buildInviteRequest({ encryptedDeviceName: 'AAAA' });
    await owner.backend.createInvite(request);

    const viewer = await joinWithNewDevice(request.joinToken);

    expect(await viewer.backend.listMembers(viewer.householdId)).toMatchObject([
      { memberId: owner.memberId },
      { memberId: viewer.memberId, encryptedDeviceName: 'AAAA' },
    ]);
  });

  it('rejects an unknown token', async () => {
    await expect(joinWithNewDevice(createRandomBase64())).rejects.toMatchObject(
      { code: 'join_code_invalid' },
    );
  });

  it('rejects an expired token', async () => {
    const joinToken = await inviteDevice(owner);
    await setTimestamps(
      owner.householdId,
      'expiresAt',
      new Date().toISOString(),
    );

    await expect(joinWithNewDevice(joinToken)).rejects.toMatchObject({
      code: 'join_code_expired',
    });
  });

  it('rejects a token that another device has used', async () => {
    const joinToken = await inviteDevice(owner);
    await joinWithNewDevice(joinToken);

    await expect(joinWithNewDevice(joinToken)).rejects.toMatchObject({
      code: 'join_code_used',
    });
  });

  it('admits one of two devices that send a token concurrently', async () => {
    const joinToken = await inviteDevice(owner);

    const results = await Promise.allSettled([
      joinWithNewDevice(joinToken),
      joinWithNewDevice(joinToken),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  it('resolves the same member when the device retries', async () => {
    const joinToken = await inviteDevice(owner);
    const backend = connectNewBackend();
    const { memberId } = await backend.joinHousehold(joinToken);

    await expect(backend.joinHousehold(joinToken)).resolves.toMatchObject({
      memberId,
    });
  });

  it('resolves the same member when the device retries after its sign-in', async () => {
    const joinToken = await inviteDevice(owner);
    const { backend, memberId } = await joinWithNewDevice(joinToken);

    await expect(backend.joinHousehold(joinToken)).resolves.toMatchObject({
      memberId,
    });
  });

  it('rejects a retry after the invite has expired', async () => {
    const joinToken = await inviteDevice(owner);
    const backend = connectNewBackend();
    await backend.joinHousehold(joinToken);
    await setTimestamps(
      owner.householdId,
      'expiresAt',
      new Date().toISOString(),
    );

    await expect(backend.joinHousehold(joinToken)).rejects.toMatchObject({
      code: 'join_code_expired',
    });
  });

  it('rejects the retry of a removed device', async () => {
    const joinToken = await inviteDevice(owner);
    const backend = connectNewBackend();
    const { memberId } = await backend.joinHousehold(joinToken);
    await owner.backend.removeMember(memberId);

    await expect(backend.joinHousehold(joinToken)).rejects.toMatchObject({
      code: 'join_code_used',
    });
  });

  it('rejects the invite of a removed owner device', async () => {
    const secondOwner = await addDevice(owner, 'owner');
    const joinToken = await inviteDevice(secondOwner, 'owner');
    await owner.backend.removeMember(secondOwner.memberId);

    await expect(joinWithNewDevice(joinToken)).rejects.toMatchObject({
      code: 'join_code_invalid',
    });
  });

  it('admits a removed device with a new invite', async () => {
    const viewer = await addDevice(owner, 'viewer');
    await owner.backend.removeMember(viewer.memberId);

    const membership = await viewer.backend.joinHousehold(
      await inviteDevice(owner),
    );
    await viewer.backend.signIn(membership.customToken);

    expect(await listMemberIds(viewer)).toContain(membership.memberId);
  });

  it("keeps the device's membership after a rejected token", async () => {
    await expect(
      owner.backend.joinHousehold(createRandomBase64()),
    ).rejects.toThrow();

    expect(await listMemberIds(owner)).toEqual([owner.memberId]);
  });
});
