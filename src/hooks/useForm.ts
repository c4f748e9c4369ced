import { useFormik } from 'formik';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../domain/validation';

/** The props that connect a field component to a form. */
export interface FieldBinding<Value> {
  name: string;
  value: Value;
  error?: string;
  // Stable between renders, so typing re-renders only the edited field.
  onChange: (name: string, value: Value) => void;
  onBlur?: (name: string) => void;
}

/** `Input` while the user types: each of `Fields` can still be empty. */
export type WithEmptyFields<Input, Fields extends keyof Input> = Omit<
  Input,
  Fields
> & { [Field in Fields]: Input[Field] | null };

export interface Form<Values> {
  values: Values;
  /** As they were when the form opened. */
  initialValues: Values;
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
  /** For a control without a binding. Counts as the user's input. */
  setValue: <Name extends keyof Values & string>(
    name: Name,
    value: Values[Name],
  ) => void;
  hasUserEdited: (name: keyof Values & string) => boolean;
  /** For values that the app proposes. */
  updateValues: (
    changes: Partial<Values> | ((values: Values) => Partial<Values>),
  ) => void;
  submitForm: () => void;
}

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Its error messages are keys of the `validation` text namespace. */
  schema: Schema<Output>;
  onSubmit: (output: Output, values: Values) => Promise<void> | void;
}

export function useForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const { t } = useTranslation('validation');
  const isSubmittingRef = useRef(false);
  const editedFieldsRef = useRef(new Set<string>());

  function validateValues(values: Values): Record<string, string> {
    const issues = schema.safeParse(values).error?.issues ?? [];
    const messages: Record<string, string> = {};
    for (const issue of issues) {
      const isEmpty =
        issue.code === 'invalid_type' && issue.received === 'null';
      const key = isEmpty ? 'required' : issue.message;
      const maximum = issue.code === 'too_big' ? issue.maximum : undefined;
      messages[issue.path.join('.')] ??= t(key, {
        defaultValue: t('invalid'),
        maximum,
      });
    }
    return messages;
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    // After two updates in one event, Formik would validate only the second.
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async values => onSubmit(schema.parse(values), values),
  });
  const { setFieldValue, setFieldTouched, setFormikState } = formik;
  const onChange = useCallback(
    (path: string, value: unknown) => {
      editedFieldsRef.current.add(path.replace(/\..*/, ''));
      void setFieldValue(path, value);
    },
    [setFieldValue],
  );
  const onBlur = useCallback(
    (path: string) => void setFieldTouched(path),
    [setFieldTouched],
  );
  const updateValues = useCallback<Form<Values>['updateValues']>(
    changes =>
      setFormikState(state => {
        const newValues =
          typeof changes === 'function' ? changes(state.values) : changes;
        return { ...state, values: { ...state.values, ...newValues } };
      }),
    [setFormikState],
  );

  const errors = validateValues(formik.values);

  function getError(path: string): string | undefined {
    const isVisible =
      formik.submitCount > 0 || formik.getFieldMeta(path).touched;
    return isVisible ? errors[path] : undefined;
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
    initialValues: formik.initialValues,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitCount: formik.submitCount,
    getError,
    bindField: name => bindPath(name, formik.values[name]),
    bindPath,
    setValue: onChange,
    hasUserEdited: name => editedFieldsRef.current.has(name),
    updateValues,
    submitForm,
  };
}
