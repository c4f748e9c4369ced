import { sumCents } from '../../money';
import { findAmounts } from '../amounts';
import type { Line } from '../layout';
import {
  getDistinctValues,
  hasLabel,
  type LabelRule,
  type Match,
  selectByLabel,
} from '../matches';
import { matchesAny } from '../words';
import {
  ARREARS_LABELS,
  BALANCE_LABELS,
  DEDUCTION_LABELS,
  DOWN_PAYMENT_LABELS,
  ESTIMATE_PATTERN,
  EXCLUDED_LABELS,
  INVOICE_TOTAL_LABELS,
  QUALIFIER_PATTERN,
  SURCHARGE_LABELS,
  TOTAL_RULES,
  VAGUE_TOTAL_LABELS,
  VAGUE_TOTAL_SUFFIXES,
} from './amountLabels';

type Amount = Match<number>;

const NON_TOTAL_LABELS = [
  ...EXCLUDED_LABELS,
  ...DOWN_PAYMENT_LABELS,
  ...ARREARS_LABELS,
  ESTIMATE_PATTERN,
];
/** Rows that change what is still to pay, but not the bill's total. */
const SETTLEMENT_LABELS = [
  ...DOWN_PAYMENT_LABELS,
  ...ARREARS_LABELS,
  ESTIMATE_PATTERN,
  /skonto/,
];
const NUMBER_CELL_PATTERN = /^[\d.,]+( ?(€|EUR))?$/; // "3" or "2,30 €"
const AMOUNT_CELL_PATTERN = /^\W*\d[\d.]*,\d\d( ?\S+)?$/; // "-1.234,56 EUR"

/** Returns the bill's total before down payments and without arrears. */
export function findBillAmount(lines: readonly Line[]): number | null {
  const amounts = findAmounts(lines)
    .filter(({ value }) => value > 0)
    .map(simplifyLabels);
  const carryOvers = amounts.filter(({ label }) => label.includes('uebertrag'));
  const estimate = amounts.find(({ label }) => ESTIMATE_PATTERN.test(label));
  const candidates = amounts.filter(
    amount =>
      !matchesAny(amount.label, NON_TOTAL_LABELS) &&
      !isCarriedOver(amount, carryOvers) &&
      !isEstimatedShare(amount, estimate),
  );
  // In "Summe inkl. MwSt. (11,97 €) 75,00 €", both amounts follow the label.
  const totals = selectLastInLine(
    selectByLabel(excludeLaterPages(candidates), TOTAL_RULES),
  );
  const total =
    totals.length > 0
      ? selectTotal(totals, amounts)
      : findUnlabelledTotal(candidates);
  return total === undefined
    ? null
    : restoreOriginalTotal(
        followCalculation(total, amounts),
        candidates,
        amounts,
      );
}

function simplifyLabels(amount: Amount): Amount {
  // The title of a column of amounts does not label its first row as the total.
  const isInColumn = AMOUNT_CELL_PATTERN.test(amount.cell.textBelow);
  return {
    ...amount,
    label: getRowLabel(amount).replace(QUALIFIER_PATTERN, ''),
    wrappedLabel: isInColumn
      ? ''
      : amount.wrappedLabel.replace(QUALIFIER_PATTERN, ''),
  };
}

/** In a row such as "Summe | net | tax | gross", the label belongs to the last number. */
function getRowLabel({ cell, line, label }: Amount): string {
  const [firstCell, ...otherCells] = line.cells.filter(
    ({ labelText }) => labelText !== '',
  );
  const isNumberRow =
    otherCells.length > 1 &&
    otherCells.every(({ text }) => NUMBER_CELL_PATTERN.test(text));
  if (firstCell === undefined || !isNumberRow) {
    return label;
  }
  return cell === otherCells[otherCells.length - 1] ? firstCell.labelText : '';
}

function isEstimatedShare({ label, line }: Amount, estimate?: Amount): boolean {
  return (
    estimate !== undefined &&
    estimate.line.index < line.index &&
    label.endsWith('anteil')
  );
}

function isCarriedOver({ value, line }: Amount, carryOvers: Amount[]): boolean {
  return carryOvers.some(
    other => other.value === value && other.line.pageIndex > line.pageIndex,
  );
}

