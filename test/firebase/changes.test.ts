import type { ChangeCursor } from '../../src/types/sync';
import { addDevice, createOwner, type Device } from './devices';
import { setTimestamps } from './serverData';

const SERVER_TIME = '2026-03-01T10:00:00.123456Z';
const SERVER_TIME_MICROSECONDS = 1_772_359_200_123_456;

let owner: Device;

async function pushChanges(changeIds: string[]): Promise<void> {
  for (const changeId of changeIds) {
    await owner.backend.pushChange(owner.householdId, {
      changeId,
      ciphertext: 'AAAA',
    });
  }
}

/** Resolves the change ids of each page after `cursor`. */
async function listPages(
  cursor: ChangeCursor | null,
  pageSize: number,
): Promise<string[][]> {
  const changes = await owner.backend.listChanges(
    owner.householdId,
    cursor,
    pageSize,
  );
  const lastChange = changes.at(-1);
  if (!lastChange) {
    return [];
  }
  return [
    changes.map(change => change.changeId),
    ...(await listPages(lastChange, pageSize)),
  ];
}

beforeEach(async () => {
  owner = await createOwner();
});

describe('pushChange', () => {
  it("delivers a second owner device's change to a viewer", async () => {
    const secondOwner = await addDevice(owner, 'owner');
    const viewer = await addDevice(owner, 'viewer');
    const change = { changeId: 'a', ciphertext: 'AAAA' };

    await secondOwner.backend.pushChange(owner.householdId, change);

    expect(
      await viewer.backend.listChanges(owner.householdId, null, 10),
    ).toMatchObject([change]);
  });

  it('adds no duplicate on a retry', async () => {
    await pushChanges(['a', 'a']);

    expect(await listPages(null, 10)).toEqual([['a']]);
  });
});

describe('getNewestChangeTime', () => {
  it('resolves 0 for a new household', async () => {
    expect(await owner.backend.getNewestChangeTime(owner.householdId)).toBe(0);
  });

  it('resolves the server time of the last push', async () => {
    const { backend, householdId } = owner;
    await pushChanges(['b', 'a']);
    const changes = await backend.listChanges(householdId, null, 10);

    expect(await backend.getNewestChangeTime(householdId)).toBe(
      changes[1]?.serverTimeMicroseconds,
    );
  });
});

describe('listChanges', () => {
  it('resolves no change for a new household', async () => {
    expect(await listPages(null, 10)).toEqual([]);
  });

  it('pages in the order of server time', async () => {
    await pushChanges(['c', 'a', 'b']);

    expect(await listPages(null, 2)).toEqual([['c', 'a'], ['b']]);
  });

  it('pages by changeId through changes with one server time', async () => {
    await pushChanges(['c', 'a', 'b']);
    await setTimestamps(owner.householdId, 'serverTime', SERVER_TIME);

    expect(await listPages(null, 2)).toEqual([['a', 'b'], ['c']]);
  });

  it.each([
    ['includes a change at', 0, [['a']]],
    ['excludes a change one microsecond before', 1, []],
  ])(
    '%s a cursor without changeId',
    async (_description, offset, expectedPages) => {
      await pushChanges(['a']);
      await setTimestamps(owner.householdId, 'serverTime', SERVER_TIME);
      const cursor = {
        serverTimeMicroseconds: SERVER_TIME_MICROSECONDS + offset,
        changeId: null,
      };

      expect(await listPages(cursor, 10)).toEqual(expectedPages);
    },
  );
});
