import type { CalendarDate } from '../../calendarDate';
import { sumCents } from '../../money';
import { findDates } from '../dates';
import { type Line, measureOverlap } from '../layout';
import { getDistinctValues } from '../matches';
import { findNames, matchesAny } from '../words';
import type { NoticeAmount } from './amountRoles';
import { findReason } from './reason';

/** The amounts that the payer prints for one bill, as a table row or a block of lines. */
interface EntryAmounts {
  claimed: NoticeAmount;
  reimbursed: NoticeAmount;
  /** What further tariffs pay for the same bill, in the lines below. */
  supplements: NoticeAmount[];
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
const SUMMARY_PATTERNS = [
  /summe|\bgesamt|insgesamt|uebertrag/,
  /\bihren aufwendungen/, // "Zu Ihren Aufwendungen von 296,49 EUR"
  /^([\d.]+,\d\d( ?€| eur)? ?)+$/, // nothing but amounts
];
/** A line that starts with a tariff: "Tarif BE" or "P20 20 %". */
const TARIFF_PATTERN = /^tarif |^[a-z]{1,3}[ -]?\d{0,3} [\d,]+ ?%/;

export function findEntries(
  lines: readonly Line[],
  amounts: NoticeAmount[],
  profileNames: string[],
): NoticeEntry[] {
  const amountsByLine = lines.map((): NoticeAmount[] => []);
  for (const amount of amounts) {
    if (!matchesAny(amount.line.text, SUMMARY_PATTERNS)) {
      amountsByLine[amount.line.index]?.push(amount);
    }
  }
  const namesByLine = listNamesByLine(lines, profileNames);

  return excludeCoverLetter(pairAmounts(amountsByLine)).map(pair => {
    const { claimed, reimbursed, supplements } = pair;
    const firstLineIndex = claimed.line.index;
    const lastLineIndex = getLastLineIndex(pair);
    const entryAmounts = amountsByLine
      .slice(firstLineIndex, lastLineIndex + 1)
      .flat();
    const deductible = entryAmounts.find(({ role }) => role === 'deductible');
    // A deductible that precedes the result has already been subtracted from it.
    const isNet =
      deductible !== undefined &&
      entryAmounts.indexOf(deductible) < entryAmounts.indexOf(reimbursed);
    const printedCents = sumCents(
      [reimbursed, ...supplements],
      ({ value }) => value,
    );
    return {
      firstLineIndex,
      lastLineIndex,
      claimedCents: claimed.value,
      reimbursedCents: printedCents + (isNet ? deductible.value : 0),
      deductibleCents: deductible?.value ?? 0,
      dates: findEntryDates(lines, claimed, lastLineIndex),
      profileNames: namesByLine[lastLineIndex] ?? [],
      reason: findReason(lines, reimbursed),
    };
  });
}

/** A line without a name belongs to the person in the nearest line above it. */
function listNamesByLine(
  lines: readonly Line[],
  profileNames: string[],
): string[][] {
  let currentNames: string[] = [];
  return lines.map(line => {
    const names = findNames(line.text, profileNames);
    currentNames = names.length > 0 ? names : currentNames;
    return currentNames;
  });
}

function pairAmounts(amountsByLine: NoticeAmount[][]): EntryAmounts[] {
  const pairs: EntryAmounts[] = [];
  let lineIndex = 0;
  while (lineIndex < amountsByLine.length) {
    const pair = findPair(
      amountsByLine.slice(lineIndex, lineIndex + MAX_BLOCK_LINE_COUNT),
    );
    if (pair !== undefined) {
      pairs.push(pair);
      lineIndex = getLastLineIndex(pair);
    }
    lineIndex += 1;
  }
  return pairs;
}

/** Returns the entry that starts in the first line of `block`, if any. */
function findPair(block: NoticeAmount[][]): EntryAmounts | undefined {
  const [firstRow = []] = block;
  const amounts = block.flat();
  const candidates = firstRow.filter(
    ({ role }, index) =>
      role === 'claimed' || (role === undefined && index === 0),
  );
  for (const claimed of candidates) {
    const laterAmounts = amounts.slice(amounts.indexOf(claimed) + 1);
    const reimbursed =
      findRowResult(firstRow) ?? findFollowingResult(claimed, laterAmounts);
    if (reimbursed !== undefined && reimbursed.value <= claimed.value) {
      const laterRows = block.slice(
        reimbursed.line.index - claimed.line.index + 1,
      );
      return {
        claimed,
        reimbursed,
        supplements: findSupplements(reimbursed, laterRows),
      };
    }
  }
  return undefined;
}

/** A further tariff has its own table row, with a result but no claimed amount. */
function findSupplements(
  reimbursed: NoticeAmount,
  laterRows: NoticeAmount[][],
): NoticeAmount[] {
  const supplements: NoticeAmount[] = [];
  for (const [amount, ...otherAmounts] of laterRows) {
    const isSupplement =
      reimbursed.isTableRow &&
      amount !== undefined &&
      otherAmounts.length === 0 &&
      measureOverlap(amount.cell, reimbursed.cell) > 0 &&
      TARIFF_PATTERN.test(amount.line.text);
    if (!isSupplement) {
      break;
    }
    supplements.push(amount);
  }
  return supplements;
}

function getLastLineIndex({ reimbursed, supplements }: EntryAmounts): number {
  return reimbursed.line.index + supplements.length;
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
function findRowResult(row: NoticeAmount[]): NoticeAmount | undefined {
  const amounts = row.filter(({ isTableRow }) => isTableRow);
  const result = amounts.filter(({ role }) => role === 'reimbursed').pop();
  // A last column titled "Betrag" is the result if an earlier one holds the claim.
  const [, secondClaimed] = amounts.filter(({ role }) => role === 'claimed');
  const isLastColumn = secondClaimed === amounts[amounts.length - 1];
  return result ?? (isLastColumn ? secondClaimed : undefined);
}

/** Returns the next reimbursed amount, unless another entry starts before it. */
function findFollowingResult(
  claimed: NoticeAmount,
  laterAmounts: NoticeAmount[],
): NoticeAmount | undefined {
  const nextAmount = laterAmounts.find(
    ({ role, line }) =>
      role === 'reimbursed' ||
      (line !== claimed.line && (role === 'claimed' || role === claimed.role)),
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
