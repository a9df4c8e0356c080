import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISOWeek } from 'date-fns/getISOWeek';
import { enUS } from 'date-fns/locale/en-US';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';
import { i18n, type Language } from './i18n';

/** A 'YYYY-MM-DD' day, an ISO timestamp, milliseconds or a Date. */
type When = string | number | Date;

// parseISO reads a bare day as local midnight, so a calendar date never shifts with the time zone.
const toDate = (when: When) => (typeof when === 'string' ? parseISO(when) : new Date(when));

/** The 'YYYY-MM-DD' day on which a moment falls, on this device's clock. */
export const dayOf = (when: When) => format(toDate(when), 'yyyy-MM-dd');

/** Day before month and a 24-hour clock in both languages. Dates outside the year of `today` show their year. */
export function createFormat(language: Language, today: string) {
  const t = i18n.getFixedT(language);
  const locale = language === 'nl' ? nl : enUS;
  const now = toDate(today);
  const nearDays: Record<number, string> = {
    [-1]: t('common.yesterday'),
    0: t('common.today'),
    1: t('common.tomorrow'),
  };

  // date-fns ends Dutch month abbreviations with a full stop.
  const print = (when: When, pattern: string) => format(toDate(when), pattern, { locale }).replace('.', '');
  const dated = (when: When, pattern: string) =>
    print(when, toDate(when).getFullYear() === now.getFullYear() ? pattern : `${pattern} yyyy`);
  const weekdayPattern = language === 'nl' ? 'EEEEEE' : 'EEE';
  const daysFromToday = (when: When) => differenceInCalendarDays(toDate(when), now);

  const shortDay = (when: When) => dated(when, `${weekdayPattern} d MMM`);
  const dayMonth = (when: When) => dated(when, 'd MMM');
  const time = (when: When) => print(when, 'HH:mm');
  const number = (value: number, maxDecimals = 2) =>
    String(Number(value.toFixed(maxDecimals))).replace('.', language === 'nl' ? ',' : '.');

  return {
    /** Wed 6 Jan */
    shortDay,
    /** 6 Jan */
    dayMonth,
    /** Wednesday 6 January 2027 */
    longDate: (when: When) => print(when, 'EEEE d MMMM yyyy'),
    /** Wed */
    weekday: (when: When) => print(when, weekdayPattern),
    /** Wednesday */
    longWeekday: (when: When) => print(when, 'EEEE'),
    /** January 2027 */
    monthYear: (when: When) => print(when, 'LLLL yyyy'),
    /** The ISO week, which starts on Monday. */
    weekNumber: (when: When) => getISOWeek(toDate(when)),
    /** Yesterday, Today, Tomorrow, or Wed 6 Jan */
    relativeDay: (when: When) => nearDays[daysFromToday(when)] ?? shortDay(when),
    /** Tue 5 – Thu 7 Jan */
    dateRange(start: string, end: string) {
      if (start === end) return shortDay(start);
      const sameMonth = start.slice(0, 7) === end.slice(0, 7);
      return `${sameMonth ? print(start, `${weekdayPattern} d`) : shortDay(start)} – ${shortDay(end)}`;
    },
    /** 08:05 */
    time,
    /** 08:05 today, then "yesterday 08:05", then "4 Jan 08:05" */
    moment(when: When) {
      const days = daysFromToday(when);
      return days === 0 ? time(when) : `${nearDays[days]?.toLowerCase() ?? dayMonth(when)} ${time(when)}`;
    },
    /** 4.35 or 4,35. Never grouped, so it can also fill an input. */
    number,
    /** 7.5 h or 7,5 u */
    hours: (value: number) => t('common.hours', { hours: number(value) }),
    /** 180 kB or 2.4 MB */
    fileSize(bytes: number) {
      const kilobytes = Math.ceil(bytes / 1024);
      return kilobytes < 1000 ? `${kilobytes} kB` : `${number(kilobytes / 1024, 1)} MB`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Dutch writes days and months in lower case, except at the start of a title. */
export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
