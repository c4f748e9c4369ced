import type { CalendarDate } from '../src/domain/calendarDate';
import type { Claim } from '../src/domain/claim';
import { sumCents } from '../src/domain/money';
import type { Payer } from '../src/domain/payer';
import type { RatesStart } from '../src/domain/rates';
import type { BillInput } from '../src/domain/records/bill';
import type {
  NoticeInput,
  NoticeItemInput,
} from '../src/domain/records/notice';
import type { ProfileInput } from '../src/domain/records/profile';
import { getBillDetail } from '../src/services/billQueries';
import { saveBill } from '../src/services/bills';
import type { ServiceContext } from '../src/services/context';
import { getNoticeDetail } from '../src/services/noticeQueries';
import { saveNotice } from '../src/services/notices';
import {
  createProfile,
  listProfiles,
  updateProfile,
} from '../src/services/profiles';
import { markSubmitted } from '../src/services/submissions';
import { getIds } from '../src/utils/collections';
import { buildBillInput, buildProfileInput } from './builders';

// These functions call the app's services. Each `add…` resolves the new record's id.

interface NoticeOverrides extends Partial<Omit<NoticeInput, 'items'>> {
  items?: Partial<NoticeItemInput>[];
  documentIds?: string[];
}

export function addProfile(
  context: ServiceContext,
  overrides: Partial<ProfileInput> = {},
): Promise<string> {
  return createProfile(context, buildProfileInput(overrides));
}

/** Without a `profileId`, uses the first profile, and creates it if necessary. */
export async function addBill(
  context: ServiceContext,
  {
    documentIds = [],
    ...overrides
  }: Partial<BillInput> & { documentIds?: string[] } = {},
): Promise<string> {
  const profileId =
    overrides.profileId ??
    (await listProfiles(context))[0]?.id ??
    (await addProfile(context));
  return saveBill(context, {
    billId: null,
    input: buildBillInput({ ...overrides, profileId }),
    documentIds,
  });
}

export function submitBill(
  context: ServiceContext,
  billId: string,
  payer: Payer = 'benefits',
  date: CalendarDate = '2026-11-02',
): Promise<void> {
  return markSubmitted(context, {
    billIds: [billId],
    payers: [payer],
    date,
    includesHeldBills: true,
  });
}

/** A benefits notice of 12 November 2026. An item claims 100 € and reimburses 70 €. */
export function addNotice(
  context: ServiceContext,
  { items = [], documentIds = [], ...overrides }: NoticeOverrides = {},
): Promise<string> {
  const itemInputs = items.map(item => ({
    id: null,
    billId: null,
    carePart: null,
    claimedCents: 10_000,
    reimbursedCents: 7_000,
    reason: '',
    ...item,
  }));
  const input: NoticeInput = {
    payer: 'benefits',
    profileId: null,
    noticeDate: '2026-11-12',
    totalPaidCents: sumCents(itemInputs, item => item.reimbursedCents),
    withholdings: [],
    note: '',
    replacesNoticeId: null,
    items: itemInputs,
    ...overrides,
  };
  return saveNotice(context, { noticeId: null, input, documentIds });
}

export async function editBill(
  context: ServiceContext,
  billId: string,
  changes: Partial<BillInput>,
): Promise<void> {
  const bill = await getBillDetail(context, billId);
  await saveBill(context, {
    billId,
    input: { ...bill, ...changes },
    documentIds: getIds(bill.documents),
  });
}

/** `itemChanges` applies to every item of the notice. */
export async function editNotice(
  context: ServiceContext,
  noticeId: string,
  {
    itemChanges,
    ...changes
  }: Partial<NoticeInput> & { itemChanges?: Partial<NoticeItemInput> },
): Promise<void> {
  const notice = await getNoticeDetail(context, noticeId);
  const items = notice.items.map(item => ({ ...item, ...itemChanges }));
  await saveNotice(context, {
    noticeId,
    input: { ...notice, items, ...changes },
    documentIds: getIds(notice.documents),
  });
}

/** The insurer's rate becomes the remainder to 100 %. */
export function changeBenefitRate(
  context: ServiceContext,
  profileId: string,
  benefitRate: number,
  ratesStart: RatesStart,
): Promise<void> {
  return updateProfile(context, {
    profileId,
    input: buildProfileInput({ benefitRate }),
    ratesStart,
  });
}

export async function getClaim(
  context: ServiceContext,
  billId: string,
  payer: Payer = 'benefits',
): Promise<Claim> {
  return (await getBillDetail(context, billId)).claims[payer];
}
