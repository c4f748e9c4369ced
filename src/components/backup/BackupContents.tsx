import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormats } from '../../hooks/useLanguage';
import type { BackupSummary } from '../../services/backup/summary';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import {
  FileCheckIcon,
  FileLockIcon,
  PaperclipIcon,
  ReceiptTextIcon,
  UsersIcon,
} from '../icons';

interface Props {
  summary: BackupSummary;
}

const COUNTS = [
  { name: 'profileCount', icon: UsersIcon },
  { name: 'billCount', icon: ReceiptTextIcon },
  { name: 'noticeCount', icon: FileCheckIcon },
  { name: 'documentCount', icon: PaperclipIcon },
] as const;

export function BackupContents({ summary }: Props) {
  const { t } = useTranslation('backup');
  const { formatDate, formatTimeOfDay } = useFormats();
  return (
    <ListCard>
      <ListRow
        icon={FileLockIcon}
        title={t('contents.title', {
          date: formatDate(toCalendarDate(summary.createdAt)),
        })}
        subtitle={t('contents.time', {
          time: formatTimeOfDay(summary.createdAt),
        })}
      />
      <Column gap="md" style={styles.counts}>
        {COUNTS.map(({ name, icon }) => (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={`${t(`contents.${name}`)}: ${summary[name]}`}
            gap="md"
          >
            <Icon icon={icon} color="textSecondary" />
            <Column isFlexible>
              <AppText>{t(`contents.${name}`)}</AppText>
            </Column>
            <AppText variant="amount">{summary[name]}</AppText>
          </Row>
        ))}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: SPACING.md },
});
