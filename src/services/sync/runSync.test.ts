import { readHousehold } from '../../../test/backups';
import { buildProfileInput } from '../../../test/builders';
import { addDraftDocument } from '../../../test/documents';
import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../../test/household';
import {
  editBill,
  openMember,
  openOwner,
  readBill,
  shareCloudDirectory,
  syncDevices,
  type SyncTestDevice,
} from '../../../test/syncDevices';
import { getBillDetail, listBillIds } from '../billQueries';
import { deleteBill } from '../bills';
import { deleteNotice } from '../notices';
import { updateProfile } from '../profiles';
import { saveYearPlan } from '../refundPlans';
import { setAcceptedDate, setObjectedDate } from '../submissions';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

let owner: SyncTestDevice;
let viewer: SyncTestDevice;
let billId: string;

beforeEach(async () => {
  owner = await openOwner();
  viewer = await openMember(owner, 'viewer');
  billId = await addBill(owner.context);
  await syncDevices(owner, viewer);
});

it('delivers every field of every record type', async () => {
  await shareCloudDirectory(owner, viewer);
  await addRecordsWithAllFields(owner);

  await syncDevices(owner, viewer);

  const expectedHousehold = await readHousehold(owner.context);
  expect(Object.values(expectedHousehold)).not.toContainEqual([]);
  expect(await readHousehold(viewer.context)).toEqual(expectedHousehold);
});

it('propagates the deletion of a bill', async () => {
  await deleteBill(owner.context, billId);

  await syncDevices(owner, viewer);

  expect(await listBillIds(viewer.context, {})).toEqual([]);
});

it('recalculates a status when the deletion of a notice arrives', async () => {
  await submitBill(owner.context, billId);
  const noticeId = await addNotice(owner.context, { items: [{ billId }] });
  await syncDevices(owner, viewer);
  await deleteNotice(owner.context, noticeId);

  await syncDevices(owner, viewer);

  const { claims } = await getBillDetail(viewer.context, billId);
  expect(claims.benefits.status).toBe('submitted');
});

it("refuses a viewer's edit", async () => {
  await expect(deleteBill(viewer.context, billId)).rejects.toMatchObject({
    code: 'read_only',
  });
});

describe('with a second owner device', () => {
  let tablet: SyncTestDevice;

  beforeEach(async () => {
    tablet = await openMember(owner, 'owner');
    await syncDevices(tablet);
  });

  it('delivers an offline edit to a viewer that synced in between', async () => {
    await editBill(tablet, billId, { note: 'offline' });
    owner.controls.updateState({ clockOffsetMs: 60 * MINUTE_MS });
    await addBill(owner.context);
    await syncDevices(owner, viewer);

    await syncDevices(tablet, viewer);

    expect(await readBill(viewer, billId)).toMatchObject({ note: 'offline' });
  });

  it('keeps the later edit although it was uploaded first', async () => {
    await editBill(owner, billId, { note: 'earlier' });
    tablet.controls.updateState({ clockOffsetMs: MINUTE_MS });
    await editBill(tablet, billId, { note: 'later' });

    await syncDevices(tablet, owner, viewer);

    expect(await readBill(viewer, billId)).toMatchObject({ note: 'later' });
  });

  it('lets an edit win after a clock that was a year ahead is corrected', async () => {
    tablet.controls.updateState({ clockOffsetMs: YEAR_MS });
    await editBill(tablet, billId, { note: 'wrong clock' });
    await syncDevices(tablet, owner);
    tablet.controls.updateState({ clockOffsetMs: 0 });
    await editBill(tablet, billId, { note: 'corrected clock' });

    await syncDevices(tablet, owner);

    expect(await readBill(owner, billId)).toMatchObject({
      note: 'corrected clock',
    });
  });

  it('does not upload the records that it pulled', async () => {
    await addNotice(owner.context, { items: [{ billId }] });
    const pushChange = jest.spyOn(tablet.backend, 'pushChange');

    await syncDevices(owner, tablet);

    expect(pushChange).not.toHaveBeenCalled();
  });
});

async function addRecordsWithAllFields({
  context,
}: SyncTestDevice): Promise<void> {
  const profile = {
    name: 'Şule',
    relation: 'spouse',
    insurerName: 'Debeka',
    officeName: 'LBV',
    filingDeadlineMonths: 24,
  } as const;
  const profileId = await addProfile(context, { ...profile, benefitRate: 50 });
  await updateProfile(context, {
    profileId,
    input: buildProfileInput(profile),
    ratesStart: { date: '2026-07-01' },
  });

  const careBillId = await addBill(context, {
    profileId,
    category: 'care',
    careHealthCents: 6_000,
    careCareCents: 4_000,
    holdForRefund: true,
    reminderDays: 45,
    note: 'Zeile 1\nZeile 2 🦷',
    treatmentDate: '2026-06-20',
    eligibleCents: 9_000,
    rateOverride: { benefitRate: 80, insurerRate: 20 },
    invoiceNumber: 'R-17',
    dueDate: '2026-10-31',
    paidDate: '2026-10-20',
    iban: 'DE02120300000000202051',
    transferCents: 8_000,
    documentIds: [(await addDraftDocument(context)).id],
  });
  await submitBill(context, careBillId);

  const items = [
    {
      billId: careBillId,
      carePart: 'care',
      reimbursedCents: 1_000,
      reason: 'Gekürzt',
    } as const,
  ];
  await addNotice(context, {
    profileId,
    items,
    note: 'Korrektur',
    withholdings: [{ year: 2026, amountCents: 500 }],
    replacesNoticeId: await addNotice(context, { items }),
  });
  await addNotice(context, { payer: 'insurer', items });
  await setObjectedDate(context, {
    billId: careBillId,
    payer: 'benefits',
    date: '2026-11-20',
  });
  await setAcceptedDate(context, {
    billId: careBillId,
    payer: 'insurer',
    date: '2026-11-21',
  });

  await saveYearPlan(context, {
    year: 2026,
    profileId,
    deductibleCents: 15_000,
    insurerDeductibleCents: 30_000,
    expectedRefundCents: 40_000,
    refundDecision: 'wait',
  });
}
