import { buildProfileInput } from '../../test/builders';
import {
  addBill,
  addProfile,
  changeBenefitRate,
  getClaim,
  submitBill,
} from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import { deleteBill } from './bills';
import type { ServiceContext } from './context';
import {
  countAffectedBills,
  deleteProfile,
  listProfiles,
  listProfileSummaries,
  updateProfile,
} from './profiles';

let context: ServiceContext;
let profileId: string;

beforeEach(async () => {
  ({ context } = await openTestDevice());
  profileId = await addProfile(context, { benefitRate: 50 });
});

describe('a change from 50 % to 70 % on 1 July', () => {
  const ratesStart = { date: '2026-07-01' };

  it.each([
    [{ billDate: '2026-06-30' }, 5_000],
    [{ billDate: '2026-07-01' }, 7_000],
    [{ billDate: '2026-07-10', treatmentDate: '2026-06-20' }, 5_000],
    [
      {
        billDate: '2026-07-10',
        rateOverride: { benefitRate: 100, insurerRate: 0 },
      },
      10_000,
    ],
  ])(
    'leaves an existing bill with %j expecting %i cents',
    async (fields, expectedCents) => {
      const billId = await addBill(context, fields);

      await changeBenefitRate(context, profileId, 70, ratesStart);

      expect(await getClaim(context, billId)).toMatchObject({ expectedCents });
    },
  );

  it("counts only the person's bills from that date as affected", async () => {
    await addBill(context, { billDate: '2026-06-30' });
    await addBill(context, { billDate: '2026-07-01' });
    await addBill(context, {
      billDate: '2026-07-01',
      profileId: await addProfile(context, { benefitRate: 80 }),
    });

    const billCount = await countAffectedBills(context, {
      profileId,
      ratesStart,
      rates: { benefitRate: 70, insurerRate: 30 },
    });

    expect(billCount).toBe(1);
  });

  it('survives a later edit of the name', async () => {
    await changeBenefitRate(context, profileId, 70, ratesStart);

    await updateProfile(context, {
      profileId,
      input: buildProfileInput({ name: 'Anne', benefitRate: 70 }),
      ratesStart: 'always',
    });

    expect(await listProfiles(context)).toMatchObject([
      {
        name: 'Anne',
        earlierRates: [{ benefitRate: 50, validUntil: '2026-06-30' }],
      },
    ]);
  });
});

it("applies a change of the insurer's rate alone", async () => {
  const billId = await addBill(context);

  await updateProfile(context, {
    profileId,
    input: buildProfileInput({ benefitRate: 50, insurerRate: 40 }),
    ratesStart: 'always',
  });

  expect(await getClaim(context, billId, 'insurer')).toMatchObject({
    expectedCents: 4_000,
  });
});

it('does not count a bill that already has the new rates as affected', async () => {
  await addBill(context, { billDate: '2026-06-30' });
  await changeBenefitRate(context, profileId, 70, { date: '2026-07-01' });

  const billCount = await countAffectedBills(context, {
    profileId,
    ratesStart: 'always',
    rates: { benefitRate: 50, insurerRate: 50 },
  });

  expect(billCount).toBe(0);
});

describe('deleteProfile', () => {
  it('is refused while the profile has a bill', async () => {
    await addBill(context, { profileId });

    await expect(deleteProfile(context, profileId)).rejects.toMatchObject({
      code: 'profile_has_bills',
    });
  });

  it('ignores deleted bills', async () => {
    await deleteBill(context, await addBill(context, { profileId }));

    await deleteProfile(context, profileId);

    expect(await listProfiles(context)).toEqual([]);
  });

  it('has no effect once a bill for the profile arrives', async () => {
    await deleteProfile(context, profileId);

    await addBill(context, { profileId });

    expect(await listProfiles(context)).toMatchObject([{ id: profileId }]);
  });
});

it("summarizes each person's bills with both payers", async () => {
  await addProfile(context, { name: 'Ben' });
  const billId = await addBill(context, { profileId });
  await submitBill(context, billId, 'benefits');
  await submitBill(context, billId, 'insurer');

  expect(await listProfileSummaries(context)).toMatchObject([
    { name: 'Anna', billCount: 1, outstandingCents: 10_000 },
    { name: 'Ben', billCount: 0, outstandingCents: 0 },
  ]);
});
