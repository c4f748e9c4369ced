import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openBillList } from '../../../test/billScreens';
import { installDatabaseFault } from '../../../test/databaseFaults';
import { enableLock } from '../../../test/documentScreens';
import { addBill, addNotice, addProfile } from '../../../test/household';
import { addBills } from '../../../test/premium';
import {
  chooseOption,
  confirmSheet,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
  suspendApp,
  typeText,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { PAGE_SIZE } from '../../services/paging';

let device: OpenTestDevice;

async function expectListedProviders(
  expectedProviders: string[],
): Promise<void> {
  await waitFor(() =>
    expect(
      screen.queryAllByText(/^Praxis/).flatMap(text => text.children),
    ).toEqual(expectedProviders),
  );
}

beforeEach(async () => {
  device = await openTestDevice({ isPremium: true });
});

describe('filters and search', () => {
  beforeEach(async () => {
    const { context } = device;
    await addBill(context, {
      provider: 'Praxis Vorjahr',
      billDate: '2025-12-20',
      holdForRefund: true,
    });
    await addBill(context, {
      provider: 'Praxis Süd',
      profileId: await addProfile(context, { name: 'Mia' }),
      amountCents: 14_235,
      billDate: '2026-11-18',
      dueDate: '2026-12-01',
    });
    const billId = await addBill(context, {
      provider: 'Praxis Nord',
      billDate: '2026-10-01',
    });
    await addNotice(context, { items: [{ billId, reimbursedCents: 6_000 }] });
  });

  it.each([
    ['Period', 'This year', ['Praxis Süd', 'Praxis Nord']],
    ['Period', 'Last year', ['Praxis Vorjahr']],
    ['Profile', 'Mia', ['Praxis Süd']],
    ['Benefits', 'Partly reimbursed', ['Praxis Nord']],
    ['Insurer', 'Held back', ['Praxis Vorjahr']],
  ])('filters by %s: %s', async (chipName, optionName, expectedProviders) => {
    await openBillList(device);

    await chooseOption(chipName, optionName);

    await expectListedProviders(expectedProviders);
  });

  it.each([
    ['Unpaid', 'Praxis Süd'],
    ['Discrepancy', 'Praxis Nord'],
  ])('filters by %s', async (chipName, expectedProvider) => {
    await openBillList(device);

    await pressControl('checkbox', chipName);

    await expectListedProviders([expectedProvider]);
  });

  it('filters by a custom range', async () => {
    await openBillList(device);
    await pressButton('Period');
    await pressControl('radio', 'Custom range');

    await pickDate('From', '2026-10-01');
    await pickDate('Until', '2026-10-31');
    await confirmSheet('Show bills');

    await expectListedProviders(['Praxis Nord']);
  });

  it('removes a filter with its chip', async () => {
    await openBillList(device);
    await chooseOption('Profile', 'Mia');

    await pressButton('Clear Mia');

    await expectListedProviders([
      'Praxis Süd',
      'Praxis Nord',
      'Praxis Vorjahr',
    ]);
  });

  it.each(['süd', 'Mia', '142,35'])(
    'finds a bill by "%s"',
    async searchText => {
      await openBillList(device);
      await pressButton('Search');

      await typeText('Search text', searchText);

      await expectListedProviders(['Praxis Süd']);
    },
  );

  it('offers all bills when nothing matches', async () => {
    await openBillList(device);
    await pressButton('Search');
    await typeText('Search text', 'Tierarzt');

    await pressButton('Show all bills');

    await expectListedProviders([
      'Praxis Süd',
      'Praxis Nord',
      'Praxis Vorjahr',
    ]);
  });
});

describe('loading', () => {
  it('loads the next page at the end of the list', async () => {
    await addBills(device.context, PAGE_SIZE);
    await addBill(device.context, {
      provider: 'Labor Vorjahr',
      billDate: '2025-12-20',
    });
    await openBillList(device);
    const header = await screen.findByText('October 2026');
    expect(screen.queryByText('Labor Vorjahr')).not.toBeOnTheScreen();

    // Without dimensions, the list renders only its first ten rows.
    const size = { width: 390, height: 5_000 };
    await fireEventAsync(header, 'contentSizeChange', size.width, size.height);
    await fireEventAsync.scroll(header, {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: size,
        layoutMeasurement: size,
      },
    });
    await fireEventAsync(header, 'endReached');

    expect(await screen.findByText('Labor Vorjahr')).toBeOnTheScreen();
  });

  it('offers a retry after a failed query', async () => {
    await addBill(device.context);
    const fault = installDatabaseFault(device);
    renderApp(device);
    await screen.findByText('To do');
    fault.statementPattern = /^select/i;
    await pressButton('Bills');
    await screen.findByText('This cannot be shown');

    fault.statementPattern = null;
    await pressButton('Try again');

    await expectListedProviders(['Praxis Nord']);
  });
});

describe('selection', () => {
  it('starts with a long press', async () => {
    await addBill(device.context);
    await openBillList(device);

    await fireEventAsync(await screen.findByText('Praxis Nord'), 'longPress');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('includes the pages that are not loaded in "Select all"', async () => {
    await addBills(device.context, PAGE_SIZE + 1);
    await openBillList(device);
    await pressButton('Select');

    await pressButton('Select all');

    expect(
      await screen.findByText(`${PAGE_SIZE + 1} selected`),
    ).toBeOnTheScreen();
  });

  it('marks only the selected bills paid', async () => {
    await addBill(device.context, {
      provider: 'Praxis Nord',
      dueDate: '2026-12-01',
    });
    await addBill(device.context, {
      provider: 'Praxis Süd',
      dueDate: '2026-12-01',
    });
    await openBillList(device);
    await pressButton('Select');
    await pressControl('checkbox', 'Praxis Nord');

    await pressButton('Mark as paid');
    await confirmSheet('Save payment');

    await pressControl('checkbox', 'Unpaid');
    await expectListedProviders(['Praxis Süd']);
  });

  it('does not keep the app lock from returning to Home', async () => {
    await addBill(device.context);
    await enableLock(device);
    await openBillList(device);
    await pressButton('Select');

    await suspendApp(device, 61);

    expect(await screen.findByText('Outstanding for 2026')).toBeOnTheScreen();
  });
});
