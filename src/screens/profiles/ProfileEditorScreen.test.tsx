import { screen } from '@testing-library/react-native';
import { addBill, addProfile } from '../../../test/household';
import {
  confirmSheet,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitUntilTextDisappears,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

let device: OpenTestDevice;

async function openProfile(name: string): Promise<void> {
  renderApp(device);
  await pressButton('Profiles');
  await pressButton(name);
}

async function changeBenefitRate(rateText: string): Promise<void> {
  await openProfile('Anna');
  await typeText('Benefit rate', rateText);
  await pressButton('Save');
}

beforeEach(async () => {
  device = await openTestDevice();
  await addProfile(device.context, { name: 'Anna', benefitRate: 70 });
});

describe('the profile editor', () => {
  it('adds a profile whose insurer rate defaults to the remainder', async () => {
    renderApp(device);
    await pressButton('Profiles');
    await pressButton('Add profile');

    await typeText('Name', 'Mia');
    await typeText('Benefit rate', '80');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Mia' }),
    ).toHaveTextContent(/Insurer 20%/);
  });

  it('fills both rates from a usual benefit rate', async () => {
    await openProfile('Anna');

    await pressControl('radio', '80%');

    expect(screen.getByLabelText('Benefit rate')).toHaveDisplayValue('80');
    expect(screen.getByLabelText('Insurer rate')).toHaveDisplayValue('20');
  });

  it('warns when the rates exceed 100 %', async () => {
    await openProfile('Anna');

    await typeText('Insurer rate', '50');

    expect(await screen.findByText(/more than 100%/)).toBeOnTheScreen();
  });

  it('does not say that an invalid rate can be saved', async () => {
    await changeBenefitRate('170');

    await screen.findByText('Enter a whole number from 0 to 100.');
    expect(screen.queryByText(/You can still save/)).not.toBeOnTheScreen();
  });

  it('saves rates that exceed 100 %', async () => {
    await openProfile('Anna');
    await typeText('Insurer rate', '50');

    await pressButton('Save');
    await confirmSheet('Change rates');

    expect(await screen.findByText('Insurer 50%')).toBeOnTheScreen();
  });
});

describe('a rate change', () => {
  beforeEach(() => addBill(device.context, { billDate: '2026-10-01' }));

  it('leaves earlier bills unchanged by default', async () => {
    await changeBenefitRate('50');

    await confirmSheet('Change rates');

    await pressButton('Back');
    expect(
      await screen.findByLabelText('Benefits, Open: €70.00'),
    ).toBeOnTheScreen();
  });

  it('says how many bills its date affects', async () => {
    await changeBenefitRate('50');

    await pickDate('Valid from', '2026-10-01');

    expect(
      await screen.findByText('This changes 1 recorded bill.'),
    ).toBeOnTheScreen();
  });

  it('changes all bills when the rates always applied', async () => {
    await changeBenefitRate('50');

    await pressControl('switch', 'They always applied');
    await confirmSheet('Change rates');

    await pressButton('Back');
    expect(
      await screen.findByLabelText('Benefits, Open: €50.00'),
    ).toBeOnTheScreen();
  });

  it('keeps the earlier rates in the history', async () => {
    await changeBenefitRate('50');
    await confirmSheet('Change rates');

    await pressButton('Anna');

    expect(
      await screen.findByText('Benefits 70% · Insurer 30%'),
    ).toBeOnTheScreen();
    expect(screen.getByText('until 22 Nov 2026')).toBeOnTheScreen();
  });
});

describe('deleting a profile', () => {
  it('is blocked while the profile has bills', async () => {
    await addBill(device.context);
    await openProfile('Anna');

    await pressButton('Delete');

    expect(
      await screen.findByText('Cannot delete this profile'),
    ).toBeOnTheScreen();
  });

  it('removes it from the list after a confirmation', async () => {
    await addProfile(device.context, { name: 'Mia' });
    await openProfile('Mia');

    await pressButton('Delete');
    await confirmSheet('Yes, delete');

    expect(await screen.findByText('Anna')).toBeOnTheScreen();
    await waitUntilTextDisappears('Mia');
  });

  it('returns to first run after the last profile', async () => {
    await openProfile('Anna');

    await pressButton('Delete');
    await confirmSheet('Yes, delete');

    expect(await screen.findByText('Got it, let’s start')).toBeOnTheScreen();
  });
});
