import { screen, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { getStoredPath } from '../../../test/documents';
import { addTextPdf } from '../../../test/export/exportDocuments';
import { addBill, addProfile } from '../../../test/household';
import { savePlan } from '../../../test/premium';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import {
  openTestDevice,
  type OpenTestDevice,
  type TestDeviceOptions,
} from '../../../test/testDevice';
import { updateDeviceState } from '../../db/deviceState';

async function openDeviceWithBill(
  options: TestDeviceOptions = { isPremium: true },
  documentBytes = 0,
) {
  const device = await openTestDevice(options);
  const documentId = await addTextPdf(device.context, 'Bill', documentBytes);
  await addBill(device.context, { documentIds: [documentId] });
  return device;
}

async function openExportScreen(device: OpenTestDevice): Promise<void> {
  renderApp(device);
  await pressButton('Export');
}

describe('the package export', () => {
  it('marks the shared bills as submitted on request', async () => {
    await openExportScreen(await openDeviceWithBill());

    await pressButton('Share 1 package');
    await pressButton('Save submission');

    expect(await screen.findByText('Nothing to export')).toBeOnTheScreen();
  });

  it('continues after a free user buys Premium', async () => {
    const device = await openDeviceWithBill({ isPremium: false });
    await openExportScreen(device);

    await pressButton('Share 1 package');
    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect(await screen.findByText(/Did you send the files/)).toBeOnTheScreen();
  });

  it('preselects the insurer for a household without benefits', async () => {
    const device = await openTestDevice();
    await addProfile(device.context, { benefitRate: 0, insurerRate: 100 });

    await openExportScreen(device);

    expect(
      await screen.findByRole('button', { name: /^Recipient/ }),
    ).toHaveTextContent(/Insurer/);
  });

  it('leaves out a deselected bill', async () => {
    const device = await openDeviceWithBill();
    const documentId = await addTextPdf(device.context, 'Receipt');
    await addBill(device.context, {
      provider: 'Pharmacy',
      documentIds: [documentId],
    });
    await openExportScreen(device);

    await pressButton('Select');
    await pressControl('checkbox', /^Pharmacy/);
    await pressButton('Done');

    expect(await screen.findByText('1 bill in 1 package')).toBeOnTheScreen();
  });

  it('warns about a document over the limit', async () => {
    await openExportScreen(await openDeviceWithBill({}, 1_100_000));

    await pressButton(/^Size per file/);
    await typeText('Maximum size', '1');
    await pressButton('Apply');

    expect(
      await screen.findByText(/1 document is larger than 1\sMB/),
    ).toBeOnTheScreen();
  });

  it('refuses a limit above 50 MB', async () => {
    await openExportScreen(await openDeviceWithBill());

    await pressButton(/^Size per file/);
    await typeText('Maximum size', '51');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('asks before discarding a changed limit', async () => {
    await openExportScreen(await openDeviceWithBill());

    await pressButton(/^Size per file/);
    await typeText('Maximum size', '7');
    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('warns before sharing that the insurer package may cost the refund', async () => {
    const device = await openDeviceWithBill();
    await savePlan(device.context, { expectedRefundCents: 40_000 });
    await openExportScreen(device);

    await pressButton(/^Recipient/);
    await pressControl('radio', 'Insurer');

    expect(
      await screen.findByText(/may cost the expected €400.00/),
    ).toBeOnTheScreen();
  });

  it('names a document that is not on this device', async () => {
    const device = await openTestDevice({ isPremium: true });
    const documentId = await addTextPdf(device.context, 'Receipt');
    rmSync(getStoredPath(device.context, documentId));
    await addBill(device.context, { documentIds: [documentId] });
    await openExportScreen(device);

    await pressButton('Share 1 package');

    expect(
      await screen.findByText(
        /Receipt.pdf: The document is not on this device/,
      ),
    ).toBeOnTheScreen();
  });

  it('opens the editor of a bill without a document', async () => {
    const device = await openTestDevice();
    await addBill(device.context, { provider: 'Pharmacy' });
    await openExportScreen(device);

    await pressButton('Add documents');
    await pressButton(/^Pharmacy/);

    expect(await screen.findByDisplayValue('Pharmacy')).toBeOnTheScreen();
  });
});

describe('on a viewer device', () => {
  let device: OpenTestDevice;

  beforeEach(async () => {
    device = await openDeviceWithBill();
    await addBill(device.context, { provider: 'Pharmacy' });
    await updateDeviceState(device.context.database, { syncRole: 'viewer' });
    await openExportScreen(device);
  });

  it('offers no editor for a bill without a document', async () => {
    await pressButton('View');

    expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Pharmacy/ })).toBeNull();
  });

  it('does not offer to mark shared bills as submitted', async () => {
    await pressButton('Share 1 package');
    await waitFor(() => expect(device.files.sharedPaths).toHaveLength(1));
    await screen.findByRole('button', { name: 'Share 1 package' });

    expect(screen.queryByText(/Did you send the files/)).toBeNull();
  });
});

describe('the tax summary', () => {
  it.each([
    ['Share PDF', 'Tax-summary-2026.pdf'],
    ['Share as a table (CSV)', 'Tax-summary-2026.csv'],
  ])('"%s" shares %s', async (buttonName, expectedFileName) => {
    const device = await openDeviceWithBill();
    await openExportScreen(device);

    await pressControl('radio', 'Tax summary');
    await pressButton(buttonName);

    await waitFor(() =>
      expect(device.files.sharedPaths).toEqual([
        expect.stringContaining(expectedFileName),
      ]),
    );
  });

  it('opens on the previous year in January', async () => {
    const device = await openTestDevice({ today: '2027-01-09' });
    await addBill(device.context, { billDate: '2026-12-20' });
    await addBill(device.context, { billDate: '2027-01-04' });
    await openExportScreen(device);

    await pressControl('radio', 'Tax summary');

    expect(await screen.findByText('Out-of-pocket 2026')).toBeOnTheScreen();
  });

  it('says how many bills lack a payment date', async () => {
    await openExportScreen(await openDeviceWithBill());

    await pressControl('radio', 'Tax summary');
    await pressButton(/^Group by/);
    await pressControl('radio', /^Payment date/);

    expect(
      await screen.findByText(/1 bill from 2026 has no payment date/),
    ).toBeOnTheScreen();
  });
});
