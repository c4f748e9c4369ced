import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  REFUND_DECISIONS,
  type YearPlanInput,
} from '../../domain/records/yearPlan';
import { isReleasingHeldBills } from '../../domain/refund';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useForm } from '../../hooks/useForm';
import type { YearPlanDetail } from '../../services/refundPlans';
import {
  useDeleteYearPlanMutation,
  useSaveYearPlanMutation,
} from '../../store/api/yearEndpoints';
import { ListCard } from '../common/Card';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { DeleteButton } from '../common/DeleteButton';
import { OptionRow } from '../common/OptionRow';
import { SectionHeader } from '../common/Section';
import { FieldFrame } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { AmountField } from '../forms/NumberFields';
import { SendIcon } from '../icons';
import { createPlanFormValues, planFormSchema } from './planFormValues';

interface Props {
  title: string;
  detail: YearPlanDetail;
}

export function YearPlanForm({ title, detail }: Props) {
  const { t } = useTranslation('year');
  const { plan, profile, isStored, heldBillCount } = detail;
  const [saveYearPlan] = useSaveYearPlanMutation();
  const [deleteYearPlan] = useDeleteYearPlanMutation();
  const { isExiting, exitEditor } = useEditorExit();
  const [unconfirmedPlan, setUnconfirmedPlan] = useState<YearPlanInput>();

  async function savePlan(input: YearPlanInput) {
    const { error } = await saveYearPlan(input);
    if (!error) {
      exitEditor(t('editor.saved'));
    }
  }

  async function deletePlan(profileId: string) {
    const { error } = await deleteYearPlan({ year: plan.year, profileId });
    if (!error) {
      exitEditor(t('personalPlan.deleted'));
    }
  }

  const form = useForm({
    initialValues: createPlanFormValues(plan),
    schema: planFormSchema,
    onSubmit: async input => {
      if (
        heldBillCount > 0 &&
        isReleasingHeldBills(plan.refundDecision, input.refundDecision)
      ) {
        setUnconfirmedPlan(input);
      } else {
        await savePlan(input);
      }
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      isExiting={isExiting}
      actions={
        profile &&
        isStored && (
          <DeleteButton
            title={t('personalPlan.deleteTitle')}
            message={t('personalPlan.deleteMessage', { name: profile.name })}
            onDelete={() => void deletePlan(profile.id)}
          />
        )
      }
    >
      {profile === null && (
        <>
          <SectionHeader title={t('deductible.title')} />
          <AmountField
            {...form.bindField('deductibleCents')}
            label={t('editor.deductible')}
            hint={t('editor.deductibleHint')}
          />
        </>
      )}
      <SectionHeader
        title={
          profile
            ? t('editor.personalTitle', { name: profile.name })
            : t('refund.title')
        }
      />
      <AmountField
        {...form.bindField('expectedRefundCents')}
        label={t('refund.expected')}
        hint={t('editor.refundHint')}
      />
      <AmountField
        {...form.bindField('insurerDeductibleCents')}
        label={t('refund.insurerDeductible')}
        hint={t('editor.insurerDeductibleHint')}
      />
      <FieldFrame label={t('editor.decision')}>
        <View role="radiogroup" aria-label={t('editor.decision')}>
          <ListCard>
            {REFUND_DECISIONS.map(refundDecision => (
              <OptionRow
                key={refundDecision}
                role="radio"
                title={t(`editor.decisions.${refundDecision}.title`)}
                subtitle={t(`editor.decisions.${refundDecision}.description`)}
                isChecked={refundDecision === form.values.refundDecision}
                onPress={() => form.updateValues({ refundDecision })}
              />
            ))}
          </ListCard>
        </View>
      </FieldFrame>
      {unconfirmedPlan && (
        <ConfirmationSheet
          tone="info"
          icon={SendIcon}
          title={t('editor.release.title', { count: heldBillCount })}
          message={t('editor.release.message')}
          confirmLabel={t('editor.release.confirm')}
          onConfirm={() => void savePlan(unconfirmedPlan)}
          onClose={() => setUnconfirmedPlan(undefined)}
        />
      )}
    </FormScreen>
  );
}
