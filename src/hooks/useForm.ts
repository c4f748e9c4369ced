import { useFormik, type FormikErrors } from 'formik';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** The props that connect a field component to a form. */
export interface FieldBinding<Value> {
  name: string;
  value: Value;
  error?: string;
  // Stable between renders, so typing re-renders only the edited field.
  onChange: (name: string, value: Value) => void;
  onBlur?: (name: string) => void;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  submitCount: number;
  /** The visible error at a dotted `path`, such as "withholdings.0.year". */
  getError: (path: string) => string | undefined;
  bindField: <Name extends keyof Values & string>(
    name: Name,
  ) => FieldBinding<Values[Name]>;
  /** Like `bindField`, for the nested `value` at a dotted `path`. */
  bindPath: <Value>(path: string, value: Value) => FieldBinding<Value>;
  updateValues: (
    changes: Partial<Values> | ((values: Values) => Partial<Values>),
  ) => void;
  submitForm: () => void;
}

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Its error messages are keys of the `validation` text namespace. */
  schema: z.ZodType<Output>;
  onSubmit: (output: Output) => Promise<void> | void;
}

export function useForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation('validation');
  const isSubmittingRef = useRef(false);

  function validateValues(values: Values): FormikErrors<object> {
    const issues =
      schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
    const errors: Record<string, string> = {};
    for (const issue of issues) {
      const key = issue.input === null ? 'required' : issue.message;
      const maximum = issue.code === 'too_big' ? issue.maximum : undefined;
      errors[issue.path.join('.')] ??= t(key, {
        defaultValue: t('invalid'),
        maximum,
      });
    }
    return errors;
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    onSubmit: async values => onSubmit(schema.parse(values)),
  });
  const { setFieldValue, setFieldTouched, setValues } = formik;
  const onChange = useCallback(
    (path: string, value: unknown) => void setFieldValue(path, value),
    [setFieldValue],
  );
  const onBlur = useCallback(
    (path: string) => void setFieldTouched(path),
    [setFieldTouched],
  );
  const updateValues = useCallback<Form<Values>['updateValues']>(
    changes =>
      void setValues(values => ({
        ...values,
        ...(typeof changes === 'function' ? changes(values) : changes),
      })),
    [setValues],
  );

  function getError(path: string): string | undefined {
    const isVisible =
      formik.submitCount > 0 || formik.getFieldMeta(path).touched;
    return isVisible
      ? (formik.errors as Record<string, string>)[path]
      : undefined;
  }

  function bindPath<Value>(path: string, value: Value): FieldBinding<Value> {
    return { name: path, value, error: getError(path), onChange, onBlur };
  }

  function submitForm() {
    // A second tap can arrive before `isSubmitting` has disabled the button.
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      void formik.submitForm().finally(() => {
        isSubmittingRef.current = false;
      });
    }
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,
    getError,
    bindField: name => bindPath(name, formik.values[name]),
    bindPath,
    updateValues,
    submitForm,
  };
}
