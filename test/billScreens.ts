import { screen, within } from '@testing-library/react-native';
import { getFixturePath } from './fixtures/readFixture';
import { pressButton, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

export async function openBillList(device: TestDevice): Promise<void> {
  renderApp(device);
  await pressButton('Bills');
}

/** Opens the only bill from "Praxis Nord". */
export async function openBillDetail(device: TestDevice): Promise<void> {
  await openBillList(device);
  await pressButton(/Praxis Nord/);
  await screen.findByText('Timeline');
}

export async function openNewBill(device: TestDevice): Promise<void> {
  await openBillList(device);
  await pressButton(/^(Add bill|Enter by hand)$/);
  await screen.findByText('New bill');
}

export async function openNewNotice(device: TestDevice): Promise<void> {
  renderApp(device);
  await pressButton('Log a notice');
}

/** Opens the only notice from the benefits office. */
export async function openNoticeDetail(device: TestDevice): Promise<void> {
  renderApp(device);
  await pressButton('Notices');
  await pressButton('Benefits notice');
  await screen.findByRole('heading', { name: 'Items' });
}

/** `fixturePath` is relative to test/fixtures. */
export async function attachPdf(
  { files }: TestDevice,
  fixturePath: string,
): Promise<void> {
  files.pickedPaths = [getFixturePath(fixturePath)];
  await pressButton('Choose PDF');
}

/** Queries one payer's card on the bill detail screen. */
export async function findClaimCard(payerName: 'Benefits' | 'Insurer') {
  return within(await screen.findByLabelText(payerName));
}
