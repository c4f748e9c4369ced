import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../hooks/useForm';
import { Button } from '../common/Button';
import { BackButton, type ScreenHeaderProps } from '../common/ScreenHeader';
import { ScreenLayout } from '../common/ScreenLayout';
import { DiscardGuard } from './DiscardGuard';
import { FormContent } from './FormContent';

interface Props extends ScreenHeaderProps {
  form: Pick<
    Form<unknown>,
    'isDirty' | 'isSubmitting' | 'submitCount' | 'submitForm'
  >;
  /** From `useEditorExit`. */
  isExiting: boolean;
  /** For input that arrived with the initial values, such as scanned pages. */
  hasUnsavedInput?: boolean;
  submitLabel?: string;
  /** Live figures above the button. */
  summary?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  form,
  isExiting,
  hasUnsavedInput = false,
  submitLabel,
  summary,
  children,
  ...headerProps
}: Props) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      leading={<BackButton variant="close" />}
      {...headerProps}
      footer={
        <>
          {summary}
          <Button
            label={submitLabel ?? t('actions.save')}
            isBusy={form.isSubmitting || isExiting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormContent form={form}>{children}</FormContent>
      <DiscardGuard
        hasUnsavedInput={(form.isDirty || hasUnsavedInput) && !isExiting}
      />
    </ScreenLayout>
  );
}
