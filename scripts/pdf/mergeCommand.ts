import { readFile, writeFile } from 'node:fs/promises';
import {
  createPdfWriter,
  type PdfWriter,
} from '../../src/services/pdf/pdfWriter';
import { preparePdf } from '../../src/services/pdf/preparePdf';
import { reportFailure, reportRefusedFile } from './reportFailure';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8]);

/**
 * Merges PDF and JPEG files into one package without an index. Reports every
 * refused file, and writes no output if there is one.
 */
export async function runMergeCommand([
  outputPath,
  ...filePaths
]: string[]): Promise<void> {
  if (outputPath === undefined || filePaths.length === 0) {
    reportFailure('Usage: npm run -s pdf -- merge OUTPUT FILE...');
    return;
  }
  const writer = await createPdfWriter();
  let hasRefusedFile = false;
  for (const filePath of filePaths) {
    try {
      await appendFile(writer, await readFile(filePath));
    } catch (error) {
      reportRefusedFile(filePath, error);
      hasRefusedFile = true;
    }
  }
  if (!hasRefusedFile) {
    await writeFile(outputPath, await writer.saveBytes());
  }
}

async function appendFile(writer: PdfWriter, fileBytes: Buffer): Promise<void> {
  if (fileBytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    await writer.appendDocument('image', fileBytes);
  } else {
    await writer.appendDocument('pdf', (await preparePdf(fileBytes)).bytes);
  }
}
