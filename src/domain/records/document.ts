import { z } from 'zod/v3';
import { idSchema } from '../validation';
import { metadataSchema } from './metadata';

const documentSummarySchema = z.object({
  id: idSchema,
  /** An image is one JPEG page. */
  kind: z.enum(['image', 'pdf']),
  /** The name that the user sees. Never part of a path. */
  fileName: z.string(),
  pageCount: z.number().int().positive(),
  /** The size of the plaintext. */
  sizeBytes: z.number().int().nonnegative(),
});

const documentFileSchema = documentSummarySchema.extend({
  /** The write-once name of the encrypted file in a `FileStore`. */
  storedName: z.string().uuid(),
  keyHex: z.string().regex(/^[0-9a-f]{64}$/),
  /** The CRC-32 of the plaintext, which a backup's ZIP entry requires. */
  checksum: z.number().int().min(0).max(0xffff_ffff),
});

const documentOwnerSchema = z.object({
  ownerType: z.enum(['bill', 'notice']),
  ownerId: idSchema,
});

export const documentSchema = z.object({
  ...metadataSchema.shape,
  ...documentFileSchema.shape,
  ...documentOwnerSchema.shape,
  sortIndex: z.number().int(),
});

/** A document without its key: safe for Redux and route parameters. */
export type DocumentSummary = z.infer<typeof documentSummarySchema>;
/** An encrypted file with its key, whether or not it has an owner yet. */
export type DocumentFile = z.infer<typeof documentFileSchema>;
export type DocumentOwner = z.infer<typeof documentOwnerSchema>;
export type DocumentRecord = z.infer<typeof documentSchema>;

export function toDocumentSummary({
  id,
  kind,
  fileName,
  pageCount,
  sizeBytes,
}: DocumentFile): DocumentSummary {
  return { id, kind, fileName, pageCount, sizeBytes };
}
