import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REFUND_DECISIONS } from '../../domain/records/yearPlan';
import { isReleasingHeldBills } from '../../domain/refund';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useForm } from '../../hooks/useForm';
import type { YearPlanDetail } from '../../services/refundPlans';
import { useSaveYearPlanMutation } from '../../store/api/yearEndpoints';
import { Banner } from '../common/Banner';
import { ListCard } from '../common/Card';
import { OptionRow } from '../common/OptionRow';
import { SectionHeader } from '../common/Section';
import { FieldFrame } from '../forms/FieldFrame';
import { FormScreen } from '../forms/FormScreen';
import { AmountField } from '../forms/NumberFields';
import { SendIcon } from '../icons';
import { createPlanFormValues, planFormSchema } from './planFormValues';
import { RemovePlanButton } from './RemovePlanButton';

interface Props {
  title: string;
  detail: YearPlanDetail;
}

export function YearPlanForm({ title, detail }: Props) {
  const { t } = useTranslation('year');
  const { plan, profile, isStored, heldBillCount } = detail;
  const [saveYearPlan] = useSaveYearPlanMutation();
  const { isExiting, exitEditor } = useEditorExit();
  const form = useForm({
    initialValues: createPlanFormValues(plan),
    schema: planFormSchema,
    onSubmit: async input => {
      const { error } = await saveYearPlan(input);
      if (!error) {
        exitEditor(t('editor.saved'));
      }
    },
  });
  const hasBillsToRelease =
    heldBillCount > 0 &&
    isReleasingHeldBills(plan.refundDecision, form.values.refundDecision);

  return (
    <FormScreen
      title={title}
      form={form}
      isExiting={isExiting}
      summary={
        hasBillsToRelease && (
          <Banner
            tone="info"
            icon={SendIcon}
            message={t('editor.release', { count: heldBillCount })}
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
      {profile && isStored && (
        <RemovePlanButton
          year={plan.year}
          profile={profile}
          onRemoved={() => exitEditor(t('personalPlan.removed'))}
        />
      )}
    </FormScreen>
  );
}
