import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillFormValues } from '../components/billEditor/billFormValues';
import type { BillDetail } from '../services/billQueries';
import {
  readBillValues,
  type ReadBillValues,
} from '../services/documentValues';
import type { Form } from './useForm';
import { usePdfReading } from './usePdfReading';

type ReadableField = keyof ReadBillValues;

export interface BillReading {
  hasReadValues: boolean;
  /** "Read from the document" while the field still holds the value that was read. */
  getHint: (field: ReadableField) => string | undefined;
}

const READABLE_FIELDS: ReadableField[] = [
  'profileId',
  'provider',
  'category',
  'amountCents',
  'billDate',
  'invoiceNumber',
  'dueDate',
  'iban',
];

/** Fills `form` from each imported PDF. Typed, saved and earlier read values stay. */
export function useBillReading(
  form: Form<BillFormValues>,
  storedBill: BillDetail | undefined,
): BillReading {
  const { t } = useTranslation();
  const [readValues, setReadValues] = useState<Partial<ReadBillValues>>({});

  function isFillable(field: ReadableField): boolean {
    const isEmpty = form.values[field] === null || form.values[field] === '';
    const isDefault =
      !storedBill && !form.hasUserEdited(field) && !(field in readValues);
    return isEmpty || isDefault;
  }

  usePdfReading({
    documents: form.values.documents,
    storedDocuments: storedBill?.documents ?? [],
    readValues: readBillValues,
    onRead: values => {
      const fields = READABLE_FIELDS.filter(
        field => values[field] !== null && isFillable(field),
      );
      const changes = Object.fromEntries(
        fields.map(field => [field, values[field]]),
      );
      form.updateValues(changes);
      setReadValues({ ...readValues, ...changes });
    },
  });

  return {
    hasReadValues: Object.keys(readValues).length > 0,
    getHint: field =>
      readValues[field] === form.values[field]
        ? t('readFromDocument')
        : undefined,
  };
}
