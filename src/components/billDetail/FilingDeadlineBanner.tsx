import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillWithClaims } from '../../domain/claim';
import {
  ASSUMED_FILING_MONTHS,
  getFilingDeadline,
} from '../../domain/deadlines';
import { useCanEdit } from '../../hooks/useAccess';
import { useFilingDeadlineOptions } from '../../hooks/useFilingDeadlineOptions';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import {
  useListProfilesQuery,
  useUpdateProfileMutation,
} from '../../store/api/profileEndpoints';
import { Banner } from '../common/Banner';
import { OptionSheet } from '../common/OptionSheet';
import { CalendarClockIcon } from '../icons';

interface Props {
  bill: BillWithClaims;
}

/** Warns of the filing deadline, and offers the choice while it is only assumed. */
export function FilingDeadlineBanner({ bill }: Props) {
  const { t } = useTranslation(['billDetail', 'profiles']);
  const { formatDate } = useFormats();
  const canEdit = useCanEdit();
  const today = useToday();
  const options = useFilingDeadlineOptions();
  const profile = useListProfilesQuery().data?.find(
    ({ id }) => id === bill.profileId,
  );
  const [updateProfile] = useUpdateProfileMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  const deadline = getFilingDeadline(bill.billDate, bill.filingDeadlineMonths);
  const date = formatDate(deadline);
  if (bill.filingDeadlineMonths !== null) {
    return (
      <Banner
        tone="warning"
        icon={CalendarClockIcon}
        title={t(deadline < today ? 'deadline.missed' : 'deadline.near', {
          date,
        })}
      />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        icon={CalendarClockIcon}
        title={t('deadline.assumedTitle')}
        message={t('deadline.assumedMessage', {
          date,
          monthCount: ASSUMED_FILING_MONTHS,
        })}
        action={
          canEdit
            ? {
                label: t('deadline.choose'),
                onPress: () => setIsChoosing(true),
              }
            : undefined
        }
      />
      {isChoosing && profile && (
        <OptionSheet
          title={t('profiles:deadline.label')}
          message={t('profiles:deadline.hint')}
          options={options}
          onSelect={filingDeadlineMonths =>
            void updateProfile({
              profileId: profile.id,
              input: { ...profile, filingDeadlineMonths },
              ratesStart: { date: today },
            })
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
