import { selectBills } from '../../db/bills';
import type { BillFilter } from '../../domain/billFilter';
import { getYearRange } from '../../domain/calendarDate';
import { isHeldBack } from '../../domain/claim';
import type { PackageEntry } from '../../domain/export/packageEntry';
import {
  limitMegabytesSchema,
  type PackageOptions,
} from '../../domain/export/packageOptions';
import {
  planPackages,
  type PlannedPackage,
} from '../../domain/export/planPackages';
import type { Payer } from '../../domain/payer';
import { parseInput } from '../../domain/validation';
import { getIds } from '../../utils/collections';
import type { ServiceContext } from '../context';
import { listRefundsAtRisk, type RefundAtRisk } from '../refundPlans';
import { listBillEntries, listNoticeEntries } from './packageEntries';
import { createPackageTexts, getPackageFileName } from './packageIndex';

/** Keeps the usual preview from loading the bills of all past years. */
const UNSUBMITTED_FILTERS: Record<Payer, BillFilter> = {
  benefits: { benefitStatus: 'not_submitted' },
  insurer: { insurerStatus: 'not_submitted' },
};

export interface NamedPackage extends PlannedPackage {
  fileName: string;
}

export interface PackagePreview {
  options: PackageOptions;
  /** The bills and notices that have a document, deselected ones included. */
  selectableEntries: PackageEntry[];
  entriesWithoutDocument: PackageEntry[];
  heldBillCount: number;
  /** The premium refunds that sending `packages` may cost. */
  refundsAtRisk: RefundAtRisk[];
  packages: NamedPackage[];
}

/** Reads no document file, and needs no Premium. */
export async function getPackagePreview(
  { database }: ServiceContext,
  options: PackageOptions,
): Promise<PackagePreview> {
  parseInput(limitMegabytesSchema, options.limitMegabytes);
  const newestFirstBills = await selectBills(database, {
    profileIds: options.profileIds ?? undefined,
    dateRange: options.year === null ? undefined : getYearRange(options.year),
    ...(options.excludesSubmitted && UNSUBMITTED_FILTERS[options.payer]),
  });
  const bills = newestFirstBills.reverse();
  const entries = await listBillEntries(database, bills, options);
  if (!options.excludesSubmitted) {
    entries.push(...(await listNoticeEntries(database, bills, options)));
  }

  const selectableEntries = entries.filter(entry => entry.documents.length > 0);
  const selectedEntries = selectableEntries.filter(
    entry => !options.deselectedIds.includes(entry.id),
  );
  const selectedIds = new Set(getIds(selectedEntries));
  const selectedBills = bills.filter(bill => selectedIds.has(bill.id));
  const texts = createPackageTexts();
  return {
    options,
    selectableEntries,
    entriesWithoutDocument: entries.filter(
      entry => entry.documents.length === 0,
    ),
    heldBillCount: bills.filter(bill =>
      isHeldBack(bill, bill.claims[options.payer]),
    ).length,
    refundsAtRisk:
      options.payer === 'insurer'
        ? await listRefundsAtRisk(database, selectedBills)
        : [],
    packages: planPackages(selectedEntries, options).map(plannedPackage => ({
      ...plannedPackage,
      fileName: getPackageFileName(texts, plannedPackage, options),
    })),
  };
}
