import { createBackup } from '../../../test/backups';
import { addBill } from '../../../test/household';
import { openTestDevice, TODAY } from '../../../test/testDevice';
import { addCalendarDays } from '../../domain/calendarDate';
import type { ServiceContext } from '../context';
import {
  confirmBackupSaved,
  dismissBackupHint,
  getBackupStatus,
} from './backupStatus';

const DAY_MS = 24 * 60 * 60 * 1000;
const DELAY_CASES = [
  { dayCount: 89, expected: false },
  { dayCount: 90, expected: true },
];

async function isHintDueAfter(
  context: ServiceContext,
  dayCount: number,
): Promise<boolean> {
  return (await getBackupStatus(context, addCalendarDays(TODAY, dayCount)))
    .isHintDue;
}

describe('lastBackupDate', () => {
  it('is null until the user confirms that the file is saved', async () => {
    const { context } = await openTestDevice();

    await createBackup(context);

    expect(await getBackupStatus(context, TODAY)).toMatchObject({
      lastBackupDate: null,
    });
  });

  it('is the date of the confirmed backup', async () => {
    const { context } = await openTestDevice();

    await confirmBackupSaved(context, context.platform.clock.getTime());

    expect(await getBackupStatus(context, TODAY)).toMatchObject({
      lastBackupDate: TODAY,
    });
  });
});

describe('isHintDue', () => {
  it.each(DELAY_CASES)(
    'is $expected $dayCount days after a change',
    async ({ dayCount, expected }) => {
      const { context } = await openTestDevice();

      await addBill(context);

      expect(await isHintDueAfter(context, dayCount)).toBe(expected);
    },
  );

  it.each(DELAY_CASES)(
    'is $expected $dayCount days after a dismissal',
    async ({ dayCount, expected }) => {
      const { context, controls } = await openTestDevice();
      await addBill(context);
      controls.updateState({ clockOffsetMs: 100 * DAY_MS });

      await dismissBackupHint(context);

      expect(await isHintDueAfter(context, 100 + dayCount)).toBe(expected);
    },
  );

  it('is false while nothing has changed since the backup', async () => {
    const { context } = await openTestDevice();
    await addBill(context);

    await confirmBackupSaved(context, context.platform.clock.getTime());

    expect(await isHintDueAfter(context, 365)).toBe(false);
  });
});
