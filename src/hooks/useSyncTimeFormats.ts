import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../domain/calendarDate';
import { useFormats } from './useLanguage';
import { useToday } from './useStore';

/** Both functions take epoch milliseconds. */
interface SyncTimeFormats {
  formatSyncTime: (time: number) => string;
  formatLastSync: (lastSyncAt: number | null) => string;
}

export function useSyncTimeFormats(): SyncTimeFormats {
  const { t } = useTranslation('sync');
  const { formatDate, formatTimeOfDay } = useFormats();
  const today = useToday();

  function formatSyncTime(time: number): string {
    const date = toCalendarDate(time);
    return t(date === today ? 'time.today' : 'time.earlier', {
      date: formatDate(date),
      time: formatTimeOfDay(time),
    });
  }

  return {
    formatSyncTime,
    formatLastSync: lastSyncAt =>
      lastSyncAt === null
        ? t('status.neverSynced')
        : t('status.lastSync', { time: formatSyncTime(lastSyncAt) }),
  };
}
