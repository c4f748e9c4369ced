import { z } from 'zod/v3';
import { idSchema } from '../validation';

/** The columns of every synced table. Times are epoch milliseconds. */
export const metadataSchema = z.object({
  id: idSchema,
  createdAt: z.number().int(),
  /** Increases strictly per record, even when the clock goes back. */
  updatedAt: z.number().int(),
  /** The id of the device that wrote this version. Breaks `updatedAt` ties. */
  updatedBy: idSchema,
  deletedAt: z.number().int().nullable(),
});

export type RecordMetadata = z.infer<typeof metadataSchema>;
