import type { DocumentSummary } from '../records/document';
import type { PackageEntry } from './packageEntry';
import { getLimitBytes, type PackageOptions } from './packageOptions';

/** The page objects that wrap a document's content. */
const PAGE_OVERHEAD_BYTES = 1_000;
/** Two font subsets, the heading and the footer. */
const INDEX_BASE_BYTES = 16_000;
const INDEX_ROW_BYTES = 1_400;

/** An entry with all of its documents, or with some if they fit no single package. */
export interface PackagePart {
  entry: PackageEntry;
  documents: DocumentSummary[];
}

export interface PlannedPackage {
  /** "2", or "2-1" for the first half of package 2 after `splitPackage`. */
  serialNumber: string;
  parts: PackagePart[];
}

type PlanOptions = Pick<PackageOptions, 'limitMegabytes' | 'grouping'>;

/** Keeps the order of `entries`, and an entry's documents together if they fit. */
export function planPackages(
  entries: readonly PackageEntry[],
  options: PlanOptions,
): PlannedPackage[] {
  const isWithinLimit = (parts: PackagePart[]) =>
    estimatePackageBytes(parts, options) <= getLimitBytes(options);

  const parts = entries.flatMap(entry =>
    groupConsecutive(entry.documents, documents =>
      isWithinLimit([{ entry, documents }]),
    ).map(documents => ({ entry, documents })),
  );
  const partGroups =
    options.grouping === 'combined'
      ? groupConsecutive(parts, isWithinLimit)
      : parts.map(part => [part]);
  return partGroups.map((groupParts, packageIndex) => ({
    serialNumber: String(packageIndex + 1),
    parts: groupParts,
  }));
}

/** Halves a package of several documents whose finished file exceeds the limit. */
export function splitPackage({
  serialNumber,
  parts,
}: PlannedPackage): PlannedPackage[] {
  const divisibleParts =
    parts.length > 1
      ? parts
      : parts.flatMap(({ entry, documents }) =>
          splitInHalf(documents).map(half => ({ entry, documents: half })),
        );
  return splitInHalf(divisibleParts).map((half, halfIndex) => ({
    serialNumber: `${serialNumber}-${halfIndex + 1}`,
    parts: half,
  }));
}

/** An upper bound for nearly all files. The export checks the finished size. */
export function estimatePackageBytes(
  parts: readonly PackagePart[],
  { grouping }: PlanOptions,
): number {
  const indexBytes =
    grouping === 'combined'
      ? INDEX_BASE_BYTES + parts.length * INDEX_ROW_BYTES
      : 0;
  return listDocuments(parts).reduce(
    (totalBytes, { sizeBytes, pageCount }) =>
      totalBytes + sizeBytes + pageCount * PAGE_OVERHEAD_BYTES,
    indexBytes,
  );
}

/** Whether `document` exceeds the limit even alone and without an index. */
export function isOversized(
  { kind, sizeBytes }: DocumentSummary,
  options: PlanOptions,
): boolean {
  const overheadBytes = kind === 'image' ? PAGE_OVERHEAD_BYTES : 0;
  return sizeBytes + overheadBytes > getLimitBytes(options);
}

export function listDocuments(
  owners: readonly { documents: DocumentSummary[] }[],
): DocumentSummary[] {
  return owners.flatMap(owner => owner.documents);
}

export function countPages(
  documents: readonly Pick<DocumentSummary, 'pageCount'>[],
): number {
  return documents.reduce((total, { pageCount }) => total + pageCount, 0);
}

/** Extends each group while `isValidGroup` holds. One item is always a group. */
function groupConsecutive<Item>(
  items: readonly Item[],
  isValidGroup: (group: Item[]) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isValidGroup([...lastGroup, item])) {
      lastGroup.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

function splitInHalf<Item>(items: readonly Item[]): Item[][] {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}
