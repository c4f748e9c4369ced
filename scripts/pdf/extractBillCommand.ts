import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { extractBill } from '../../src/domain/extraction/extractBill';
import { readPdfText } from '../../src/services/pdf/readPdfText';

/**
 * Prints one JSON line per file. A refused file gets a message on stderr and
 * sets a non-zero exit code without stopping the other files.
 */
export async function runExtractBillCommand(
  filePaths: string[],
): Promise<void> {
  if (filePaths.length === 0) {
    reportFailure('Usage: npm run -s pdf -- extract-bill FILE...');
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await readBillFields(filePath)));
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      reportFailure(`${filePath}: ${cause}`);
    }
  }
}

async function readBillFields(filePath: string) {
  const text = await readPdfText(await readFile(filePath));
  const { amountCents, billDate, invoiceNumber, dueDate, iban, provider } =
    extractBill(text, { profiles: [], knownProviders: [] });
  return {
    fileName: path.basename(filePath),
    amountCents,
    billDate,
    invoiceNumber,
    dueDate,
    iban,
    provider,
  };
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
