import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface ParsedPdf {
  pages: {
    text: string;
    isPortrait: boolean;
    fields: { fieldName: string; fieldValue: string }[];
  }[];
  layers: { name: string; isVisible: boolean }[];
}

/**
 * Parses with pdf.js, which shares no code with the app's PDF library. It runs
 * in a child process, because Jest cannot load its ES modules.
 */
export function parsePdf(bytes: Uint8Array): ParsedPdf {
  const scriptPath = path.join(__dirname, 'printPdfContent.mjs');
  const output = execFileSync(process.execPath, [scriptPath], {
    input: bytes,
    encoding: 'utf8',
  });
  return JSON.parse(output) as ParsedPdf;
}

export function readPageTexts(filePath: string): string[] {
  return parsePdf(readFileSync(filePath)).pages.map(page => page.text);
}