/** Pages after the one with the "Rechnungsbetrag" hold enclosures and instalment offers. */
function excludeLaterPages(candidates: Amount[]): Amount[] {
  const invoiceTotal = candidates.find(amount =>
    hasLabel(amount, INVOICE_TOTAL_LABELS),
  );
  return candidates.filter(
    ({ line }) => line.pageIndex <= (invoiceTotal?.line.pageIndex ?? Infinity),
  );
}

/** Different totals with equal labels are accepted only if arithmetic explains them. */
function selectTotal(totals: Amount[], amounts: Amount[]): Amount | undefined {
  const values = getDistinctValues(totals);
  if (values.length === 1) {
    return totals[0];
  }
  const sumOfValues = sumCents(values, value => value);
  const grandTotal = totals.find(({ value }) => value === sumOfValues - value);
  const [previousCents = 0, lastCents = 0] = values.slice(-2);
  const isDifferencePrinted = amounts.some(
    ({ value }) => value === Math.abs(lastCents - previousCents),
  );
  return (
    grandTotal ??
    totals.find(({ value }) => isDifferencePrinted && value === lastCents)
  );
}

/** Accepts the largest amount if its wording or the sum of the rows above confirms it. */
function findUnlabelledTotal(candidates: Amount[]): Amount | undefined {
  const rows = selectLastInLine(candidates);
  const maxCents = Math.max(...rows.map(({ value }) => value));
  return rows
    .filter(({ value }) => value === maxCents)
    .find(amount => {
      const rowsAbove = rows.slice(0, rows.indexOf(amount));
      const hasTotalWording =
        (hasLabel(amount, VAGUE_TOTAL_LABELS) &&
          !amount.label.includes('zwischen')) ||
        matchesAny(amount.textAfter, VAGUE_TOTAL_SUFFIXES);
      return (
        hasTotalWording || sumCents(rowsAbove, row => row.value) === maxCents
      );
    });
}

function selectLastInLine(amounts: Amount[]): Amount[] {
  return amounts.filter(({ line }, index) => amounts[index + 1]?.line !== line);
}

/** Returns the printed result of the deductions and surcharges that follow `total`. */
function followCalculation(total: Amount, amounts: Amount[]): Amount {
  const laterRows = selectLastInLine(amounts).filter(
    ({ line }) => line.index > total.line.index,
  );
  let result = total;
  let runningCents = total.value;
  for (const row of laterRows) {
    if (matchesAny(row.label, SETTLEMENT_LABELS)) {
      break;
    }
    if (matchesAny(row.label, DEDUCTION_LABELS)) {
      runningCents -= row.value;
    } else if (row.value === runningCents) {
      result = row;
    } else if (matchesAny(row.label, SURCHARGE_LABELS)) {
      runningCents += row.value;
    } else {
      break;
    }
  }
  return result;
}

/** Undoes the effect of down payments and arrears, returning printed amounts only. */
function restoreOriginalTotal(
  total: Amount,
  candidates: Amount[],
  amounts: Amount[],
): number | null {
  const downPaymentCents = sumLabelledAmounts(amounts, DOWN_PAYMENT_LABELS);
  const arrearsCents = sumLabelledAmounts(amounts, ARREARS_LABELS);
  const originalCents = total.value + downPaymentCents - arrearsCents;
  const isOriginalPrinted = candidates.some(
    amount =>
      amount.value === originalCents &&
      hasLabel(amount, [...VAGUE_TOTAL_LABELS, /anteil$/]),
  );
  if (isOriginalPrinted) {
    return originalCents;
  }
  if (downPaymentCents === 0 || !hasLabel(total, BALANCE_LABELS)) {
    return total.value;
  }
  const largerTotals = selectByLabel(
    candidates.filter(({ value }) => value > total.value),
    TOTAL_RULES,
  );
  return selectTotal(largerTotals, amounts)?.value ?? null;
}

function sumLabelledAmounts(amounts: Amount[], labels: LabelRule): number {
  const matches = amounts.filter(({ label }) => matchesAny(label, labels));
  return sumCents(getDistinctValues(matches), value => value);
}
