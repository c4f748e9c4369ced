import { StackActions } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  createCopiedBillValues,
  createNewBillValues,
  previewBillRates,
  type BillFormValues,
} from '../../components/billEditor/billFormValues';
import { DuplicateWarning } from '../../components/billEditor/DuplicateWarning';
import { ExpectedShares } from '../../components/billEditor/ExpectedShares';
import { MainFields } from '../../components/billEditor/MainFields';
import { PaymentFields } from '../../components/billEditor/PaymentFields';
import { ShareFields } from '../../components/billEditor/ShareFields';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { PendingScreen } from '../../components/common/PendingScreen';
import { DocumentsField } from '../../components/forms/DocumentsField';
import { FormScreen } from '../../components/forms/FormScreen';
import { getAttachmentChanges } from '../../components/forms/getAttachmentChanges';
import { SwitchField } from '../../components/forms/SwitchField';
import { SparklesIcon } from '../../components/icons';
import { billInputSchema } from '../../domain/records/bill';
import type { Profile } from '../../domain/records/profile';
import { useBillReading } from '../../hooks/useBillReading';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useStore';
import type { BillDetail } from '../../services/billQueries';
import {
  useGetBillDetailQuery,
  useSaveBillMutation,
} from '../../store/api/billEndpoints';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';
import type { ScreenProps } from '../../types/navigation';

interface EditorProps {
  initialValues: BillFormValues;
  profiles: Profile[];
  /** `undefined` for a new or copied bill. */
  storedBill?: BillDetail;
}

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>) {
  const { billId, copyOfBillId, documents = [] } = route.params ?? {};
  const sourceBillId = billId ?? copyOfBillId;
  const today = useToday();
  const profilesQuery = useListProfilesQuery();
  const billQuery = useGetBillDetailQuery(sourceBillId ?? skipToken);
  const profiles = profilesQuery.data;
  const bill = billQuery.data;

  if (!profiles || (sourceBillId && !bill)) {
    return <PendingScreen queries={[profilesQuery, billQuery]} />;
  }
  if (bill && billId) {
    return (
      <BillEditor profiles={profiles} initialValues={bill} storedBill={bill} />
    );
  }
  const initialValues = bill
    ? createCopiedBillValues(bill, today)
    : createNewBillValues(profiles, today, documents);
  return <BillEditor profiles={profiles} initialValues={initialValues} />;
}

function BillEditor({ initialValues, profiles, storedBill }: EditorProps) {
  const { t } = useTranslation(['billEditor', 'common']);
  const { isExiting, exitEditor } = useEditorExit();
  const [saveBill] = useSaveBillMutation();
  const storedBillId = storedBill?.id ?? null;

  const form = useForm({
    initialValues,
    schema: billInputSchema,
    onSubmit: async (input, submittedValues) => {
      const { data: billId } = await saveBill({
        billId: storedBillId,
        input,
        ...getAttachmentChanges(form.initialValues, submittedValues),
      });
      if (billId) {
        exitEditor(
          t('saved'),
          storedBill
            ? undefined
            : StackActions.replace('BillDetail', { billId }),
        );
      }
    },
  });
  const reading = useBillReading(form, storedBill);
  const { values } = form;
  const rates = previewBillRates(values, profiles, storedBill);
  const canHold =
    rates?.insurerRate !== 0 && !storedBill?.claims.insurer.submittedCents;

  return (
    <FormScreen
      form={form}
      isExiting={isExiting}
      hasUnsavedInput={!storedBill && values.documents.length > 0}
      title={t(storedBill ? 'editTitle' : 'newTitle')}
      summary={rates && <ExpectedShares values={values} rates={rates} />}
    >
      <DocumentsField
        documents={values.documents}
        updateValues={form.updateValues}
      />
      {reading.hasReadValues && (
        <Banner
          tone="primary"
          icon={SparklesIcon}
          message={t('common:reviewReadValues')}
        />
      )}
      <MainFields form={form} profiles={profiles} reading={reading} />
      {!isExiting && <DuplicateWarning billId={storedBillId} values={values} />}
      <ListCard>
        {canHold && (
          <SwitchField
            title={t('hold')}
            subtitle={t('holdHint')}
            {...form.bindField('holdForRefund')}
          />
        )}
        <PaymentFields form={form} reading={reading} />
        <ShareFields form={form} rates={rates} />
      </ListCard>
    </FormScreen>
  );
}
