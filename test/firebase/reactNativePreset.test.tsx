import { addDevice, createOwner, listMemberIds } from './devices';

it('connects two devices under the React Native preset', async () => {
  const owner = await createOwner();

  const viewer = await addDevice(owner, 'viewer');

  expect(await listMemberIds(viewer)).toEqual([
    owner.memberId,
    viewer.memberId,
  ]);
});
