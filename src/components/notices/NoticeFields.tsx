import { useTranslation } from 'react-i18next';
import { PAYERS, type Payer } from '../../domain/payer';
import type { Form } from '../../hooks/useForm';
import type { NoticeReading } from '../../hooks/useNoticeReading';
import { useToday } from '../../hooks/useStore';
import { useListProfilesQuery } from '../../store/api/profileEndpoints';
import { Banner } from '../common/Banner';
import { EqualColumns } from '../common/EqualColumns';
import { SegmentedControl } from '../common/SegmentedControl';
import { DateField } from '../forms/DateField';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { FilePenIcon } from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';
import { AmountFields } from './AmountFields';
import { ItemsField } from './ItemsField';
import { convertItemsToPayer, type NoticeFormValues } from './noticeFormValues';

interface Props {
  form: Form<NoticeFormValues>;
  reading: NoticeReading;
}

export function NoticeFields({ form, reading }: Props) {
  const { t } = useTranslation(['notices', 'common']);
  const today = useToday();
  const { data: profiles = [] } = useListProfilesQuery();
  const { id, payer, replacesNoticeId, profileId } = form.values;

  function changePayer(newPayer: Payer) {
    form.setValue('payer', newPayer);
    form.updateValues({ items: convertItemsToPayer(form.values, newPayer) });
  }

  return (
    <>
      {replacesNoticeId === null ? (
        <SegmentedControl
          label={t('payer')}
          options={PAYERS.map(value => ({
            value,
            label: t(`common:payer.${value}`),
            icon: PAYER_APPEARANCE[value].icon,
          }))}
          value={payer}
          onSelect={changePayer}
        />
      ) : (
        <Banner
          tone="info"
          icon={FilePenIcon}
          message={t('correction.editorHint')}
        />
      )}
      <EqualColumns>
        <DateField
          label={t('date')}
          hint={reading.getHint('noticeDate')}
          maximumDate={today}
          {...form.bindField('noticeDate')}
        />
        <SelectField
          label={t('profile')}
          options={[
            { value: null, label: t('all') },
            ...profiles.map(profile => ({
              value: profile.id,
              label: profile.name,
            })),
          ]}
          value={profileId}
          onSelect={value => form.setValue('profileId', value)}
        />
      </EqualColumns>
      <AmountFields form={form} reading={reading} />
      <ItemsField
        id={id}
        payer={payer}
        replacesNoticeId={replacesNoticeId}
        profileId={profileId}
        {...form.bindField('items')}
      />
      <TextField
        label={t('common:note')}
        multiline
        {...form.bindField('note')}
      />
    </>
  );
}
