import { updateDeviceState } from '../../src/db/deviceState';
import { addCalendarDays, getYear } from '../../src/domain/calendarDate';
import { calculateNoticeBalance } from '../../src/domain/noticeBalance';
import {
  createExpectedItems,
  getDefaultDeductibleYear,
} from '../../src/domain/noticeItems';
import { PAYERS, type Payer } from '../../src/domain/payer';
import { getDefaultInsurerRate } from '../../src/domain/rates';
import { BILL_DEFAULTS } from '../../src/domain/records/bill';
import { createEmptyYearPlan } from '../../src/domain/refund';
import { listAwaitingBills } from '../../src/services/billQueries';
import { saveBill } from '../../src/services/bills';
import { getToday, type ServiceContext } from '../../src/services/context';
import { saveNotice } from '../../src/services/notices';
import { createProfile } from '../../src/services/profiles';
import { saveYearPlan } from '../../src/services/refundPlans';
import { openServiceContext } from '../../src/services/startup';
import { markSubmitted, setAcceptedDate } from '../../src/services/submissions';
import type { AppPlatform } from '../../src/types/platform';
import {
  DEMO_PROFILES,
  DEMO_SUBMISSIONS,
  PROVIDER_CATEGORIES,
  type DemoBill,
  type DemoPerson,
  type DemoSubmission,
} from './demoData';
import { storeDemoInvoice } from './demoInvoice';

const REALISTIC_SCALE = { amountFactor: 1, nameSuffix: '', providerSuffix: '' };
const EXTREME_SCALE = {
  amountFactor: 701,
  nameSuffix: '-Sophie von Müller-Lüdenscheidt',
  providerSuffix: ' Berufsausübungsgemeinschaft Prof. Dr. Şahin-Łukasz',
};

interface Demo {
  context: ServiceContext;
  scale: typeof REALISTIC_SCALE;
  profileIds: Map<DemoPerson, string>;
}

/** Fills an empty device through the app's own services. */
export async function loadDemoHousehold(
  platform: AppPlatform,
  { isExtreme }: { isExtreme: boolean },
): Promise<void> {
  const context = await openServiceContext(platform);
  const demo: Demo = {
    context,
    scale: isExtreme ? EXTREME_SCALE : REALISTIC_SCALE,
    profileIds: new Map(),
  };
  await updateDeviceState(context.database, { isPremium: true });

  for (const profile of DEMO_PROFILES) {
    const profileId = await createProfile(context, {
      ...profile,
      name: profile.name + demo.scale.nameSuffix,
      insurerRate: getDefaultInsurerRate(profile.benefitRate),
      insurerName: 'Nordstern Krankenversicherung',
      officeName: 'Landesamt für Finanzen',
      filingDeadlineMonths: 24,
    });
    demo.profileIds.set(profile.name, profileId);
  }
  for (const submission of DEMO_SUBMISSIONS) {
    await addSubmission(demo, submission);
  }
  const currentYear = getYear(getToday(context));
  for (const year of [currentYear - 1, currentYear]) {
    await saveYearPlan(context, {
      ...createEmptyYearPlan(year, null),
      deductibleCents: 15_000 * demo.scale.amountFactor,
    });
    await saveYearPlan(context, {
      ...createEmptyYearPlan(year, demo.profileIds.get('Jonas') ?? null),
      expectedRefundCents: 40_000 * demo.scale.amountFactor,
    });
  }
  await context.database.destroy();
}

function getPastDate({ context }: Demo, daysAgo: number) {
  return addCalendarDays(getToday(context), -daysAgo);
}

async function addSubmission(
  demo: Demo,
  submission: DemoSubmission,
): Promise<void> {
  const billsById = new Map<string, DemoBill>();
  for (const bill of submission.bills) {
    billsById.set(await addBill(demo, bill), bill);
  }
  if (submission.daysAgo !== undefined) {
    const date = getPastDate(demo, submission.daysAgo);
    await markSubmitted(demo.context, {
      billIds: [...billsById.keys()],
      payers: [...PAYERS],
      date,
      includesHeldBills: false,
    });
  }
  for (const payer of PAYERS) {
    await addNotice(demo, submission, payer, billsById);
  }
  for (const [billId, { reduction, daysAgo }] of billsById) {
    if (reduction?.isAccepted) {
      await setAcceptedDate(demo.context, {
        billId,
        payer: 'benefits',
        date: getPastDate(demo, Math.floor(daysAgo / 2)),
      });
    }
  }
}

async function addBill(
  demo: Demo,
  { daysAgo, person, provider, cents, dueInDays, isDocumentMissing }: DemoBill,
): Promise<string> {
  const payment =
    dueInDays === undefined
      ? { paidDate: getPastDate(demo, daysAgo - 2) }
      : {
          dueDate: getPastDate(demo, -dueInDays),
          iban: 'DE89370400440532013000',
        };
  const input = {
    ...BILL_DEFAULTS,
    ...payment,
    profileId: demo.profileIds.get(person) ?? '',
    provider: provider + demo.scale.providerSuffix,
    category: PROVIDER_CATEGORIES[provider],
    billDate: getPastDate(demo, daysAgo),
    amountCents: cents * demo.scale.amountFactor,
    holdForRefund: person === 'Jonas',
    invoiceNumber: `R-${48_000 - daysAgo * 17}`,
  };
  const documentIds = isDocumentMissing
    ? []
    : [await storeDemoInvoice(demo.context, { ...input, provider }, person)];
  return saveBill(demo.context, { billId: null, input, documentIds });
}

async function addNotice(
  demo: Demo,
  submission: DemoSubmission,
  payer: Payer,
  billsById: Map<string, DemoBill>,
): Promise<void> {
  const answer = submission.answers?.[payer];
  if (!answer) {
    return;
  }
  const { amountFactor } = demo.scale;
  const bills = (await listAwaitingBills(demo.context, payer)).filter(bill =>
    billsById.has(bill.id),
  );
  const items = bills.flatMap(bill => {
    const reduction =
      payer === 'benefits' ? billsById.get(bill.id)?.reduction : undefined;
    return createExpectedItems(bill, {
      payer,
      id: null,
      replacesNoticeId: null,
    }).map(item => ({
      ...item,
      reimbursedCents:
        item.reimbursedCents - (reduction?.cents ?? 0) * amountFactor,
      reason: reduction?.reason ?? '',
    }));
  });
  const noticeDate = getPastDate(demo, answer.daysAgo);
  const withholdings = answer.withheldCents
    ? [
        {
          year: getDefaultDeductibleYear(items, noticeDate),
          amountCents: answer.withheldCents * amountFactor,
        },
      ]
    : [];
  const totalPaidCents = calculateNoticeBalance(
    { totalPaidCents: 0, withholdings },
    items,
  ).payableCents;
  const input = {
    payer,
    profileId: null,
    noticeDate,
    totalPaidCents,
    withholdings,
    note: '',
    replacesNoticeId: null,
    items,
  };
  await saveNotice(demo.context, { noticeId: null, input, documentIds: [] });
}
