import { screen } from '@testing-library/react-native';
import { openBillDetail, openNewBill } from '../../../test/billScreens';
import { installDatabaseFault } from '../../../test/databaseFaults';
import { addBill, addProfile } from '../../../test/household';
import {
  confirmSheet,
  pickDate,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

const PAYMENT_SECTION = 'Payment, reminder, note';

let device: OpenTestDevice;

async function enterBill(amountText = '100'): Promise<void> {
  await openNewBill(device);
  await typeText('Provider', 'Praxis Süd');
  await typeText('Amount', amountText);
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context);
});

describe('validation', () => {
  it.each([
    ['', /^Please fill this in/],
    ['0', /must be more than 0/],
    ['-5', /^Enter an amount like 1,234\.56/],
    ['1.500', /^Enter an amount like 1,234\.56/],
  ])(
    'names the error in the amount "%s"',
    async (amountText, expectedError) => {
      await enterBill(amountText);

      await pressButton('Save');

      expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    },
  );

  it('keeps everything that was typed', async () => {
    await enterBill('1,2,3');

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Praxis Süd');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,2,3');
  });

  it('requires a choice of person in a family', async () => {
    await addProfile(device.context, { name: 'Mia' });
    await enterBill();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Please choose a person.',
    );
  });

  it('reopens a collapsed section with its invalid text', async () => {
    await enterBill();
    await pressButton(PAYMENT_SECTION);
    await typeText('Amount to transfer', '1,2,3');
    await pressButton(PAYMENT_SECTION);

    await pressButton('Save');

    expect(
      await screen.findByLabelText('Amount to transfer'),
    ).toHaveDisplayValue('1,2,3');
  });

  it('rejects an IBAN with an incorrect check digit', async () => {
    await enterBill();
    await pressButton(PAYMENT_SECTION);
    await typeText('IBAN', 'DE88370400440532013000');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^This IBAN is not valid/,
    );
  });

  it('accepts an IBAN with spaces and in lower case', async () => {
    await enterBill();
    await pressButton(PAYMENT_SECTION);
    await typeText('IBAN', 'de89 3704 0044 0532 0130 00');

    await pressButton('Save');

    await pressButton('Transfer');
    expect(
      await screen.findByText('DE89 3704 0044 0532 0130 00'),
    ).toBeOnTheScreen();
  });

  it('warns of a bill with the same person, amount and date', async () => {
    await addBill(device.context, {
      amountCents: 10_000,
      billDate: '2026-10-01',
    });
    await enterBill('100');

    await pickDate('Bill date', '2026-10-01');

    expect(
      await screen.findByText('Possibly already recorded'),
    ).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  it('shows its cause and keeps the input', async () => {
    const fault = installDatabaseFault(device);
    await enterBill();
    fault.statementPattern = /^insert/i;

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /out of storage/,
    );
    expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Praxis Süd');
  });

  it('stores the bill once when it is repeated', async () => {
    const fault = installDatabaseFault(device);
    await enterBill();
    fault.statementPattern = /^commit/i;
    await pressButton('Save');
    await screen.findByRole('alert');

    fault.statementPattern = null;
    await pressButton('Save');

    await pressButton('Back');
    expect(await screen.findAllByText('Praxis Süd')).toHaveLength(1);
  });
});

describe('closing', () => {
  it('does not ask when nothing was typed', async () => {
    await openNewBill(device);

    await pressButton('Close');

    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  });

  it('keeps the input after "Keep editing"', async () => {
    await enterBill();

    await pressButton('Close');
    await confirmSheet('Keep editing');

    expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Praxis Süd');
  });

  it('saves nothing after "Discard"', async () => {
    await enterBill();

    await pressButton('Close');
    await confirmSheet('Discard');

    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
  });
});

describe('the expected shares', () => {
  it('follow the eligible amount', async () => {
    await enterBill('4500');
    await pressButton('Treatment date and rates');

    await typeText('Eligible amount', '1526,15');

    expect(
      await screen.findByLabelText('Benefits 70%: €1,068.31'),
    ).toBeOnTheScreen();
  });

  it('follow rates that are overridden for the bill', async () => {
    await enterBill('7000');
    await pressButton('Treatment date and rates');
    await pressControl('switch', 'Different rates for this bill');

    await typeText('Benefit rate', '100');

    expect(
      await screen.findByLabelText('Benefits 100%: €7,000.00'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Insurer 0%: €0.00')).toBeOnTheScreen();
  });

  it('are recalculated after an edit', async () => {
    await addBill(device.context);
    await openBillDetail(device);
    await pressButton('Edit');

    await typeText('Amount', '200');
    await pressButton('Save');

    expect(await screen.findByLabelText('Expected: €140.00')).toBeOnTheScreen();
  });
});

describe('a copied bill', () => {
  it("is a new bill with today's date and without the payment", async () => {
    await addBill(device.context, {
      category: 'dentist',
      paidDate: '2026-10-05',
    });
    await openBillDetail(device);

    await pressButton('Copy bill');
    await pressButton('Save');

    expect(
      await screen.findByText('Anna · Dentist · 23 Nov 2026'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Paid/)).not.toBeOnTheScreen();
  });
});
