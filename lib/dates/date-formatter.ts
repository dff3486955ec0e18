import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import type { Locale } from '@/lib/settings/locale';
import { type IsoDate, type IsoMonth, type IsoTimestamp, parseCalendarDate } from './calendar';

dayjs.extend(advancedFormat);

export interface RegionalPreferences {
  /** ISO 3166 code, or null when the device reports none. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const COMMON_PATTERNS = {
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  shortWeekday: 'ddd',
};

const ENGLISH_PATTERNS = {
  ...COMMON_PATTERNS,
  day: 'D',
  dayMonth: 'D MMMM',
  shortDayMonth: 'D MMM',
  weekdayDayMonth: 'dddd, D MMMM',
  fullDate: 'D MMMM YYYY',
  shortDate: 'D MMM YYYY',
};

type DateStyle = keyof typeof ENGLISH_PATTERNS;
type Patterns = Record<DateStyle, string>;

const MONTH_FIRST_PATTERNS: Patterns = {
  ...ENGLISH_PATTERNS,
  dayMonth: 'MMMM D',
  shortDayMonth: 'MMM D',
  weekdayDayMonth: 'dddd, MMMM D',
  fullDate: 'MMMM D, YYYY',
  shortDate: 'MMM D, YYYY',
};

const PATTERNS: Record<Locale, Patterns> = {
  en: ENGLISH_PATTERNS,
  de: {
    ...COMMON_PATTERNS,
    shortWeekday: 'dd',
    day: 'D.',
    dayMonth: 'D. MMMM',
    shortDayMonth: 'D. MMM',
    weekdayDayMonth: 'dddd, D. MMMM',
    fullDate: 'D. MMMM YYYY',
    shortDate: 'D. MMM YYYY',
  },
  fr: {
    ...COMMON_PATTERNS,
    day: 'Do',
    dayMonth: 'Do MMMM',
    shortDayMonth: 'Do MMM',
    weekdayDayMonth: 'dddd Do MMMM',
    fullDate: 'Do MMMM YYYY',
    shortDate: 'Do MMM YYYY',
  },
};

export interface DateFormatter {
  /** For use inside a sentence: French month and weekday names stay lowercase. */
  formatDate(value: IsoDate | IsoMonth, style: DateStyle): string;
  /** For a heading or a label: starts with a capital in every language. */
  formatDateTitle(value: IsoDate | IsoMonth, style: DateStyle): string;
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string;
  formatTime(instant: Date | IsoTimestamp): string;
}

export function createDateFormatter(locale: Locale, region: RegionalPreferences): DateFormatter {
  const isMonthFirst = locale === 'en' && MONTH_FIRST_REGIONS.includes(region.regionCode ?? '');
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : PATTERNS[locale];

  function formatDate(value: IsoDate | IsoMonth, style: DateStyle) {
    return parseCalendarDate(value).locale(locale).format(patterns[style]);
  }

  function getRangeStyles(startDate: IsoDate, endDate: IsoDate): [DateStyle, DateStyle] {
    if (!parseCalendarDate(startDate).isSame(parseCalendarDate(endDate), 'month')) {
      return ['shortDayMonth', 'shortDayMonth'];
    }
    return isMonthFirst ? ['dayMonth', 'day'] : ['day', 'dayMonth'];
  }

  return {
    formatDate,
    formatDateTitle(value, style) {
      const text = formatDate(value, style);
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatDateRange(startDate, endDate) {
      const [startStyle, endStyle] = getRangeStyles(startDate, endDate);
      return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, endStyle)}`;
    },
    formatTime(instant) {
      return dayjs(instant).format(region.uses24HourClock ? 'H:mm' : 'h:mm A');
    },
  };
}
