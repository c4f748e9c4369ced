import type { CalendarDate } from '../../calendarDate';
import { sumCents } from '../../money';
import type { Payer } from '../../payer';
import type { CarePart, NoticeItemInput } from '../../records/notice';
import type { NoticeEntry } from './entries';

/** A stored bill that the notice may answer. */
export interface CandidateBill {
  billId: string;
  profileName: string;
  billDate: CalendarDate;
  treatmentDate: CalendarDate | null;
  amountCents: number;
  careHealthCents: number | null;
  careCareCents: number | null;
  expectedCents: Record<Payer, number>;
  awaitingPayers: readonly Payer[];
}

/** `billId` is `null` for a row that matches no bill, or several equally well. */
export type ExtractedNoticeItem = Omit<NoticeItemInput, 'id'>;

interface Pairing {
  entry: NoticeEntry;
  bill: CandidateBill;
  carePart: CarePart | null;
  score: number;
}

/** What an entry can claim. `null` is the whole bill. */
const BILL_PARTS = ['health', 'care', null] as const;

/** Each criterion outweighs all later ones together. */
const SCORES = { date: 8, person: 4, awaiting: 2, expectedShare: 1 };

export function matchBills(
  printedEntries: NoticeEntry[],
  bills: readonly CandidateBill[],
  payer: Payer | null,
): ExtractedNoticeItem[] {
  const entries = mergeSplitEntries(printedEntries, bills);
  const pairings = selectPairings(
    entries.flatMap(entry =>
      bills
        .filter(bill => hasBillAmount(entry, bill))
        .flatMap(bill => listPairings(entry, bill, payer)),
    ),
  );
  return entries.flatMap(entry => {
    const pairing = pairings.find(other => other.entry === entry);
    // Two amounts with neither a bill nor a date are more likely a summary.
    if (!hasKnownAmount(entry, bills) && entry.dates.length === 0) {
      return [];
    }
    return {
      billId: pairing?.bill.billId ?? null,
      carePart: pairing?.carePart ?? null,
      claimedCents: entry.claimedCents,
      reimbursedCents: entry.reimbursedCents,
      reason: entry.reason,
    };
  });
}

/** Payers split one bill into rows by cost type, such as dental fees and lab costs. */
function mergeSplitEntries(
  entries: NoticeEntry[],
  bills: readonly CandidateBill[],
): NoticeEntry[] {
  const unmatchedEntries = new Set(
    entries.filter(entry => !hasKnownAmount(entry, bills)),
  );
  let mergedEntries = entries;
  for (const bill of bills) {
    const parts = mergedEntries.filter(
      entry =>
        unmatchedEntries.has(entry) &&
        hasBillDate(entry, bill) &&
        !hasOtherPerson(entry, bill),
    );
    const [firstPart] = parts;
    if (
      firstPart === undefined ||
      sumCents(parts, part => part.claimedCents) !== bill.amountCents
    ) {
      continue;
    }
    const mergedEntry = {
      ...firstPart,
      claimedCents: bill.amountCents,
      reimbursedCents: sumCents(parts, part => part.reimbursedCents),
      reason: parts.find(part => part.reason !== '')?.reason ?? '',
    };
    mergedEntries = mergedEntries
      .map(entry => (entry === firstPart ? mergedEntry : entry))
      .filter(entry => !parts.includes(entry));
  }
  return mergedEntries;
}

function getPartCents(
  bill: CandidateBill,
  carePart: CarePart | null,
): number | null {
  if (carePart === null) {
    return bill.amountCents;
  }
  return carePart === 'health' ? bill.careHealthCents : bill.careCareCents;
}

function hasKnownAmount(
  entry: NoticeEntry,
  bills: readonly CandidateBill[],
): boolean {
  return bills.some(bill => hasBillAmount(entry, bill));
}

function hasBillAmount(
  { claimedCents }: NoticeEntry,
  bill: CandidateBill,
): boolean {
  return BILL_PARTS.some(part => getPartCents(bill, part) === claimedCents);
}

function listPairings(
  entry: NoticeEntry,
  bill: CandidateBill,
  payer: Payer | null,
): Pairing[] {
  const hasDate = hasBillDate(entry, bill);
  const isAwaiting = bill.awaitingPayers.some(
    other => payer === null || other === payer,
  );
  const isContradicted = entry.dates.length > 0 && hasOtherPerson(entry, bill);
  if (!hasDate && (!isAwaiting || isContradicted)) {
    return [];
  }
  const hasExpectedShare =
    payer !== null && bill.expectedCents[payer] === entry.reimbursedCents;
  const score =
    (hasDate ? SCORES.date : 0) +
    (entry.profileNames.includes(bill.profileName) ? SCORES.person : 0) +
    (isAwaiting ? SCORES.awaiting : 0) +
    (hasExpectedShare ? SCORES.expectedShare : 0);
  return BILL_PARTS.filter(
    part => getPartCents(bill, part) === entry.claimedCents,
  ).map(carePart => ({
    entry,
    bill,
    carePart,
    score,
  }));
}

function hasBillDate({ dates }: NoticeEntry, bill: CandidateBill): boolean {
  return dates.some(
    date => date === bill.billDate || date === bill.treatmentDate,
  );
}

function hasOtherPerson(
  { profileNames }: NoticeEntry,
  bill: CandidateBill,
): boolean {
  return profileNames.length > 0 && !profileNames.includes(bill.profileName);
}

/** Assigns greedily by score, using each entry and each part of a bill once. */
function selectPairings(pairings: Pairing[]): Pairing[] {
  const selectedPairings: Pairing[] = [];
  let openPairings = [...pairings].sort(
    (first, second) => second.score - first.score,
  );
  while (openPairings[0] !== undefined) {
    const best = openPairings[0];
    if (!isAmbiguous(best, openPairings)) {
      selectedPairings.push(best);
      openPairings = openPairings.filter(
        ({ bill, carePart }) =>
          bill !== best.bill || carePart !== best.carePart,
      );
    }
    openPairings = openPairings.filter(({ entry }) => entry !== best.entry);
  }
  return selectedPairings;
}

/** A tie between bills is harmless if the notice has an entry for each of them. */
function isAmbiguous(best: Pairing, pairings: Pairing[]): boolean {
  const ties = pairings.filter(
    ({ score, carePart }) => score === best.score && carePart === best.carePart,
  );
  const billCount = ties.filter(({ entry }) => entry === best.entry).length;
  const entryCount = ties.filter(({ bill }) => bill === best.bill).length;
  return billCount > entryCount;
}
