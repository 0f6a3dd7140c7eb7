import { format } from 'date-fns/format';

/** `YYYY-MM-DD` on the wall calendar. Such strings sort in date order. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
export type WeekStart = 0 | 1;
/** Both ends are included. */
export type DateRange = { first: IsoDate; last: IsoDate };

const EARLIEST_DATE: IsoDate = '1970-01-01';

const DAY_MS = 86_400_000;
const DATE_SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export const yearOf = (date: IsoDate | IsoMonth): number => Number(date.slice(0, 4));
export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);
const monthNumberOf = (date: IsoDate | IsoMonth): number => Number(date.slice(5, 7));
export const dayOfMonth = (date: IsoDate): number => Number(date.slice(8));
export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The remainder that is never negative. */
export const wrap = (value: number, length: number): number => ((value % length) + length) % length;

// Days are counted in UTC because a local Date cannot hold a day that its zone skipped,
// such as 1994-12-31 on Kiritimati.
const dayNumber = (date: IsoDate): number =>
  Date.UTC(yearOf(date), monthNumberOf(date) - 1, dayOfMonth(date)) / DAY_MS;

export const daysBetween = (from: IsoDate, to: IsoDate): number => dayNumber(to) - dayNumber(from);

export const plusDays = (date: IsoDate, days: number): IsoDate =>
  new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, 10);

export const consecutiveDates = (first: IsoDate, count: number): IsoDate[] =>
  Array.from({ length: count }, (_, index) => plusDays(first, index));

export function isIsoDate(value: unknown): value is IsoDate {
  if (typeof value !== 'string' || !DATE_SHAPE.test(value)) return false;
  // Every month has 28 days, which spares most stored records the round trip.
  return dayOfMonth(value) <= 28 || plusDays(value, 0) === value;
}

export const localDateOf = (instant: Date): IsoDate => format(instant, 'yyyy-MM-dd');

/** Noon on that date, for pickers and formatting: clocks never change at noon. */
export const atLocalNoon = (date: IsoDate): Date =>
  new Date(yearOf(date), monthNumberOf(date) - 1, dayOfMonth(date), 12);

const monthIndex = (month: IsoMonth): number => yearOf(month) * 12 + monthNumberOf(month) - 1;

export const monthsBetween = (from: IsoMonth, to: IsoMonth): number => monthIndex(to) - monthIndex(from);

export function plusMonths(month: IsoMonth, months: number): IsoMonth {
  const index = monthIndex(month) + months;
  return `${Math.floor(index / 12)}-${twoDigits(wrap(index, 12) + 1)}`;
}

export const monthRange = (month: IsoMonth): DateRange => ({
  first: `${month}-01`,
  last: plusDays(`${plusMonths(month, 1)}-01`, -1),
});

export const yearRange = (year: number): DateRange => ({ first: `${year}-01-01`, last: `${year}-12-31` });

export const monthsOfYear = (year: number): IsoMonth[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);

export const datesOfMonth = (month: IsoMonth): IsoDate[] =>
  Array.from(
    { length: dayOfMonth(monthRange(month).last) },
    (_, index) => `${month}-${twoDigits(index + 1)}`,
  );

export const isWithin = (date: IsoDate, { first, last }: DateRange): boolean => date >= first && date <= last;

export const earlierOf = (a: IsoDate, b: IsoDate): IsoDate => (a < b ? a : b);
export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);

export const clampMonth = (month: IsoMonth, { first, last }: DateRange): IsoMonth =>
  laterOf(monthOf(first), earlierOf(month, monthOf(last)));

export const hasMonth = (range: DateRange, month: IsoMonth): boolean => clampMonth(month, range) === month;

/** The calendar is filled through the end of next year. */
export const lastCalendarDate = (today: IsoDate): IsoDate => yearRange(yearOf(today) + 1).last;

/** The dates that a record or a cycle start may have. */
export const allowedDates = (today: IsoDate): DateRange => ({
  first: EARLIEST_DATE,
  last: lastCalendarDate(today),
});

/** Rows of seven, with null in the places that fill out a row. */
export function inRowsOfSeven<Item>(items: readonly (Item | null)[]): (Item | null)[][] {
  return Array.from({ length: Math.ceil(items.length / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => items[row * 7 + column] ?? null),
  );
}

/** Lays consecutive dates out under their weekdays. */
export function inWeeks(dates: readonly IsoDate[], weekStart: WeekStart): (IsoDate | null)[][] {
  // Day number 0 was a Thursday.
  const blanks = dates[0] ? wrap(dayNumber(dates[0]) + 4 - weekStart, 7) : 0;
  return inRowsOfSeven([...Array<null>(blanks).fill(null), ...dates]);
}
