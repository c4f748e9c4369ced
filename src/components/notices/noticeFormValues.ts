import { z } from 'zod/v3';
import type { CalendarDate } from '../../domain/calendarDate';
import type { BillWithItems } from '../../domain/claim';
import {
  assessItem,
  createExpectedItems,
  getDefaultDeductibleYear,
  type MatchedItem,
  type NoticeScope,
} from '../../domain/noticeItems';
import type { Payer } from '../../domain/payer';
import type { DocumentSummary } from '../../domain/records/document';
import {
  noticeInputSchema,
  type NoticeInput,
  type Withholding,
} from '../../domain/records/notice';
import { centsSchema, yearSchema } from '../../domain/validation';
import type { WithEmptyFields } from '../../hooks/useForm';
import type { NoticeDetail } from '../../services/noticeQueries';

/** A `year` of `null` stands for the default deductible year. */
type WithholdingValues = WithEmptyFields<Withholding, keyof Withholding>;

export interface FormItem extends MatchedItem {
  /** Where the amounts come from. Absent while they are proposed or stored ones. */
  source?: 'user' | 'document';
}

export interface NoticeFormValues
  extends NoticeScope, Pick<NoticeInput, 'profileId' | 'noticeDate' | 'note'> {
  totalPaidCents: number | null;
  withholdings: WithholdingValues[];
  items: FormItem[];
  documents: DocumentSummary[];
}

export const EMPTY_WITHHOLDING: WithholdingValues = {
  year: null,
  amountCents: null,
};

/** The stored rules, except that a withholding may be left empty. */
export const noticeFormSchema = noticeInputSchema.extend({
  withholdings: z.array(
    z.object({
      year: yearSchema.nullable(),
      amountCents: centsSchema.nullable(),
    }),
  ),
});

export function createNewNoticeValues(
  payer: Payer,
  today: CalendarDate,
  documents: DocumentSummary[],
  bill?: BillWithItems,
): NoticeFormValues {
  const scope = { id: null, replacesNoticeId: null, payer };
  const items = bill ? createExpectedItems(bill, scope) : [];
  return {
    ...scope,
    profileId: null,
    noticeDate: today,
    totalPaidCents: null,
    withholdings: [EMPTY_WITHHOLDING],
    note: '',
    items,
    documents,
  };
}

export function createStoredNoticeValues(
  notice: NoticeDetail,
): NoticeFormValues {
  return {
    ...notice,
    withholdings:
      notice.withholdings.length > 0
        ? notice.withholdings
        : [EMPTY_WITHHOLDING],
  };
}

/** A correction starts as a copy of the notice that it replaces. */
export function createCorrectionValues(
  notice: NoticeDetail,
  today: CalendarDate,
): NoticeFormValues {
  return {
    ...createStoredNoticeValues(notice),
    id: null,
    replacesNoticeId: notice.id,
    noticeDate: today,
    items: notice.items.map(item => ({ ...item, id: null })),
    documents: [],
  };
}

/** Drops the empty withholdings and gives the others their year. */
export function resolveWithholdings({
  withholdings,
  items,
  noticeDate,
}: NoticeFormValues): Withholding[] {
  return withholdings.flatMap(({ year, amountCents }) =>
    amountCents
      ? {
          amountCents,
          year: year ?? getDefaultDeductibleYear(items, noticeDate),
        }
      : [],
  );
}

/** Proposed items take the amounts that `payer` is expected to pay. */
export function convertItemsToPayer(
  values: NoticeFormValues,
  payer: Payer,
): FormItem[] {
  return values.items.map(item => {
    const isProposed = item.id === null && item.source === undefined;
    const assessment = assessItem(item, { ...values, payer });
    return isProposed && assessment
      ? { ...item, reimbursedCents: assessment.expectedCents }
      : item;
  });
}
