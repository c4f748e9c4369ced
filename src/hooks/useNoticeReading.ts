import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

export interface NoticeReading {
  hasReadValues: boolean;
  /** "Read from the document" while the field still holds the value that was read. */
  getHint: (
    field: 'noticeDate' | 'totalPaidCents' | 'withholdings',
  ) => string | undefined;
}

/** Fills a new notice from the first imported PDF that has values. Typed values stay. */
export function useNoticeReading(form: Form<NoticeFormValues>): NoticeReading {
  const { t } = useTranslation();
  const [filledValues, setFilledValues] = useState<Partial<NoticeFormValues>>(
    {},
  );
  const hasReadValues = Object.keys(filledValues).length > 0;
  const { id, payer, replacesNoticeId, documents } = form.values;

  function isFillable(field: keyof NoticeFormValues): boolean {
    // A correction keeps the payer of the notice that it replaces.
    const isFixed = field === 'payer' && replacesNoticeId !== null;
    return !isFixed && !form.hasUserEdited(field);
  }

  function collectChanges(
    readValues: ReadNoticeValues,
  ): Partial<NoticeFormValues> {
    const fields = SCALAR_FIELDS.filter(
      field => readValues[field] !== null && isFillable(field),
    );
    const changes: Partial<NoticeFormValues> = Object.fromEntries(
      fields.map(field => [field, readValues[field]]),
    );
    if (readValues.withholdings.length > 0 && isFillable('withholdings')) {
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
      if (!hasReadValues) {
        const changes = collectChanges(readValues);
        form.updateValues(changes);
        setFilledValues(changes);
      }
    },
  });

  return {
    hasReadValues,
    getHint: field =>
      filledValues[field] === form.values[field]
        ? t('readFromDocument')
        : undefined,
  };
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
