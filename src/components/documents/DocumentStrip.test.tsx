import { screen } from '@testing-library/react-native';
import {
  choosePdfFiles,
  findButton,
  openEditorWithScan,
  SCAN_THUMBNAIL,
} from '../../../test/documentScreens';
import {
  pressButton,
  typeText,
  waitUntilSheetCloses,
} from '../../../test/renderApp';
import { openTestDevice, type OpenTestDevice } from '../../../test/testDevice';
import { AppError } from '../../domain/errors';

async function submitPassword(password: string): Promise<void> {
  await typeText('Password', password);
  await pressButton('Open PDF');
}

describe('DocumentStrip', () => {
  let device: OpenTestDevice;

  beforeEach(async () => {
    device = await openTestDevice();
    await openEditorWithScan(device);
  });

  it('names a refused file and the reason', async () => {
    await choosePdfFiles(device, 'truncated.pdf');

    expect(await screen.findByText('truncated.pdf')).toBeOnTheScreen();
    expect(screen.getByText(/incomplete/)).toBeOnTheScreen();
  });

  it('adds the valid file of a mixed selection', async () => {
    await choosePdfFiles(device, 'not-a-pdf.pdf', 'image-only.pdf');

    await pressButton('OK');

    expect(await findButton('View image-only.pdf')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    device.platform.fileSystem.writeFile = () =>
      Promise.reject(new AppError('storage_full', 'No free space'));

    await pressButton('Scan');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  it('accepts the correct password after an incorrect one', async () => {
    await choosePdfFiles(device, 'password-geheim.pdf');
    await submitPassword('incorrect');
    await screen.findByRole('alert', { name: /password/ });

    await submitPassword('geheim');

    expect(await findButton('View password-geheim.pdf')).toBeOnTheScreen();
  });

  it('continues with the next file after a cancelled password prompt', async () => {
    await choosePdfFiles(device, 'password-geheim.pdf', 'image-only.pdf');

    await pressButton('Dismiss dialog');

    expect(await findButton('View image-only.pdf')).toBeOnTheScreen();
  });

  it.each([
    { answer: 'Remove', expectedCount: 0 },
    { answer: 'Cancel', expectedCount: 1 },
  ])(
    'keeps $expectedCount documents when a removal is answered with $answer',
    async ({ answer, expectedCount }) => {
      await pressButton(/^Remove Scan /);

      await pressButton(answer);
      await waitUntilSheetCloses();

      expect(screen.queryAllByLabelText(SCAN_THUMBNAIL)).toHaveLength(
        expectedCount,
      );
    },
  );
});
