import {
  openMember,
  openOwner,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { updateDeviceState } from '../../db/deviceState';
import { getAccess } from '../access';
import { removeDevice } from './devices';
import { leaveHousehold } from './endSync';
import { openSyncSession } from './syncSession';

let owner: SyncTestDevice;

beforeEach(async () => {
  owner = await openOwner();
});

async function isPremium({ context }: SyncTestDevice): Promise<boolean> {
  return (await getAccess(context)).isPremium;
}

describe('an invited owner device without a purchase', () => {
  let tablet: SyncTestDevice;

  beforeEach(async () => {
    tablet = await openMember(owner, 'owner');
  });

  it('has Premium', async () => {
    expect(await isPremium(tablet)).toBe(true);
  });

  it('keeps Premium while offline', async () => {
    tablet.controls.updateState({ connectivity: 'offline' });

    await syncDevices(tablet);

    expect(await isPremium(tablet)).toBe(true);
  });

  it('loses Premium when it leaves', async () => {
    await leaveHousehold(tablet.context);

    expect(await isPremium(tablet)).toBe(false);
  });

  it('loses Premium at the first sync after its removal', async () => {
    const { syncState } = await openSyncSession(tablet.context);
    await removeDevice(owner.context, syncState.memberId);

    await syncDevices(tablet);

    expect(await isPremium(tablet)).toBe(false);
  });
});

it('does not share Premium with a viewer', async () => {
  expect(await isPremium(await openMember(owner, 'viewer'))).toBe(false);
});

it('ends Premium on the purchasing device after a refund', async () => {
  await updateDeviceState(owner.context.database, { isPremium: false });

  expect(await isPremium(owner)).toBe(false);
});
