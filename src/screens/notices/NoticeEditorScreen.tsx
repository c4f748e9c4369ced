import { StackActions } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { PendingScreen } from '../../components/common/PendingScreen';
import { DocumentsField } from '../../components/forms/DocumentsField';
import { FormScreen } from '../../components/forms/FormScreen';
import { getAttachmentChanges } from '../../components/forms/getAttachmentChanges';
import { PaperclipIcon, SparklesIcon } from '../../components/icons';
import { FormBalanceSummary } from '../../components/notices/FormBalanceSummary';
import { GrossProposalSheet } from '../../components/notices/GrossProposalSheet';
import { NoticeFields } from '../../components/notices/NoticeFields';
import {
  createCorrectionValues,
  createNewNoticeValues,
  createStoredNoticeValues,
  noticeFormSchema,
  resolveWithholdings,
  type NoticeFormValues,
} from '../../components/notices/noticeFormValues';
import { proposeGrossItems } from '../../domain/noticeBalance';
import type { MatchedItem } from '../../domain/noticeItems';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useForm } from '../../hooks/useForm';
import { useNoticeReading } from '../../hooks/useNoticeReading';
import { useToday } from '../../hooks/useStore';
import { useGetBillDetailQuery } from '../../store/api/billEndpoints';
import {
  useGetNoticeDetailQuery,
  useSaveNoticeMutation,
} from '../../store/api/noticeEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function NoticeEditorScreen({ route }: ScreenProps<'NoticeEditor'>) {
  const {
    noticeId,
    replacesNoticeId,
    billId,
    payer = 'benefits',
    documents = [],
  } = route.params ?? {};
  const sourceNoticeId = noticeId ?? replacesNoticeId;
  const today = useToday();
  const noticeQuery = useGetNoticeDetailQuery(sourceNoticeId ?? skipToken);
  const billQuery = useGetBillDetailQuery(billId ?? skipToken);
  const notice = noticeQuery.data;

  if ((sourceNoticeId && !notice) || (billId && !billQuery.data)) {
    return <PendingScreen queries={[noticeQuery, billQuery]} />;
  }
  if (!notice) {
    return (
      <NoticeEditor
        initialValues={createNewNoticeValues(
          payer,
          today,
          documents,
          billQuery.data,
        )}
      />
    );
  }
  return (
    <NoticeEditor
      initialValues={
        noticeId
          ? createStoredNoticeValues(notice)
          : createCorrectionValues(notice, today)
      }
    />
  );
}

function NoticeEditor({ initialValues }: { initialValues: NoticeFormValues }) {
  const { t } = useTranslation(['notices', 'common']);
  const { isExiting, exitEditor } = useEditorExit();
  const [saveNotice, { isLoading: isSaving }] = useSaveNoticeMutation();
  const [isAttaching, setIsAttaching] = useState(
    initialValues.documents.length > 0,
  );
  const [grossItems, setGrossItems] = useState<MatchedItem[] | null>(null);

  const isNewCorrection =
    initialValues.id === null && initialValues.replacesNoticeId !== null;

  async function saveValues(values: NoticeFormValues) {
    const input = {
      ...values,
      withholdings: resolveWithholdings(values),
      totalPaidCents: values.totalPaidCents ?? 0,
    };
    const { data: noticeId } = await saveNotice({
      noticeId: values.id,
      input,
      ...getAttachmentChanges(form.initialValues, values),
    });
    if (noticeId) {
      // Going back from a new correction would show the amounts that it replaced.
      exitEditor(
        t('saved'),
        isNewCorrection
          ? StackActions.popTo('NoticeDetail', { noticeId })
          : undefined,
      );
    }
  }

  const form = useForm({
    initialValues,
    schema: noticeFormSchema,
    onSubmit: async ({ totalPaidCents }, values) => {
      const proposal = proposeGrossItems(
        {
          ...values,
          totalPaidCents,
          withholdings: resolveWithholdings(values),
        },
        values.items,
      );
      if (proposal) {
        setGrossItems(proposal);
      } else {
        await saveValues(values);
      }
    },
  });
  const reading = useNoticeReading(form);
  const { id, payer, items, documents } = form.values;
  const titleKey =
    id === null ? (`newTitle.${payer}` as const) : (`name.${payer}` as const);

  return (
    <FormScreen
      form={{ ...form, isSubmitting: form.isSubmitting || isSaving }}
      isExiting={isExiting}
      hasUnsavedInput={id === null && documents.length > 0}
      title={isNewCorrection ? t('correction.title') : t(titleKey)}
      actions={
        !isAttaching && (
          <IconButton
            icon={PaperclipIcon}
            label={t('attach')}
            onPress={() => setIsAttaching(true)}
          />
        )
      }
      summary={items.length > 0 && <FormBalanceSummary values={form.values} />}
    >
      {isAttaching && (
        <DocumentsField
          documents={documents}
          updateValues={form.updateValues}
        />
      )}
      {reading.hasReadValues && (
        <Banner
          tone="primary"
          icon={SparklesIcon}
          message={t('common:reviewReadValues')}
        />
      )}
      <NoticeFields form={form} reading={reading} />
      {grossItems && (
        <GrossProposalSheet
          items={items}
          grossItems={grossItems}
          onChoose={chosenItems =>
            void saveValues({ ...form.values, items: [...chosenItems] })
          }
          onClose={() => setGrossItems(null)}
        />
      )}
    </FormScreen>
  );
}
