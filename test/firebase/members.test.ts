import {
  addDevice,
  createOwner,
  type Device,
  inviteDevice,
  listMemberIds,
} from './devices';

type RequestCase = [string, (device: Device) => Promise<unknown>];

let owner: Device;

const OWNER_REQUESTS: RequestCase[] = [
  ['createInvite', device => inviteDevice(device)],
  [
    'removeMember',
    async ({ backend }) => {
      const viewer = await addDevice(owner, 'viewer');
      await backend.removeMember(viewer.memberId);
    },
  ],
  ['deleteHousehold', ({ backend }) => backend.deleteHousehold()],
  [
    'pushChange',
    ({ backend, householdId }) =>
      backend.pushChange(householdId, {
        changeId: 'first',
        ciphertext: 'AAAA',
      }),
  ],
];

const MEMBER_REQUESTS: RequestCase[] = [
  ...OWNER_REQUESTS,
  ['listMembers', listMemberIds],
  [
    'getNewestChangeTime',
    ({ backend, householdId }) => backend.getNewestChangeTime(householdId),
  ],
  [
    'listChanges',
    ({ backend, householdId }) => backend.listChanges(householdId, null, 10),
  ],
];

beforeEach(async () => {
  owner = await createOwner();
});

describe('removeMember', () => {
  it.each(['viewer', 'owner'] as const)(
    'lets an owner remove a device with role %s',
    async role => {
      const device = await addDevice(owner, role);

      await owner.backend.removeMember(device.memberId);

      expect(await listMemberIds(owner)).toEqual([owner.memberId]);
    },
  );

  it.each(['viewer', 'owner'] as const)(
    'lets a device with role %s remove itself',
    async role => {
      const device = await addDevice(owner, role);

      await device.backend.removeMember(device.memberId);

      expect(await listMemberIds(owner)).toEqual([owner.memberId]);
    },
  );

  it('resolves when the member is already removed', async () => {
    const viewer = await addDevice(owner, 'viewer');
    await owner.backend.removeMember(viewer.memberId);

    await expect(
      owner.backend.removeMember(viewer.memberId),
    ).resolves.toBeUndefined();
  });

  it('refuses to remove the last owner device', async () => {
    await addDevice(owner, 'viewer');

    await expect(
      owner.backend.removeMember(owner.memberId),
    ).rejects.toMatchObject({ code: 'sync_refused' });
  });
});

describe('a viewer', () => {
  it.each(OWNER_REQUESTS)(
    'gets sync_refused from %s',
    async (_name, sendRequest) => {
      const viewer = await addDevice(owner, 'viewer');

      await expect(sendRequest(viewer)).rejects.toMatchObject({
        code: 'sync_refused',
      });
    },
  );
});

describe.each(['viewer', 'owner'] as const)('a removed %s device', role => {
  it.each(MEMBER_REQUESTS)(
    'gets sync_device_removed from %s',
    async (_name, sendRequest) => {
      const device = await addDevice(owner, role);
      await owner.backend.removeMember(device.memberId);

      await expect(sendRequest(device)).rejects.toMatchObject({
        code: 'sync_device_removed',
      });
    },
  );
});

describe('a signed-out device', () => {
  it.each(MEMBER_REQUESTS)(
    'gets sync_device_removed from %s',
    async (_name, sendRequest) => {
      const device = await addDevice(owner, 'owner');
      await device.backend.signOut();

      await expect(sendRequest(device)).rejects.toMatchObject({
        code: 'sync_device_removed',
      });
    },
  );
});

describe("another household's owner", () => {
  it('gets sync_refused from listChanges', async () => {
    const { backend } = await createOwner();

    await expect(
      backend.listChanges(owner.householdId, null, 10),
    ).rejects.toMatchObject({ code: 'sync_refused' });
  });

  it('cannot remove a member', async () => {
    const viewer = await addDevice(owner, 'viewer');
    const { backend } = await createOwner();

    await backend.removeMember(viewer.memberId);

    expect(await listMemberIds(owner)).toContain(viewer.memberId);
  });
});
