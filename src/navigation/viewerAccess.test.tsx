import { screen } from '@testing-library/react-native';
import { addBill, addNotice } from '../../test/household';
import { pressButton, renderApp } from '../../test/renderApp';
import { openTestDevice } from '../../test/testDevice';
import { updateDeviceState } from '../db/deviceState';

const EDIT_CONTROL =
  /^(Accept|Add |Copy|Delete|Edit|Enter|Log |Mark as|Objection|Record|Scan|Select|Undo)/;

describe('a viewer device', () => {
  it.each([
    { screenName: 'Home', buttonNames: [], expectedText: 'To do' },
    {
      screenName: 'the bill list',
      buttonNames: ['Bills'],
      expectedText: 'October 2026',
    },
    {
      screenName: 'a bill',
      buttonNames: ['Bills', 'Praxis Nord'],
      expectedText: 'Timeline',
    },
    {
      screenName: 'the transfer sheet',
      buttonNames: ['Pay the bill', 'Transfer'],
      expectedText: 'Recipient',
    },
    {
      screenName: 'the notice list',
      buttonNames: ['Notices'],
      expectedText: 'Benefits notice',
    },
    {
      screenName: 'a notice',
      buttonNames: ['Notices', 'Benefits notice'],
      expectedText: 'Matches the total paid',
    },
    {
      screenName: 'the profile list',
      buttonNames: ['Profiles'],
      expectedText: 'Anna',
    },
    {
      screenName: "a profile's bills",
      buttonNames: ['Profiles', 'Anna'],
      expectedText: 'October 2026',
    },
  ])(
    'shows no edit control on $screenName',
    async ({ buttonNames, expectedText }) => {
      const device = await openTestDevice();
      const billId = await addBill(device.context, {
        dueDate: '2026-12-01',
        iban: 'DE89370400440532013000',
      });
      await addNotice(device.context, {
        items: [{ billId, reimbursedCents: 6_000 }],
      });
      await updateDeviceState(device.context.database, { syncRole: 'viewer' });
      renderApp(device);

      for (const name of buttonNames) {
        await pressButton(name);
      }

      await screen.findByText(expectedText);
      expect(
        screen.queryByRole('button', { name: EDIT_CONTROL }),
      ).not.toBeOnTheScreen();
    },
  );
});
