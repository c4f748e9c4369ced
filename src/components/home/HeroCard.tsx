import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS } from '../../constants/layout';
import { getYearRange, type DateRange } from '../../domain/calendarDate';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBillCreation } from '../../hooks/useBillCreation';
import { useFormats } from '../../hooks/useLanguage';
import type { HomeSummary } from '../../services/home';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { LargeAmount } from '../common/LargeAmount';
import { Touchable } from '../common/Touchable';
import { ChevronRightIcon, PlusIcon, ScanLineIcon } from '../icons';

interface Props {
  summary: HomeSummary;
}

export function HeroCard({
  summary: { year, outstandingCents, earlierOutstandingCents },
}: Props) {
  const { t } = useTranslation('home');
  const { formatAmount } = useFormats();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const { scanBill, isScanning, intakeSheet } = useBillCreation();

  function showOutstandingBills(dateRange: Partial<DateRange>) {
    navigation.navigate('BillList', {
      filter: { dateRange, total: { name: 'outstandingCents' } },
    });
  }

  return (
    <Card variant="hero">
      <Column>
        <Touchable onPress={() => showOutstandingBills(getYearRange(year))}>
          <AppText variant="secondary" color="onHeroSecondary">
            {t('outstandingTitle', { year })}
          </AppText>
          <LargeAmount cents={outstandingCents} color="onHero" />
        </Touchable>
        {earlierOutstandingCents > 0 && (
          <Touchable
            onPress={() =>
              showOutstandingBills({ endDate: getYearRange(year - 1).endDate })
            }
            style={styles.earlierYears}
          >
            <AppText variant="secondary" color="onHeroSecondary">
              {t('earlierYears', {
                amount: formatAmount(earlierOutstandingCents),
              })}
            </AppText>
            <Icon icon={ChevronRightIcon} color="onHeroSecondary" size={14} />
          </Touchable>
        )}
      </Column>
      {canEdit && (
        <Row isWrapping>
          <Button
            variant="accent"
            isCompact
            icon={ScanLineIcon}
            label={t('scanBill')}
            isBusy={isScanning}
            onPress={scanBill}
            style={styles.action}
          />
          <Button
            variant="onHero"
            isCompact
            icon={PlusIcon}
            label={t('addNotice')}
            accessibleLabel={t('addNoticeLabel')}
            onPress={() => navigation.navigate('NoticeEditor')}
            style={styles.action}
          />
        </Row>
      )}
      {intakeSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  earlierYears: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_HEIGHTS.touchTarget,
    marginVertical: -10,
    paddingVertical: 10,
  },
  action: { flexGrow: 1 },
});
