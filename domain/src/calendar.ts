import type { CalendarDate, Dates } from './records';

// All arithmetic is in UTC, where every day has 24 hours, so no date depends on the device's time zone.
export const DAY_MS = 86_400_000;

export const utcDateOf = (time: number): CalendarDate => new Date(time).toISOString().slice(0, 10);

export const isCalendarDate = (text: string): boolean =>
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) && utcDateOf(Date.parse(text)) === text;

/** The date that the device's own clock shows at this moment. */
export const localDateOf = (moment: Date): CalendarDate =>
  utcDateOf(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));

export const addDays = (date: CalendarDate, days: number): CalendarDate => utcDateOf(Date.parse(date) + days * DAY_MS);

/** 0 for Monday, 6 for Sunday. */
export const weekdayOf = (date: CalendarDate): number => (new Date(date).getUTCDay() + 6) % 7;

export const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, -weekdayOf(date));

export const daysFrom = (first: CalendarDate, count: number): CalendarDate[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const nextWorkingDay = (date: CalendarDate): CalendarDate =>
  addDays(date, weekdayOf(date) >= 4 ? 7 - weekdayOf(date) : 1);

export interface DayRange {
  first: CalendarDate;
  last: CalendarDate;
}

/** One date alone means that one day. */
export function rangeOf({ startDate, endDate }: Dates): DayRange | null {
  const first = startDate ?? endDate;
  return first ? { first, last: endDate ?? first } : null;
}

export function spansDay({ startDate, endDate }: Dates, date: CalendarDate): boolean {
  const first = startDate ?? endDate;
  return first !== null && first <= date && date <= (endDate ?? first);
}

export const datesOf = ({ startDate, endDate }: Dates): Dates => ({ startDate, endDate });
