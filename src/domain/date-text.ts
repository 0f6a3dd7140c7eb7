import { format } from 'date-fns/format';

import {
  atLocalNoon,
  consecutiveDates,
  daysBetween,
  yearOf,
  type DateRange,
  type IsoDate,
  type IsoMonth,
  type WeekStart,
} from './dates';

const dateAs =
  (pattern: string) =>
  (date: IsoDate): string =>
    format(atLocalNoon(date), pattern);

const monthAs =
  (pattern: string) =>
  (month: IsoMonth): string =>
    dateAs(pattern)(`${month}-01`);

export const fullDate = dateAs('EEEE, MMMM d, yyyy');
export const shortDate = dateAs('EEE, MMM d, yyyy');
export const mediumDate = dateAs('MMM d, yyyy');
export const weekdayAndDate = dateAs('EEE, MMM d');
export const monthAndDay = dateAs('MMM d');
export const weekdayName = dateAs('EEEE');
export const weekdayAbbreviation = dateAs('EEE');
export const weekdayInitial = dateAs('EEEEE');
export const monthAndYear = monthAs('MMMM yyyy');
export const monthName = monthAs('MMMM');
export const monthAbbreviation = monthAs('MMM');

/** A page title, which leaves out the year when it is this one. */
export const dateTitle = (date: IsoDate, today: IsoDate): string =>
  yearOf(date) === yearOf(today) ? dateAs('EEEE, MMMM d')(date) : shortDate(date);

/** "Jan 17 – Feb 13, 2027", which a line may break only after the dash. */
export function rangeTitle({ first, last }: DateRange): string {
  const from = yearOf(first) === yearOf(last) ? monthAndDay(first) : mediumDate(first);
  const parts = first === last ? [mediumDate(last)] : [`${from} –`, mediumDate(last)];
  return parts.map((part) => part.replaceAll(' ', '\u00A0')).join(' ');
}

/** "today", "tomorrow", a weekday within the week, and otherwise the date. */
export function dayFromToday(date: IsoDate, today: IsoDate): string {
  const ahead = daysBetween(today, date);
  if (ahead === 0) return 'today';
  if (ahead === 1) return 'tomorrow';
  if (Math.abs(ahead) < 7) return weekdayName(date);
  return yearOf(date) === yearOf(today) ? weekdayAndDate(date) : shortDate(date);
}

const A_SUNDAY_AND_MONDAY = ['2023-01-01', '2023-01-02'] as const;

export const weekdayHeadings = (weekStart: WeekStart): string[] =>
  consecutiveDates(A_SUNDAY_AND_MONDAY[weekStart], 7).map(weekdayAbbreviation);
