import { useTranslation } from 'react-i18next';
import { getWaitingStartDate, type BillWithItems } from '../../domain/claim';
import type { Payer } from '../../domain/payer';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import { useUndoSubmissionMutation } from '../../store/api/submissionEndpoints';
import { Row } from '../common/Flex';
import { TextLink, type LabeledAction } from '../common/TextLink';

interface Props {
  bill: BillWithItems;
  payer: Payer;
  onSubmit: () => void;
}

/** The payer's notices for the bill, and the steps that the user can take or undo. */
export function ClaimLinks({ bill, payer, onSubmit }: Props) {
  const { t } = useTranslation(['billDetail', 'common']);
  const { formatShortDate } = useFormats();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const [undoSubmission] = useUndoSubmissionMutation();
  const { billId, status } = bill.claims[payer];

  const noticeDates = new Map(
    bill.items
      .filter(item => item.payer === payer)
      .map(item => [item.noticeId, item.noticeDate]),
  );
  const links = [...noticeDates].map(([noticeId, date]): LabeledAction => ({
    label: t(`claim.showNotice.${payer}`, { date: formatShortDate(date) }),
    onPress: () => navigation.navigate('NoticeDetail', { noticeId }),
  }));
  if (canEdit && status === 'not_submitted') {
    links.push({ label: t(`claim.submit.${payer}`), onPress: onSubmit });
  }
  if (canEdit && getWaitingStartDate(bill, payer) !== null) {
    links.push({
      label: t('claim.addAnswer'),
      onPress: () => navigation.navigate('NoticeEditor', { payer, billId }),
    });
  }
  if (canEdit && status === 'submitted') {
    links.push({
      label: t('claim.undoSubmission'),
      onPress: () => void undoSubmission({ billId, payer }),
    });
  }

  return (
    links.length > 0 && (
      <Row gap="lg" isSpread isWrapping>
        {links.map((link, linkIndex) => (
          <TextLink
            key={linkIndex}
            {...link}
            accessibleLabel={`${t(`common:payer.${payer}`)}: ${link.label}`}
          />
        ))}
      </Row>
    )
  );
}
