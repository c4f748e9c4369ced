import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import type { BillWithItems } from '../../domain/claim';
import { listTimelineEvents, type TimelineEvent } from '../../domain/timeline';
import { useFormats } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { PAYER_APPEARANCE } from '../icons/appearance';

interface Props {
  bill: BillWithItems;
}

export function Timeline({ bill }: Props) {
  const { t } = useTranslation(['billDetail', 'common']);
  const { formatAmount, formatDate } = useFormats();
  const { colors } = useTheme();
  const events = listTimelineEvents(bill);

  function describeEvent(event: TimelineEvent): string {
    return t(`timeline.${event.kind}`, {
      payer: 'payer' in event ? t(`common:payer.${event.payer}`) : '',
      amount:
        event.kind === 'answered' ? formatAmount(event.reimbursedCents) : '',
    });
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('timeline.title')}
      </AppText>
      <Column>
        {events.map((event, eventIndex) => (
          <Row key={eventIndex} accessible gap="md" style={styles.event}>
            <Column style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  {
                    backgroundColor:
                      colors[
                        'payer' in event
                          ? PAYER_APPEARANCE[event.payer].tone
                          : 'textSecondary'
                      ],
                  },
                ]}
              />
              {eventIndex < events.length - 1 && (
                <View
                  style={[styles.line, { backgroundColor: colors.divider }]}
                />
              )}
            </Column>
            <Column isFlexible style={styles.texts}>
              <AppText variant="smallLabel">{describeEvent(event)}</AppText>
              <AppText variant="caption">{formatDate(event.date)}</AppText>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  event: { alignItems: 'stretch' },
  rail: { alignItems: 'center', top: 5 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  line: { flex: 1, width: 2 },
  texts: { paddingBottom: SPACING.md },
});
