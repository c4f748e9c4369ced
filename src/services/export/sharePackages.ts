import { AppError } from '../../domain/errors';
import type { PackageOptions } from '../../domain/export/packageOptions';
import {
  listDocuments,
  type PackagePart,
  type PlannedPackage,
} from '../../domain/export/planPackages';
import type { Payer } from '../../domain/payer';
import type { ProgressOptions } from '../../types/progress';
import { assertNotCancelled } from '../../utils/cancellation';
import { getIds } from '../../utils/collections';
import { assertFeatureAvailable } from '../access';
import type { ServiceContext } from '../context';
import { writeToOutputDirectory } from './outputDirectory';
import { createPackageTexts } from './packageIndex';
import { getPackagePreview } from './packagePreview';
import {
  findUnreadableDocuments,
  isDocumentError,
  type UnreadableDocument,
} from './unreadableDocuments';
import { writePackage } from './writePackage';

interface ShareRequest {
  options: PackageOptions;
  /** Restricts the export to that package of the preview. */
  serialNumber?: string;
}

export type ShareResult =
  | { status: 'shared'; payer: Payer; unsubmittedBillIds: string[] }
  | { status: 'unreadable'; documents: UnreadableDocument[] };

/** Shares nothing unless every selected document is readable. */
export async function sharePackages(
  context: ServiceContext,
  { options, serialNumber }: ShareRequest,
  progress: ProgressOptions,
): Promise<ShareResult> {
  await assertFeatureAvailable(context.database, 'export');
  const preview = await getPackagePreview(context, options);
  const packages = preview.packages.filter(
    candidate =>
      serialNumber === undefined || candidate.serialNumber === serialNumber,
  );
  if (packages.length === 0) {
    throw new AppError('not_found', 'options select no document');
  }

  const parts = packages.flatMap(plannedPackage => plannedPackage.parts);
  try {
    const paths = await writePackages(context, options, packages, progress);
    await context.platform.shareSheet.shareFiles(paths, 'application/pdf');
    return {
      status: 'shared',
      payer: options.payer,
      unsubmittedBillIds: listUnsubmittedBillIds(parts),
    };
  } catch (error) {
    const documents = isDocumentError(error)
      ? await findUnreadableDocuments(context, parts, progress.signal)
      : [];
    if (documents.length === 0) {
      throw error;
    }
    return { status: 'unreadable', documents };
  }
}

function writePackages(
  context: ServiceContext,
  options: PackageOptions,
  packages: readonly PlannedPackage[],
  { signal, onProgress }: ProgressOptions,
): Promise<string[]> {
  // One step per document and one per file. A rebuilt package repeats its steps.
  const documents = listDocuments(packages.flatMap(({ parts }) => parts));
  const stepCount = documents.length + packages.length;
  const completedStepIds = new Set<string>();

  function completeStep(stepId: string): void {
    assertNotCancelled(signal);
    onProgress(completedStepIds.add(stepId).size / stepCount);
  }

  return writeToOutputDirectory(context.platform, async outputDirectory => {
    const job = {
      context,
      options,
      texts: createPackageTexts(),
      outputDirectory,
      onDocumentRead: completeStep,
    };
    const paths: string[] = [];
    for (const plannedPackage of packages) {
      paths.push(...(await writePackage(job, plannedPackage)));
      completeStep(plannedPackage.serialNumber);
    }
    return paths;
  });
}

/** Omits a bill that has further documents outside `parts`. */
function listUnsubmittedBillIds(parts: readonly PackagePart[]): string[] {
  const sharedIds = new Set(getIds(listDocuments(parts)));
  const bills = parts
    .map(part => part.entry)
    .filter(entry => entry.type === 'bill' && !entry.isSubmitted)
    .filter(bill => bill.documents.every(({ id }) => sharedIds.has(id)));
  return [...new Set(getIds(bills))];
}
