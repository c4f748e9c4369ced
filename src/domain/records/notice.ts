import { z } from 'zod/v3';
import { PAYERS } from '../payer';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  positiveCentsSchema,
  yearSchema,
} from '../validation';
import { metadataSchema } from './metadata';

/** The statutory health share and the statutory care share of a care bill. */
export const CARE_PARTS = ['health', 'care'] as const;

/** An amount that the payer withheld towards the deductible of `year`. */
const withholdingSchema = z.object({
  year: yearSchema,
  amountCents: positiveCentsSchema,
});

const noticeFieldsSchema = z.object({
  payer: z.enum(PAYERS),
  /** `null` when the notice covers several people. */
  profileId: idSchema.nullable(),
  noticeDate: calendarDateSchema,
  totalPaidCents: centsSchema,
  withholdings: z.array(withholdingSchema),
  note: createTextSchema(2000),
  /** The earlier notice whose items and withholdings no longer count. */
  replacesNoticeId: idSchema.nullable(),
});

const itemFieldsSchema = z.object({
  /** `null` for an item that is not linked to a bill. */
  billId: idSchema.nullable(),
  carePart: z.enum(CARE_PARTS).nullable(),
  claimedCents: centsSchema,
  /** The amount before the deductible. */
  reimbursedCents: centsSchema,
  reason: createTextSchema(500),
});

/** `id` is `null` for an item that is not stored yet. */
export const noticeItemInputSchema = itemFieldsSchema.extend({
  id: idSchema.nullable(),
});

export const noticeInputSchema = noticeFieldsSchema.extend({
  items: z.array(noticeItemInputSchema),
});

export const noticeSchema = z.object({
  ...metadataSchema.shape,
  ...noticeFieldsSchema.shape,
});

export const noticeItemSchema = z.object({
  ...metadataSchema.shape,
  ...itemFieldsSchema.shape,
  noticeId: idSchema,
  sortIndex: z.number().int(),
});

export type CarePart = (typeof CARE_PARTS)[number];
export type Withholding = z.infer<typeof withholdingSchema>;
export type NoticeItemInput = z.infer<typeof noticeItemInputSchema>;
export type NoticeInput = z.infer<typeof noticeInputSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeItem = z.infer<typeof noticeItemSchema>;

export function getLinkedBillIds(
  items: readonly Pick<NoticeItem, 'billId'>[],
): string[] {
  return items.flatMap(item => item.billId ?? []);
}
