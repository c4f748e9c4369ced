import {
  getLimitBytes,
  type PackageOptions,
} from '../../domain/export/packageOptions';
import {
  isOversized,
  listDocuments,
  splitPackage,
  type PlannedPackage,
} from '../../domain/export/planPackages';
import type { DocumentSummary } from '../../domain/records/document';
import { splitIntoBatches } from '../../utils/collections';
import { getToday, type ServiceContext } from '../context';
import { readDocument } from '../documents/readDocument';
import { openPdfWriter } from '../pdf/openPdfWriter';
import type { ExportTexts } from './exportTexts';
import {
  buildPackageIndex,
  estimateIndexPageCount,
  getPackageFileName,
} from './packageIndex';

/** Overlaps the waits for storage and decryption. */
const CONCURRENT_READ_COUNT = 10;

interface PackageJob {
  context: ServiceContext;
  options: PackageOptions;
  texts: ExportTexts;
  outputDirectory: string;
  /** Throws to cancel the job. */
  onDocumentRead: (documentId: string) => void;
}

/** Resolves one path, or several if the finished file exceeded the limit. */
export async function writePackage(
  job: PackageJob,
  plannedPackage: PlannedPackage,
): Promise<string[]> {
  const path = await writeUnlessSplitRequired(job, plannedPackage);
  if (path !== null) {
    return [path];
  }
  const paths: string[] = [];
  for (const half of splitPackage(plannedPackage)) {
    paths.push(...(await writePackage(job, half)));
  }
  return paths;
}

/** The package's bytes do not outlive this call, which bounds memory use. */
async function writeUnlessSplitRequired(
  job: PackageJob,
  plannedPackage: PlannedPackage,
): Promise<string | null> {
  const { context, options, texts, outputDirectory } = job;
  const documents = listDocuments(plannedPackage.parts);
  const singleDocument = documents.length === 1 ? documents[0] : undefined;
  const bytes = singleDocument
    ? await buildSingleDocumentPdf(job, plannedPackage, singleDocument)
    : await buildPackagePdf(job, plannedPackage);
  if (!singleDocument && bytes.length > getLimitBytes(options)) {
    return null;
  }
  const path = `${outputDirectory}/${getPackageFileName(texts, plannedPackage, options)}`;
  await context.platform.fileSystem.writeFile(path, bytes);
  return path;
}

/** Omits the index if `document` fits the limit only without it. */
async function buildSingleDocumentPdf(
  job: PackageJob,
  plannedPackage: PlannedPackage,
  document: DocumentSummary,
): Promise<Uint8Array> {
  if (job.options.grouping === 'combined') {
    const limitBytes = getLimitBytes(job.options);
    const indexedBytes = await buildPackagePdf(job, plannedPackage);
    if (
      indexedBytes.length <= limitBytes ||
      isOversized(document, job.options)
    ) {
      return indexedBytes;
    }
  }
  const documentBytes = await readDocument(job.context, document.id);
  job.onDocumentRead(document.id);
  // An unchanged PDF keeps its size, its signature and its attachments.
  if (document.kind === 'pdf') {
    return documentBytes;
  }
  const writer = await openPdfWriter();
  await writer.appendDocument(document.kind, documentBytes);
  return writer.saveBytes();
}

async function buildPackagePdf(
  { context, options, texts, onDocumentRead }: PackageJob,
  plannedPackage: PlannedPackage,
): Promise<Uint8Array> {
  const writer = await openPdfWriter();
  if (options.grouping === 'combined') {
    const today = getToday(context);
    await writer.appendReport(
      indexPageCount =>
        buildPackageIndex(texts, plannedPackage, options, {
          today,
          indexPageCount,
        }),
      context.platform.loadFont,
      { estimatedPageCount: estimateIndexPageCount(plannedPackage) },
    );
  }
  const documents = listDocuments(plannedPackage.parts);
  for (const batch of splitIntoBatches(documents, CONCURRENT_READ_COUNT)) {
    const files = await Promise.all(
      batch.map(async ({ id, kind }) => ({
        id,
        kind,
        bytes: await readDocument(context, id),
      })),
    );
    for (const { id, kind, bytes } of files) {
      onDocumentRead(id);
      await writer.appendDocument(kind, bytes);
    }
  }
  return writer.saveBytes();
}
