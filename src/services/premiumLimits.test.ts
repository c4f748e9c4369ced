import { buildBillInput } from '../../test/builders';
import { addBill, addProfile } from '../../test/household';
import { addBills, revokePremium } from '../../test/premium';
import { openTestDevice } from '../../test/testDevice';
import { getAccess } from './access';
import { getBillDetail, listBillIds } from './billQueries';
import { deleteBill, saveBill } from './bills';
import { deleteProfile, listProfiles } from './profiles';

describe('the free tier', () => {
  it('rejects the eleventh bill', async () => {
    const { context } = await openTestDevice();
    await addBills(context, 10);

    await expect(addBill(context)).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('does not exceed the bill limit with concurrent saves', async () => {
    const { context } = await openTestDevice();
    await addBills(context, 9);

    await Promise.allSettled([addBill(context), addBill(context)]);

    expect(await getAccess(context)).toMatchObject({ billCount: 10 });
  });

  it('does not count a deleted bill', async () => {
    const { context } = await openTestDevice();
    await deleteBill(context, await addBill(context));

    await addBills(context, 10);

    expect(await getAccess(context)).toMatchObject({ billCount: 10 });
  });

  it('rejects the third profile', async () => {
    const { context } = await openTestDevice();
    await addProfile(context, { name: 'Anna' });
    await addProfile(context, { name: 'Jonas' });

    await expect(addProfile(context, { name: 'Mia' })).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('does not count a deleted profile', async () => {
    const { context } = await openTestDevice();
    await addProfile(context, { name: 'Anna' });
    await deleteProfile(context, await addProfile(context, { name: 'Jonas' }));

    await addProfile(context, { name: 'Mia' });

    expect(await getAccess(context)).toMatchObject({ profileCount: 2 });
  });
});

describe('data above the limits after Premium is revoked', () => {
  async function openDeviceAboveLimits() {
    const device = await openTestDevice({ isPremium: true });
    const { context } = device;
    const profileId = await addProfile(context, { name: 'Anna' });
    await addProfile(context, { name: 'Jonas' });
    await addProfile(context, { name: 'Mia' });
    await addBills(context, 11);
    const billId = await addBill(context, { profileId });
    await revokePremium(device);
    return { context, profileId, billId };
  }

  it('stays visible', async () => {
    const { context } = await openDeviceAboveLimits();

    expect(await listBillIds(context, {})).toHaveLength(12);
    expect(await listProfiles(context)).toHaveLength(3);
  });

  it('stays editable', async () => {
    const { context, profileId, billId } = await openDeviceAboveLimits();
    const input = buildBillInput({ profileId, amountCents: 4_200 });

    await saveBill(context, { billId, input, documentIds: [] });

    expect(await getBillDetail(context, billId)).toMatchObject({
      amountCents: 4_200,
    });
  });
});
