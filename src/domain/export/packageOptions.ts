import type { Payer } from '../payer';
import { createRangeSchema } from '../validation';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const LIMIT_MEGABYTES_RANGE = { minimum: 1, maximum: 50 };

export const limitMegabytesSchema = createRangeSchema(
  LIMIT_MEGABYTES_RANGE.minimum,
  LIMIT_MEGABYTES_RANGE.maximum,
  'invalid',
);

/** `per_entry` writes one file per bill or notice, without an index. */
export const GROUPINGS = ['combined', 'per_entry'] as const;

export interface PackageOptions {
  payer: Payer;
  /** `null` selects all years. */
  year: number | null;
  /** `null` selects all profiles. */
  profileIds: string[] | null;
  excludesSubmitted: boolean;
  limitMegabytes: number;
  grouping: (typeof GROUPINGS)[number];
  /** The bills and notices that the user left out. */
  deselectedIds: string[];
}

/** Selects all years, so that a claim in January includes December's bills. */
export const DEFAULT_PACKAGE_OPTIONS: PackageOptions = {
  payer: 'benefits',
  year: null,
  profileIds: null,
  excludesSubmitted: true,
  limitMegabytes: 10,
  grouping: 'combined',
  deselectedIds: [],
};

export function getLimitBytes(
  options: Pick<PackageOptions, 'limitMegabytes'>,
): number {
  return options.limitMegabytes * BYTES_PER_MEGABYTE;
}
