import { buildBill } from '../../../test/builders';
import { indexById } from '../../utils/collections';
import { filterNewerRecords, parseChange, serializeChange } from './change';

describe('filterNewerRecords', () => {
  const storedRecords = indexById([
    buildBill({ updatedAt: 5, updatedBy: 'b' }),
  ]);

  it.each([
    ['accepts a later version', 6, 'a', 1],
    ['ignores an earlier version', 4, 'c', 0],
    ['gives a tie to the larger device id', 5, 'c', 1],
    ['keeps a tie from the smaller device id', 5, 'a', 0],
    ['ignores the stored version', 5, 'b', 0],
  ])('%s', (_, updatedAt, updatedBy, expectedCount) => {
    expect(
      filterNewerRecords([buildBill({ updatedAt, updatedBy })], storedRecords),
    ).toHaveLength(expectedCount);
  });

  it('keeps the newest of several pulled versions', () => {
    const versions = [7, 9, 8].map(updatedAt => buildBill({ updatedAt }));

    expect(filterNewerRecords(versions, storedRecords)).toMatchObject([
      { updatedAt: 9 },
    ]);
  });
});

it('serializes a deleted record as a delete operation', () => {
  const json = serializeChange({
    entity: 'bills',
    record: buildBill({ deletedAt: 1 }),
  });

  expect(JSON.parse(json)).toMatchObject({ entityId: 'bill-1', op: 'delete' });
});

it("rejects a payload that violates its entity's schema", () => {
  const json = serializeChange({
    entity: 'bills',
    record: buildBill({ amountCents: -1 }),
  });

  expect(() => parseChange(json)).toThrow('amountCents');
});
