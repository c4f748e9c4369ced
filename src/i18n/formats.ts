import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { toLocalDate, type CalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/language';
import { formatAmount } from '../domain/money';

export interface Formats {
  formatAmount: (cents: number) => string;
  formatPercent: (percent: number) => string;
  formatDate: (date: CalendarDate) => string;
  /** Day and month, without the year. */
  formatShortDate: (date: CalendarDate) => string;
  /** `month` is `YYYY-MM`. */
  formatMonth: (month: string) => string;
  /** `time` is in epoch milliseconds. */
  formatTimeOfDay: (time: number) => string;
}

const CONVENTIONS = {
  de: {
    locale: de,
    datePattern: 'dd.MM.yyyy',
    shortDatePattern: 'dd.MM.',
    percentSuffix: '\u00A0%',
  },
  en: {
    locale: enGB,
    datePattern: 'd\u00A0MMM\u00A0yyyy',
    shortDatePattern: 'd\u00A0MMM',
    percentSuffix: '%',
  },
};

function createFormats(language: Language): Formats {
  const { locale, datePattern, shortDatePattern, percentSuffix } =
    CONVENTIONS[language];
  return {
    formatAmount: cents => formatAmount(cents, language),
    formatPercent: percent => `${percent}${percentSuffix}`,
    formatDate: date => format(toLocalDate(date), datePattern, { locale }),
    formatShortDate: date =>
      format(toLocalDate(date), shortDatePattern, { locale }),
    formatMonth: month =>
      format(toLocalDate(`${month}-01`), 'LLLL yyyy', { locale }),
    formatTimeOfDay: time => format(time, 'HH:mm'),
  };
}

export const FORMATS: Record<Language, Formats> = {
  de: createFormats('de'),
  en: createFormats('en'),
};
