import {
  calculateClaim,
  type BillWithItems,
  type EffectiveItem,
} from '../src/domain/claim';
import type { MatchedItem } from '../src/domain/noticeItems';
import { mapPayers } from '../src/domain/payer';
import {
  BILL_DEFAULTS,
  type Bill,
  type BillInput,
  type Submission,
} from '../src/domain/records/bill';
import type { ProfileInput } from '../src/domain/records/profile';

interface BillOverrides extends Partial<Omit<Bill, 'submissions'>> {
  benefits?: Partial<Submission>;
  insurer?: Partial<Submission>;
  items?: Partial<EffectiveItem>[];
  filingDeadlineMonths?: number;
}

/** Anna, the policyholder, at 70 % and 30 %. */
export function buildProfileInput(
  overrides: Partial<ProfileInput> = {},
): ProfileInput {
  const benefitRate = overrides.benefitRate ?? 70;
  return {
    name: 'Anna',
    relation: 'self',
    benefitRate,
    insurerRate: 100 - benefitRate,
    insurerName: '',
    officeName: '',
    filingDeadlineMonths: null,
    ...overrides,
  };
}

/** 100 € from "Praxis Nord", dated 1 October 2026. */
export function buildBillInput(overrides: Partial<BillInput> = {}): BillInput {
  return {
    ...BILL_DEFAULTS,
    profileId: 'profile-1',
    provider: 'Praxis Nord',
    billDate: '2026-10-01',
    amountCents: 10_000,
    ...overrides,
  };
}

/** That bill at 70 % and 30 %, with its claims calculated from `items`. Not stored. */
export function buildBill({
  benefits,
  insurer,
  items = [],
  filingDeadlineMonths,
  ...overrides
}: BillOverrides = {}): BillWithItems {
  const submissions = { benefits, insurer };
  const bill: Bill = {
    id: 'bill-1',
    createdAt: 0,
    updatedAt: 0,
    updatedBy: 'device-1',
    deletedAt: null,
    ...buildBillInput(),
    benefitRate: 70,
    insurerRate: 30,
    submissions: mapPayers(payer => ({
      submittedDate: null,
      acceptedDate: null,
      objectedDate: null,
      ...submissions[payer],
    })),
    ...overrides,
  };
  const effectiveItems = items.map((item): EffectiveItem => ({
    noticeId: 'notice-1',
    noticeDate: '2026-11-12',
    payer: 'benefits',
    billId: bill.id,
    carePart: null,
    claimedCents: bill.amountCents,
    reimbursedCents: 0,
    reason: '',
    ...item,
  }));
  return {
    ...bill,
    profileName: 'Anna',
    filingDeadlineMonths: filingDeadlineMonths ?? null,
    items: effectiveItems,
    claims: mapPayers(payer =>
      calculateClaim(
        bill,
        payer,
        effectiveItems.filter(item => item.payer === payer),
      ),
    ),
  };
}

/** An unsaved item that claims 100 € and reimburses 70 €. */
export function buildMatchedItem(
  bill: BillWithItems | null,
  overrides: Partial<MatchedItem> = {},
): MatchedItem {
  return {
    id: null,
    bill,
    billId: bill?.id ?? null,
    carePart: null,
    claimedCents: 10_000,
    reimbursedCents: 7_000,
    reason: '',
    ...overrides,
  };
}
