import { screen } from '@testing-library/react-native';
import { openNewNotice } from '../../../test/billScreens';
import { addBill, submitBill } from '../../../test/household';
import { pressButton, pressControl, typeText } from '../../../test/renderApp';
import { openTestDevice } from '../../../test/testDevice';

const ROW_COUNT = 20;

/** A row's title receives a new props object each time that the row renders. */
function getRowTitleProps(): unknown[] {
  return screen
    .getAllByText(/^Praxis \d+$/, { includeHiddenElements: true })
    .map(title => title.props);
}

function countUnchangedRows(previousProps: unknown[]): number {
  return getRowTitleProps().filter(props => previousProps.includes(props))
    .length;
}

beforeEach(async () => {
  const device = await openTestDevice({ isPremium: true });
  const providers = Array.from(
    { length: ROW_COUNT },
    (_, rowIndex) => `Praxis ${rowIndex}`,
  );
  for (const provider of [...providers, 'Labor West']) {
    await submitBill(
      device.context,
      await addBill(device.context, { provider }),
    );
  }
  await openNewNotice(device);
  await pressButton(/^Submission of/);
});

describe("a notice's item rows", () => {
  it.each(['Total paid', 'Deductible withheld', 'Note'])(
    'do not re-render while the user types in "%s"',
    async label => {
      const previousProps = getRowTitleProps();

      await typeText(label, '150');

      expect(countUnchangedRows(previousProps)).toBe(ROW_COUNT);
    },
  );

  it('do not re-render while the user types in another item', async () => {
    await pressButton('Labor West');
    const previousProps = getRowTitleProps();

    await typeText('Reimbursed amount', '60');

    expect(countUnchangedRows(previousProps)).toBe(ROW_COUNT);
  });

  it('re-render when the payer changes', async () => {
    const previousProps = getRowTitleProps();

    await pressControl('radio', 'Insurer');

    expect(countUnchangedRows(previousProps)).toBe(0);
  });
});
