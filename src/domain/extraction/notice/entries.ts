import type { CalendarDate } from '../../calendarDate';
import { sumCents } from '../../money';
import { findDates } from '../dates';
import type { Line } from '../layout';
import { getDistinctValues } from '../matches';
import { findNames } from '../words';
import type { NoticeAmount } from './amountRoles';
import { findReason } from './reason';

/** The amounts that the payer prints for one bill, as a table row or a block of lines. */
interface EntryAmounts {
  claimed: NoticeAmount;
  reimbursed: NoticeAmount;
}

export interface NoticeEntry {
  firstLineIndex: number;
  lastLineIndex: number;
  claimedCents: number;
  /** Includes `deductibleCents`. */
  reimbursedCents: number;
  /** The deductible that the payer subtracts within this entry. */
  deductibleCents: number;
  dates: CalendarDate[];
  profileNames: string[];
  reason: string;
}

const MAX_BLOCK_LINE_COUNT = 8;
const MAX_HEADING_LINE_COUNT = 4;
/** A line of totals, with a label or with nothing but amounts. */
const SUMMARY_PATTERN =
  /summe|\bgesamt|insgesamt|uebertrag|\bihren aufwendungen|^([\d.]+,\d\d( ?€| eur)? ?)+$/;

export function findEntries(
  lines: readonly Line[],
  amounts: NoticeAmount[],
  profileNames: string[],
): NoticeEntry[] {
  const itemAmounts = amounts.filter(
    ({ line }) => !SUMMARY_PATTERN.test(line.text),
  );
  const namesByLine = lines.map(line => findNames(line.text, profileNames));

  return excludeCoverLetter(pairAmounts(itemAmounts)).map(
    ({ claimed, reimbursed }) => {
      const firstLineIndex = claimed.line.index;
      const lastLineIndex = reimbursed.line.index;
      const deductible = amounts.find(
        ({ role, line }) =>
          role === 'deductible' &&
          line.index >= firstLineIndex &&
          line.index <= lastLineIndex,
      );
      const deductibleCents = deductible?.value ?? 0;
      // A deductible that precedes the result has already been subtracted from it.
      const isNet =
        deductible !== undefined &&
        amounts.indexOf(deductible) < amounts.indexOf(reimbursed);
      return {
        firstLineIndex,
        lastLineIndex,
        claimedCents: claimed.value,
        reimbursedCents: reimbursed.value + (isNet ? deductibleCents : 0),
        deductibleCents,
        dates: findEntryDates(lines, claimed, lastLineIndex),
        // The person is named in the entry or in the nearest heading above it.
        profileNames:
          namesByLine
            .slice(0, lastLineIndex + 1)
            .filter(names => names.length > 0)
            .pop() ?? [],
        reason: findReason(lines, reimbursed),
      };
    },
  );
}

function pairAmounts(amounts: NoticeAmount[]): EntryAmounts[] {
  const pairs: EntryAmounts[] = [];
  let lastLineIndex = -1;
  amounts.forEach((claimed, index) => {
    const isFirstInLine = amounts[index - 1]?.line !== claimed.line;
    const canBeClaimed =
      claimed.role === 'claimed' ||
      (claimed.role === undefined && isFirstInLine);
    if (!canBeClaimed || claimed.line.index <= lastLineIndex) {
      return;
    }
    const reimbursed =
      findRowResult(claimed, amounts) ??
      findFollowingResult(claimed, amounts.slice(index + 1));
    if (reimbursed !== undefined && reimbursed.value <= claimed.value) {
      pairs.push({ claimed, reimbursed });
      lastLineIndex = reimbursed.line.index;
    }
  });
  return pairs;
}

/** A sentence before the table can state the sum of its rows like an entry. */
function excludeCoverLetter(pairs: EntryAmounts[]): EntryAmounts[] {
  const [firstPair, ...laterPairs] = pairs;
  const isSummary =
    firstPair?.claimed.line.cells.length === 1 &&
    laterPairs.every(({ claimed }) => claimed.line.cells.length > 1) &&
    firstPair.claimed.value ===
      sumCents(laterPairs, ({ claimed }) => claimed.value);
  return isSummary ? laterPairs : pairs;
}

/** In a table, the column of the result can be on either side of the claimed amount. */
function findRowResult(
  claimed: NoticeAmount,
  amounts: NoticeAmount[],
): NoticeAmount | undefined {
  return amounts
    .filter(
      ({ line, role, isTableRow }) =>
        isTableRow && line === claimed.line && role === 'reimbursed',
    )
    .pop();
}

function findFollowingResult(
  claimed: NoticeAmount,
  laterAmounts: NoticeAmount[],
): NoticeAmount | undefined {
  const nextAmount = laterAmounts
    .filter(
      ({ line }) => line.index - claimed.line.index < MAX_BLOCK_LINE_COUNT,
    )
    .find(
      ({ role, line }) =>
        role === 'reimbursed' ||
        (line !== claimed.line &&
          (role === 'claimed' || role === claimed.role)),
    );
  if (nextAmount?.role === 'reimbursed') {
    return nextAmount;
  }
  // Without a known column title, the result of a row is its last amount.
  return laterAmounts
    .filter(
      ({ line, role }) =>
        line === claimed.line && role !== 'other' && role !== 'deductible',
    )
    .pop();
}

function findEntryDates(
  lines: readonly Line[],
  claimed: NoticeAmount,
  lastLineIndex: number,
): CalendarDate[] {
  const firstLineIndex = claimed.line.index;
  const dates = findDates(lines.slice(firstLineIndex, lastLineIndex + 1));
  if (dates.length > 0 || claimed.isTableRow) {
    return getDistinctValues(dates);
  }
  const headingLines = lines.slice(
    Math.max(firstLineIndex - MAX_HEADING_LINE_COUNT, 0),
    firstLineIndex,
  );
  return getDistinctValues(findDates(headingLines).slice(-1));
}
