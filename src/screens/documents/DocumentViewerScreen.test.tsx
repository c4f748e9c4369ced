import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import {
  addDraftDocument,
  getStoredPath,
  listCacheNames,
} from '../../../test/documents';
import { enableLock, findButton } from '../../../test/documentScreens';
import { addBill } from '../../../test/household';
import { pressButton, renderApp, suspendApp } from '../../../test/renderApp';
import {
  openMember,
  openOwner,
  shareCloudDirectory,
  syncDevices,
} from '../../../test/syncDevices';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';

describe('DocumentViewerScreen, with an image and a PDF,', () => {
  let device: OpenTestDevice;
  let imagePath: string;

  beforeEach(async () => {
    device = await openTestDevice();
    const image = await addDraftDocument(device.context, 'scan-upright.jpg');
    const pdf = await addDraftDocument(device.context, 'image-only.pdf');
    await addBill(device.context, { documentIds: [image.id, pdf.id] });
    imagePath = getStoredPath(device.context, image.id);
  });

  async function openViewer(): Promise<void> {
    renderApp(device);
    await pressButton('Bills');
    await pressButton(/Praxis Nord/);
    await pressButton('View documents, 2 pages');
  }

  async function openPdf(): Promise<void> {
    await openViewer();
    await pressButton('Next document');
    await screen.findByLabelText('PDF view');
  }

  it('shows the image without a plaintext file', async () => {
    await openViewer();

    expect(await screen.findByLabelText('scan-upright.jpg')).toBeOnTheScreen();
    expect(listCacheNames(device.context)).toEqual([]);
  });

  it('resets the zoom when it changes the document', async () => {
    await openViewer();
    await pressButton('Zoom in');
    await findButton('Zoom out');

    await pressButton('Next document');
    await pressButton('Previous document');

    expect(await findButton('Zoom in')).toBeOnTheScreen();
  });

  it.each(['Close', 'Previous document'])(
    'removes the plaintext PDF after "%s"',
    async buttonName => {
      await openPdf();

      await pressButton(buttonName);

      await waitFor(() => expect(listCacheNames(device.context)).toEqual([]));
    },
  );

  it('removes the plaintext PDF when the app locks', async () => {
    await enableLock(device);
    await openPdf();

    await suspendApp(device, 61);

    await waitFor(() => expect(listCacheNames(device.context)).toEqual([]));
  });

  it('reports a damaged file', async () => {
    truncateSync(imagePath, 100);

    await openViewer();

    expect(await screen.findByText('Document damaged')).toBeOnTheScreen();
  });

  it('shows a missing file once it arrives', async () => {
    const ciphertext = readFileSync(imagePath);
    rmSync(imagePath);
    await openViewer();
    await screen.findByText('Not on this device');

    writeFileSync(imagePath, ciphertext);
    // The purchase causes a commit in the running app, as a sync does.
    device.controls.updateState({ purchaseId: 'purchase' });
    await suspendApp(device, 1);

    expect(await screen.findByLabelText('scan-upright.jpg')).toBeOnTheScreen();
  });

  it('retries after a failed read', async () => {
    const readFile = jest
      .spyOn(device.platform.fileSystem, 'readFile')
      .mockRejectedValue(new Error('I/O error'));
    await openViewer();
    await findButton('Try again');
    readFile.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByLabelText('scan-upright.jpg')).toBeOnTheScreen();
  });
});

it("shows a viewer the owner's PDF after it picks the cloud directory", async () => {
  const owner = await openOwner();
  const pdf = await addDraftDocument(owner.context, 'image-only.pdf');
  await addBill(owner.context, { documentIds: [pdf.id] });
  await shareCloudDirectory(owner);
  const viewer = await openMember(owner, 'viewer');
  await syncDevices(owner, viewer);
  renderApp(viewer);
  await pressButton('Bills');
  await pressButton(/Praxis Nord/);
  await pressButton('View document, 1 page');

  await pressButton('Choose cloud folder');

  expect(await screen.findByLabelText('PDF view')).toBeOnTheScreen();
});
