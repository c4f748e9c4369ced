import { screen } from '@testing-library/react-native';
import {
  enableLock,
  findButton,
  openEditorWithScan,
  openFileFromOtherApp,
  openHome,
  SCAN_THUMBNAIL,
} from '../../../test/documentScreens';
import { addBill } from '../../../test/household';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';
import { openTestDevice } from '../../../test/testDevice';
import { updateDeviceState } from '../../db/deviceState';

const BILL_OPTION = /From a practice/;
const NOTICE_OPTION = /From the benefits office/;

describe('a PDF from another app', () => {
  it.each([
    ['New bill', BILL_OPTION],
    ['New notice', NOTICE_OPTION],
  ])('is attached to the editor "%s"', async (expectedTitle, option) => {
    const device = await openTestDevice();
    await openHome(device);

    await openFileFromOtherApp(device, 'image-only.pdf');
    await pressButton(option);

    expect(await findButton('View image-only.pdf')).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  it('keeps a draft that is already open', async () => {
    const device = await openTestDevice();
    await openEditorWithScan(device);
    await openFileFromOtherApp(device, 'image-only.pdf');
    await pressButton(BILL_OPTION);
    await findButton('View image-only.pdf');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await findButton(SCAN_THUMBNAIL)).toBeOnTheScreen();
  });

  it('is offered after the previous file', async () => {
    const device = await openTestDevice();
    await openHome(device);
    await openFileFromOtherApp(device, 'image-only.pdf');
    await openFileFromOtherApp(device, 'rotated-90.pdf');

    await pressButton(BILL_OPTION);

    expect(await screen.findByText(/^rotated-90\.pdf/)).toBeOnTheScreen();
  });

  it('is offered after unlocking', async () => {
    const device = await openTestDevice();
    await enableLock(device);
    await openHome(device);
    device.controls.updateState({ authenticationResult: 'cancelled' });
    await suspendApp(device, 61);
    await openFileFromOtherApp(device, 'image-only.pdf');

    device.controls.updateState({ authenticationResult: 'success' });
    await pressButton(/^Unlock/);

    expect(await findButton(BILL_OPTION)).toBeOnTheScreen();
  });

  it('becomes the eleventh bill after a purchase on the paywall', async () => {
    const device = await openTestDevice();
    for (let billCount = 0; billCount < 10; billCount++) {
      await addBill(device.context);
    }
    renderApp(device);
    await openFileFromOtherApp(device, 'image-only.pdf');

    await pressButton(BILL_OPTION);
    await pressButton(/14[.,]99/);
    await pressButton('Continue');

    expect(await findButton('View image-only.pdf')).toBeOnTheScreen();
  });

  it('is refused on a viewer device', async () => {
    const device = await openTestDevice();
    await updateDeviceState(device.context.database, { syncRole: 'viewer' });
    renderApp(device);

    await openFileFromOtherApp(device, 'image-only.pdf');

    expect(
      await screen.findByRole('alert', { name: /read/ }),
    ).toBeOnTheScreen();
  });
});
