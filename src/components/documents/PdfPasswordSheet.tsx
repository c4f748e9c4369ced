import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { getErrorCode } from '../../domain/errors';
import type { DocumentSummary } from '../../domain/records/document';
import { useForm } from '../../hooks/useForm';
import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import type { ProtectedPdf } from '../../services/documents/importPdfFiles';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { PasswordField } from '../forms/PasswordField';

interface Props {
  pdf: ProtectedPdf;
  /** `document` is `null` when the user cancels. */
  onClose: (document: DocumentSummary | null) => void;
}

const passwordSchema = z.object({ password: z.string().min(1, 'required') });

export function PdfPasswordSheet({ pdf, onClose }: Props) {
  const { t } = useTranslation(['documents', 'errors']);
  const { showError } = useToast();
  const [incorrectPassword, setIncorrectPassword] = useState<string>();
  const documentRef = useRef<DocumentSummary>(null);
  const sheet = useSheet(() => onClose(documentRef.current));

  const form = useForm({
    initialValues: { password: '' },
    schema: passwordSchema,
    onSubmit: async ({ password }) => {
      try {
        documentRef.current = await pdf.importWithPassword(password);
        sheet.closeSheet();
      } catch (error) {
        if (getErrorCode(error) === 'pdf_password_incorrect') {
          setIncorrectPassword(password);
        } else {
          showError(error);
        }
      }
    },
  });
  const field = form.bindField('password');

  return (
    <BottomSheet
      sheet={sheet}
      title={t('password.title')}
      message={t('password.message', { fileName: pdf.fileName })}
      actions={
        <Button
          label={t('password.submit')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <PasswordField
        {...field}
        label={t('password.label')}
        error={
          field.value === incorrectPassword
            ? t('errors:pdf_password_incorrect')
            : field.error
        }
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
    </BottomSheet>
  );
}
