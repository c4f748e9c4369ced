import { PDFDocument } from '@cantoo/pdf-lib';
import {
  DEFAULT_PACKAGE_OPTIONS,
  type PackageOptions,
} from '../../src/domain/export/packageOptions';
import type { ServiceContext } from '../../src/services/context';
import { storeDraftDocument } from '../../src/services/documents/storeDocument';
import type { ProgressOptions } from '../../src/types/progress';

export function buildPackageOptions(
  overrides: Partial<PackageOptions> = {},
): PackageOptions {
  return { ...DEFAULT_PACKAGE_OPTIONS, ...overrides };
}

export function buildProgressOptions(
  overrides: Partial<ProgressOptions> = {},
): ProgressOptions {
  return {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...overrides,
  };
}

/** One page that shows `text`. The file has about 1 KB more than `paddingBytes`. */
export async function buildTextPdf(
  text: string,
  paddingBytes = 0,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText(text, { x: 50, y: 700 });
  const padding = pdf.context.stream(' '.repeat(paddingBytes));
  page.node.addContentStream(pdf.context.register(padding));
  return pdf.save();
}

/** Stores the result of `buildTextPdf` as a draft, and resolves its id. */
export async function addTextPdf(
  context: ServiceContext,
  text: string,
  paddingBytes = 0,
): Promise<string> {
  const { id } = await storeDraftDocument(context, {
    kind: 'pdf',
    fileName: `${text}.pdf`,
    pageCount: 1,
    bytes: await buildTextPdf(text, paddingBytes),
  });
  return id;
}
