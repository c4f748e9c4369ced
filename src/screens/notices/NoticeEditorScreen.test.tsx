import { screen } from '@testing-library/react-native';
import { openNewNotice } from '../../../test/billScreens';
import { installDatabaseFault } from '../../../test/databaseFaults';
import { addBill, addProfile, submitBill } from '../../../test/household';
import {
  confirmSheet,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

let device: OpenTestDevice;

/** Starts a notice with the submitted bill as its item. */
async function startNotice(): Promise<void> {
  await openNewNotice(device);
  await pressButton('Submission of 2 Nov 2026');
}

async function changeItem(label: string, text: string): Promise<void> {
  await pressButton('Praxis Nord');
  await typeText(label, text);
  await confirmSheet('Apply');
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context, { benefitRate: 70 });
  await submitBill(
    device.context,
    await addBill(device.context, { amountCents: 10_000 }),
  );
});

describe('the items', () => {
  it('can come from a bill that was never submitted', async () => {
    await addBill(device.context, {
      provider: 'Labor West',
      amountCents: 4_550,
    });
    await openNewNotice(device);
    await pressButton('+ Bill');

    await typeText('Search text', '45,50');
    await confirmSheet('Labor West');

    expect(await screen.findByLabelText('Items: €31.85')).toBeOnTheScreen();
  });

  it('take the expected amounts of a newly chosen payer', async () => {
    await startNotice();

    await pressControl('radio', 'Insurer');

    expect(await screen.findByLabelText('Items: €30.00')).toBeOnTheScreen();
  });

  it.each([
    ['Reimbursed amount', '60', '€10.00 less'],
    ['Reimbursed amount', '75', '€5.00 more'],
    ['Claimed amount', '90', 'Different amount'],
  ])('get a badge when "%s" is %s', async (label, text, expectedBadge) => {
    await startNotice();

    await changeItem(label, text);

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
  });

  it('are offered again after their removal', async () => {
    await startNotice();
    await pressButton('Praxis Nord');

    await confirmSheet('Remove item');

    expect(
      await screen.findByText('Submission of 2 Nov 2026'),
    ).toBeOnTheScreen();
  });
});

describe('the item sheet', () => {
  async function typeReason(): Promise<void> {
    await startNotice();
    await pressButton('Praxis Nord');
    await typeText('Reason', 'Capped');
  }

  it('keeps its text after "Keep editing"', async () => {
    await typeReason();

    await pressButton('Dismiss dialog');
    await pressButton('Keep editing');

    await confirmSheet('Apply');
    expect(await screen.findByText('Capped')).toBeOnTheScreen();
  });

  it('leaves the item unchanged after "Discard"', async () => {
    await typeReason();

    await pressButton('Dismiss dialog');
    await confirmSheet('Discard');

    expect(screen.queryByText('Capped')).not.toBeOnTheScreen();
  });

  it('reports an invalid amount before it changes the bill', async () => {
    await typeReason();
    await typeText('Reimbursed amount', '');

    await pressButton('Change bill');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Please fill this in.',
    );
  });
});

describe('the total paid', () => {
  it('is required', async () => {
    await startNotice();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Please fill this in.',
    );
  });

  it.each([
    ['20', 'Matches the total paid: €20.00'],
    ['25', 'Total paid is higher by: €5.00'],
    ['15', 'Total paid is lower by: €5.00'],
  ])(
    'of %s € is checked against 70 € minus 50 € withheld',
    async (totalText, expectedLabel) => {
      await startNotice();
      await typeText('Deductible withheld', '50');

      await typeText('Total paid', totalText);

      expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('can be saved with a difference, which the list shows', async () => {
    await startNotice();
    await typeText('Total paid', '65');

    await pressButton('Save');

    await pressButton('Notices');
    expect(await screen.findByText('Total differs by €5.00')).toBeOnTheScreen();
  });
});

describe('the deductible', () => {
  it.each([
    ['Save these amounts', '€70.00'],
    ['Save as entered', '€20.00'],
  ])(
    'already subtracted from an item: "%s" stores %s',
    async (buttonName, expectedAmount) => {
      await startNotice();
      await changeItem('Reimbursed amount', '20');
      await typeText('Total paid', '20');
      await typeText('Deductible withheld', '50');

      await pressButton('Save');
      await confirmSheet(buttonName);

      expect(
        await screen.findByLabelText(`Benefits, Reimbursed: ${expectedAmount}`),
      ).toBeOnTheScreen();
    },
  );

  it('can be withheld for two years', async () => {
    await startNotice();
    await typeText('Total paid', '20');
    await typeText('Deductible withheld', '30');
    await pressButton('Change year');
    await pressButton('+ Second year');
    await typeText('Withheld for 2025', '20');

    await pressButton('Save');

    await pressButton('Notices');
    await pressButton('Benefits notice');
    expect(
      await screen.findByText('€30.00 withheld for 2026'),
    ).toBeOnTheScreen();
    expect(screen.getByText('€20.00 withheld for 2025')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  it('shows its cause and keeps the input', async () => {
    const fault = installDatabaseFault(device);
    await startNotice();
    await typeText('Total paid', '70');
    fault.statementPattern = /^insert/i;

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /out of storage/,
    );
    expect(screen.getByLabelText('Total paid')).toHaveDisplayValue('70');
  });
});
