import './legacyGlobals';
import '../../src/platform/polyfills';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { openPdfWriter } from '../../src/services/pdf/openPdfWriter';
import type { PdfFontName } from '../../src/types/platform';

export interface HermesInput {
  title: string;
  base64Files: Record<PdfFontName | 'pdf' | 'image', string>;
}

/** `checkHermesPdf.ts` defines it in front of the bundle. */
declare const hermesInput: HermesInput;
/** Writes a line to the VM's stdout. */
declare function print(text: string): void;

async function buildPdf({
  title,
  base64Files,
}: HermesInput): Promise<Uint8Array> {
  const writer = await openPdfWriter();
  await writer.appendReport(
    () => ({
      language: 'de',
      orientation: 'portrait',
      title,
      subtitle: title,
      tables: [],
      continuationLabel: '',
      notesTitle: '',
      notes: [],
      substitutionNote: '',
      footer: '',
      formatPageNumber: String,
    }),
    fontName => Promise.resolve(fromBase64(base64Files[fontName])),
  );
  await writer.appendDocument('pdf', fromBase64(base64Files.pdf));
  await writer.appendDocument('image', fromBase64(base64Files.image));
  return writer.saveBytes();
}

buildPdf(hermesInput).then(
  bytes => print(JSON.stringify({ base64Pdf: toBase64(bytes) })),
  (error: unknown) =>
    print(
      JSON.stringify({
        error: error instanceof Error ? error.stack : String(error),
      }),
    ),
);
