import { toBase64 } from '@exodus/bytes/base64.js';
import type { DocumentSummary } from '../../domain/records/document';
import type { ServiceContext } from '../context';
import { createId } from '../random';
import { discardPath } from './cache';
import { readDocument } from './readDocument';

export interface DocumentSource {
  /** A data URI for an image. The path of a plaintext cache file for a PDF. */
  location: string;
  /** Removes the cache file, if there is one. Never rejects. */
  close: () => Promise<void>;
}

/** Decrypts a document for display. Only the native PDF view needs a file. */
export async function openDocumentSource(
  context: ServiceContext,
  { id, kind }: Pick<DocumentSummary, 'id' | 'kind'>,
): Promise<DocumentSource> {
  const plaintext = await readDocument(context, id);
  if (kind === 'image') {
    return {
      location: `data:image/jpeg;base64,${toBase64(plaintext)}`,
      close: () => Promise.resolve(),
    };
  }

  const { cryptography, fileSystem } = context.platform;
  const path = `${fileSystem.cacheDirectory}/${createId(cryptography)}.pdf`;
  const close = () => discardPath(fileSystem, path);
  try {
    await fileSystem.writeFile(path, plaintext);
  } catch (error) {
    await close();
    throw error;
  }
  return { location: path, close };
}
