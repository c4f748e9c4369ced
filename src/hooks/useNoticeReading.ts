import { useState } from 'react';
import {
  convertItemsToPayer,
  type FormItem,
  type NoticeFormValues,
} from '../components/notices/noticeFormValues';
import { getLinkedBillIds } from '../domain/records/notice';
import {
  readNoticeValues,
  type ReadNoticeValues,
} from '../services/documentValues';
import type { Form } from './useForm';
import { usePdfReading } from './usePdfReading';

const SCALAR_FIELDS = ['payer', 'noticeDate', 'totalPaidCents'] as const;

/**
 * Fills a new notice from the first imported PDF that has values. Typed values
 * stay. Returns whether a PDF has filled anything.
 */
export function useNoticeReading(form: Form<NoticeFormValues>): boolean {
  const [hasReadValues, setHasReadValues] = useState(false);
  const { id, payer, documents } = form.values;

  function collectChanges(
    readValues: ReadNoticeValues,
  ): Partial<NoticeFormValues> {
    const fields = SCALAR_FIELDS.filter(
      field => readValues[field] !== null && !form.hasUserEdited(field),
    );
    const changes: Partial<NoticeFormValues> = Object.fromEntries(
      fields.map(field => [field, readValues[field]]),
    );
    if (
      readValues.withholdings.length > 0 &&
      !form.hasUserEdited('withholdings')
    ) {
      changes.withholdings = readValues.withholdings;
    }
    if (readValues.items.length > 0 || changes.payer) {
      const items =
        changes.payer && changes.payer !== payer
          ? convertItemsToPayer(form.values, changes.payer)
          : form.values.items;
      changes.items = mergeReadItems(items, readValues.items);
    }
    return changes;
  }

  usePdfReading({
    documents: id === null ? documents : [],
    storedDocuments: [],
    readValues: readNoticeValues,
    onRead: readValues => {
      const changes = collectChanges(readValues);
      if (!hasReadValues && Object.keys(changes).length > 0) {
        form.updateValues(changes);
        setHasReadValues(true);
      }
    },
  });
  return hasReadValues;
}

/** For each bill, typed items win over read ones, and read ones over proposed ones. */
function mergeReadItems(
  items: readonly FormItem[],
  readItems: readonly FormItem[],
): FormItem[] {
  const typedBillIds = new Set<string | null>(
    getLinkedBillIds(items.filter(item => item.source === 'user')),
  );
  const newItems = readItems.filter(item => !typedBillIds.has(item.billId));
  const readBillIds = new Set<string | null>(getLinkedBillIds(newItems));
  return [
    ...items.filter(item => !readBillIds.has(item.billId)),
    ...newItems.map(item => ({ ...item, source: 'document' as const })),
  ];
}
