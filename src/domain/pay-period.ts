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

/** A number is a length in days. */
type Rhythm = 'month' | 'half month' | number;

const isSameRange = (a: DateRange, b: DateRange): boolean => a.first === b.first && a.last === b.last;

/** From a day of one month to the eve of that day in the next. */
function monthAround(date: IsoDate, startDay: number): DateRange {
  const { first, last } = monthRange(monthOf(plusDays(date, 1 - startDay)));
  return { first: plusDays(first, startDay - 1), last: plusDays(last, startDay - 1) };
}

function halfMonthAround(date: IsoDate): DateRange {
  const month = monthOf(date);
  const { first, last } = monthRange(month);
  return dayOfMonth(date) <= 15 ? { first, last: `${month}-15` } : { first: `${month}-16`, last };
}

export function rhythmOf(period: DateRange): Rhythm {
  const days = daysBetween(period.first, period.last) + 1;
  const startDay = dayOfMonth(period.first);
  // In February whole weeks can look like a month or its half, and weeks are the commoner pay period.
  if (days % 7 === 0 || startDay > 28) return days;
  if (isSameRange(period, monthAround(period.first, startDay))) return 'month';
  return isSameRange(period, halfMonthAround(period.first)) ? 'half month' : days;
}

/** Of the periods that follow and precede the sample without a gap, the one that holds the date. */
export function periodAround(sample: DateRange, date: IsoDate): DateRange {
  const rhythm = rhythmOf(sample);
  if (rhythm === 'month') return monthAround(date, dayOfMonth(sample.first));
  if (rhythm === 'half month') return halfMonthAround(date);
  const first = plusDays(date, -wrap(daysBetween(sample.first, date), rhythm));
  return { first, last: plusDays(first, rhythm - 1) };
}

/** Whether both lead to the same periods. */
export const isPeriodOf = (sample: DateRange, period: DateRange): boolean =>
  rhythmOf(sample) === rhythmOf(period) && isSameRange(period, periodAround(sample, period.first));
