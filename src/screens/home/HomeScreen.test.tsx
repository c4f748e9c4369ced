import { screen } from '@testing-library/react-native';
import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../../test/household';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

const TASK_TITLE =
  /^(Pay the bill|Submit for benefits|Settle a discrepancy|Follow up)$/;

let device: OpenTestDevice;

async function addOneTaskOfEachKind(): Promise<void> {
  const { context } = device;
  await submitBill(context, await addBill(context), 'benefits', '2026-10-02');
  await addNotice(context, {
    items: [{ billId: await addBill(context), reimbursedCents: 6_000 }],
  });
  await addBill(context, { billDate: '2026-01-10' });
  await addBill(context, { dueDate: '2026-11-25' });
}

beforeEach(async () => {
  device = await openTestDevice();
});

describe('the totals', () => {
  it('open the bills behind them', async () => {
    await addBill(device.context, { provider: 'Praxis Offen' });
    await submitBill(device.context, await addBill(device.context));
    renderApp(device);

    await pressButton('Benefits, Open: €70.00');

    expect(await screen.findByText(/^Praxis/)).toHaveTextContent(
      'Praxis Offen',
    );
  });

  it('have a line for earlier years that opens their bills', async () => {
    await submitBill(device.context, await addBill(device.context));
    await submitBill(
      device.context,
      await addBill(device.context, {
        provider: 'Praxis Vorjahr',
        billDate: '2025-12-20',
      }),
    );
    renderApp(device);

    await pressButton('plus €70.00 from earlier years');

    expect(await screen.findByText(/^Praxis/)).toHaveTextContent(
      'Praxis Vorjahr',
    );
  });

  it('move to the new year when the app returns to the foreground', async () => {
    device = await openTestDevice({ today: '2026-12-31' });
    await addProfile(device.context);
    renderApp(device);
    await screen.findByText('Outstanding for 2026');

    await suspendApp(device, 24 * 60 * 60);

    expect(await screen.findByText('Outstanding for 2027')).toBeOnTheScreen();
  });
});

describe('the bill editor', () => {
  it.each(['Enter a bill', 'Record your first bill'])(
    'opens with one tap on "%s"',
    async buttonName => {
      await addProfile(device.context);
      renderApp(device);

      await pressButton(buttonName);

      expect(await screen.findByText('New bill')).toBeOnTheScreen();
    },
  );
});

describe('the to-do list', () => {
  it('says when there is nothing to do', async () => {
    await addBill(device.context);

    renderApp(device);

    expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
  });

  it("opens the previous year's unsubmitted bills", async () => {
    await addBill(device.context);
    await addBill(device.context, {
      provider: 'Praxis Vorjahr',
      billDate: '2025-12-20',
    });
    renderApp(device);

    await pressButton('Open from 2025');

    expect(await screen.findByText(/^Praxis/)).toHaveTextContent(
      'Praxis Vorjahr',
    );
  });

  it('lists all tasks, most urgent first', async () => {
    await addOneTaskOfEachKind();
    renderApp(device);

    await pressButton('All 4');

    const titles = await screen.findAllByText(TASK_TITLE);
    expect(titles.flatMap(title => title.children)).toEqual([
      'Pay the bill',
      'Submit for benefits',
      'Settle a discrepancy',
      'Follow up',
    ]);
  });

  it.each([
    ['Pay the bill', 'Still to pay'],
    ['Submit for benefits', 'The filing deadline may be near'],
    ['Settle a discrepancy', '€10.00 less than expected'],
    ['Follow up', 'No answer for 52 days'],
  ])('opens the bill for "%s"', async (title, expectedText) => {
    await addOneTaskOfEachKind();
    renderApp(device);
    await pressButton('All 4');

    await pressButton(title);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
