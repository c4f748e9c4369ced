import { z } from 'zod';
import { idSchema } from '../validation';

/** The columns of every synced table. Times are epoch milliseconds. */
export const metadataSchema = z.object({
  id: idSchema,
  createdAt: z.int(),
  /** Increases strictly per record, even when the clock goes back. */
  updatedAt: z.int(),
  /** The id of the device that wrote this version. Breaks `updatedAt` ties. */
  updatedBy: idSchema,
  deletedAt: z.int().nullable(),
});

export type RecordMetadata = z.infer<typeof metadataSchema>;
