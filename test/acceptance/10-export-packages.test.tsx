import { screen } from '@testing-library/react-native';
import { statSync } from 'node:fs';
import type { ServiceContext } from '../../src/services/context';
import { addTextPdf } from '../export/exportDocuments';
import { readPageTexts } from '../export/parsePdf';
import { addBill, submitBill } from '../household';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitUntilSheetCloses,
} from '../renderApp';
import { openTestDevice } from '../testDevice';

/** Two documents fit into 2 MB, and three do not. */
const DOCUMENT_BYTES = 800_000;

async function addLargeBill(
  context: ServiceContext,
  provider: string,
): Promise<string> {
  const documentId = await addTextPdf(
    context,
    `Bill of ${provider}`,
    DOCUMENT_BYTES,
  );
  return addBill(context, { provider, documentIds: [documentId] });
}

describe('a Premium export to the insurer, without submitted bills, at 2 MB', () => {
  let sharedPaths: string[];

  beforeEach(async () => {
    const device = await openTestDevice({ isPremium: true });
    const { context } = device;
    sharedPaths = device.files.sharedPaths;
    await addLargeBill(context, 'Dentist');
    await addLargeBill(context, 'Pharmacy');
    await submitBill(
      context,
      await addLargeBill(context, 'Optician'),
      'benefits',
    );
    await submitBill(
      context,
      await addLargeBill(context, 'Hospital'),
      'insurer',
    );
    renderApp(device);

    await pressButton('Export');
    await pressButton(/^Recipient/);
    await pressControl('radio', 'Insurer');
    await waitUntilSheetCloses();
    await pressButton(/^Size per file/);
    await typeText('Maximum size', '2');
    await pressButton('Apply');
    await waitUntilSheetCloses();
    await pressButton('Share 2 packages');
    await screen.findByText(/Did you send the files/);
  });

  it('contains only the bills not yet sent to the insurer', () => {
    const documentTexts = sharedPaths.flatMap(path =>
      readPageTexts(path).slice(1),
    );

    expect(documentTexts).toEqual([
      'Bill of Dentist',
      'Bill of Pharmacy',
      'Bill of Optician',
    ]);
  });

  it('keeps each package at 2 MB or less', () => {
    const sizes = sharedPaths.map(path => statSync(path).size);

    expect(sizes).toHaveLength(2);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(2_000_000);
  });
});
