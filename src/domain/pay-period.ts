import {
  dayOfMonth,
  daysBetween,
  monthOf,
  monthRange,
  plusDays,
  wrap,
  type DateRange,
  type IsoDate,
} from './dates';

type Rhythm = (date: IsoDate) => DateRange;

const lengthOf = ({ first, last }: DateRange): number => daysBetween(first, last) + 1;

const isSameRange = (a: DateRange, b: DateRange): boolean => a.first === b.first && a.last === b.last;

const monthAround: Rhythm = (date) => monthRange(monthOf(date));

const halfMonthAround: Rhythm = (date) =>
  dayOfMonth(date) <= 15
    ? { ...monthAround(date), last: `${monthOf(date)}-15` }
    : { ...monthAround(date), first: `${monthOf(date)}-16` };

// In February whole weeks can look like a month or its half, and weeks are the commoner pay period.
const calendarRhythm = (period: DateRange): Rhythm | undefined =>
  lengthOf(period) % 7 === 0
    ? undefined
    : [monthAround, halfMonthAround].find((around) => isSameRange(period, around(period.first)));

/** Of the periods that follow and precede the sample without a gap, the one that holds the date. */
export function periodAround(sample: DateRange, date: IsoDate): DateRange {
  const length = lengthOf(sample);
  const first = plusDays(date, -wrap(daysBetween(sample.first, date), length));
  return calendarRhythm(sample)?.(date) ?? { first, last: plusDays(first, length - 1) };
}

/** Whether both lead to the same periods. */
export const isPeriodOf = (sample: DateRange, period: DateRange): boolean =>
  calendarRhythm(sample) === calendarRhythm(period) &&
  isSameRange(period, periodAround(sample, period.first));
