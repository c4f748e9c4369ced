import { screen, type RenderResult } from '@testing-library/react-native';
import { addBill, addNotice, submitBill } from '../household';
import { EMULATOR_SERVER } from '../firebase/sync/emulatorServer';
import { warmUpFunctions } from '../firebase/sync/warmUpFunctions';
import {
  pressButton,
  renderApp,
  typeText,
  waitUntilSheetCloses,
} from '../renderApp';
import { openSyncDevice } from '../syncDevices';

// Both apps stay mounted. `screen` and the actions address the one rendered last.
let ownerApp: RenderResult;
let viewerApp: RenderResult;

async function inviteViewer(): Promise<string> {
  const owner = await openSyncDevice(EMULATOR_SERVER, { isPremium: true });
  const billId = await addBill(owner.context);
  await submitBill(owner.context, billId);
  await addNotice(owner.context, {
    items: [{ billId, reimbursedCents: 6_000 }],
  });

  ownerApp = renderApp(owner);
  await pressButton('Settings');
  await pressButton(/^Set up sync/);
  await pressButton('Turn on sync');
  await pressButton('Continue to invitations');
  await pressButton('Invite a device');
  await typeText('Device name', 'Kitchen tablet');
  await pressButton('Create invitation');
  await waitUntilSheetCloses();
  await pressButton('Share invitation');
  await pressButton('Back');
  await pressButton('Back');
  return owner.files.sharedTexts.join();
}

async function joinAsViewer(invitation: string): Promise<void> {
  viewerApp = renderApp(await openSyncDevice(EMULATOR_SERVER));
  await pressButton('Join your family');
  await typeText('Invitation code', invitation);
  await pressButton('Join');
}

async function openBill(): Promise<void> {
  await pressButton('Bills');
  await pressButton(/Praxis Nord/);
  await screen.findByText('Timeline');
}

function listAmountTexts(app: RenderResult): unknown[] {
  return app.getAllByText(/€/).map(element => element.children);
}

beforeAll(() => warmUpFunctions());

beforeEach(async () => {
  const invitation = await inviteViewer();
  await openBill();
  await joinAsViewer(invitation);
  await openBill();
});

it("shows a viewer the bill with the owner's amounts", () => {
  expect(viewerApp.getByText('€10.00 less than expected')).toBeOnTheScreen();
  expect(listAmountTexts(viewerApp)).toEqual(listAmountTexts(ownerApp));
});

it("shows a viewer none of the owner's edit and delete controls", () => {
  const name = /^(Edit|Delete|Accept|Objection|Copy bill|Mark as)/;

  expect(ownerApp.getAllByRole('button', { name }).length).toBeGreaterThan(4);
  expect(viewerApp.queryAllByRole('button', { name })).toEqual([]);
});
