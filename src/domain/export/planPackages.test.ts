import fc from 'fast-check';
import { buildPackageEntry } from '../../../test/export/buildPackageEntry';
import { buildPackageOptions } from '../../../test/export/exportDocuments';
import { getIds } from '../../utils/collections';
import { getLimitBytes, GROUPINGS } from './packageOptions';
import {
  estimatePackageBytes,
  listDocuments,
  planPackages,
  splitPackage,
  type PlannedPackage,
} from './planPackages';

const TWO_MEGABYTES = buildPackageOptions({ limitMegabytes: 2 });

function listDocumentIds(packages: PlannedPackage[]): string[][] {
  return packages.map(({ parts }) => getIds(listDocuments(parts)));
}

describe('planPackages', () => {
  it('starts a new package at the limit', () => {
    const entries = ['a', 'b', 'c'].map(id => buildPackageEntry(id, [900_000]));

    const packages = planPackages(entries, TWO_MEGABYTES);

    expect(listDocumentIds(packages)).toEqual([['a/0', 'b/0'], ['c/0']]);
  });

  it('keeps the documents of a bill together when they fit one package', () => {
    const entries = [
      buildPackageEntry('a', [900_000]),
      buildPackageEntry('b', [900_000, 900_000]),
    ];

    const packages = planPackages(entries, TWO_MEGABYTES);

    expect(listDocumentIds(packages)).toEqual([['a/0'], ['b/0', 'b/1']]);
  });

  it('splits a bill that fits no package', () => {
    const entries = [buildPackageEntry('a', [900_000, 900_000, 900_000])];

    const packages = planPackages(entries, TWO_MEGABYTES);

    expect(listDocumentIds(packages)).toEqual([['a/0', 'a/1'], ['a/2']]);
  });

  it('gives an oversized document its own package', () => {
    const entries = [
      buildPackageEntry('a', [1_000, 3_000_000]),
      buildPackageEntry('b', [1_000]),
    ];

    const packages = planPackages(entries, TWO_MEGABYTES);

    expect(listDocumentIds(packages)).toEqual([['a/0'], ['a/1'], ['b/0']]);
  });

  it('plans one file per bill with the per_entry grouping', () => {
    const entries = [
      buildPackageEntry('a', [1_000, 1_000]),
      buildPackageEntry('b', [1_000]),
    ];

    const packages = planPackages(
      entries,
      buildPackageOptions({ grouping: 'per_entry' }),
    );

    expect(listDocumentIds(packages)).toEqual([['a/0', 'a/1'], ['b/0']]);
  });

  describe('for any bills and options', () => {
    const entriesArbitrary = fc
      .array(fc.array(fc.integer({ min: 1, max: 3_000_000 }), { maxLength: 5 }))
      .map(bills =>
        bills.map((sizes, billIndex) =>
          buildPackageEntry(`bill-${billIndex}`, sizes),
        ),
      );
    const optionsArbitrary = fc.record({
      limitMegabytes: fc.integer({ min: 1, max: 8 }),
      grouping: fc.constantFrom(...GROUPINGS),
    });

    it('contains every document exactly once, in order', () => {
      fc.assert(
        fc.property(entriesArbitrary, optionsArbitrary, (entries, options) => {
          const packages = planPackages(entries, options);

          expect(listDocumentIds(packages).flat()).toEqual(
            getIds(listDocuments(entries)),
          );
        }),
        { seed: 4, numRuns: 300 },
      );
    });

    it('exceeds the limit only with a single document', () => {
      fc.assert(
        fc.property(entriesArbitrary, optionsArbitrary, (entries, options) =>
          planPackages(entries, options).every(
            ({ parts }) =>
              listDocuments(parts).length === 1 ||
              estimatePackageBytes(parts, options) <= getLimitBytes(options),
          ),
        ),
        { seed: 4, numRuns: 300 },
      );
    });
  });
});

describe('splitPackage', () => {
  it('splits between bills', () => {
    const entries = [
      buildPackageEntry('a', [1, 1, 1]),
      buildPackageEntry('b', [1]),
    ];

    const halves = planPackages(entries, TWO_MEGABYTES).flatMap(splitPackage);

    expect(listDocumentIds(halves)).toEqual([['a/0', 'a/1', 'a/2'], ['b/0']]);
  });

  it('splits a single bill between its documents', () => {
    const entries = [buildPackageEntry('a', [1, 1])];

    const halves = planPackages(entries, TWO_MEGABYTES).flatMap(splitPackage);

    expect(listDocumentIds(halves)).toEqual([['a/0'], ['a/1']]);
  });
});
