import type { AppPlatform } from '../../types/platform';
import { discardPath } from '../documents/cache';
import { createId } from '../random';

/**
 * Runs `writeFiles` with a new cache directory, and removes it on failure.
 * Otherwise it stays until the next start, because the receiving app can still
 * be reading after the share sheet has closed.
 */
export async function writeToOutputDirectory<Result>(
  { cryptography, fileSystem }: AppPlatform,
  writeFiles: (outputDirectory: string) => Promise<Result>,
): Promise<Result> {
  const outputDirectory = `${fileSystem.cacheDirectory}/${createId(cryptography)}`;
  await fileSystem.createDirectory(outputDirectory);
  try {
    return await writeFiles(outputDirectory);
  } catch (error) {
    await discardPath(fileSystem, outputDirectory);
    throw error;
  }
}
