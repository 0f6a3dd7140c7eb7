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

const lengthOf = ({ first, last }: DateRange): number => daysBetween(first, last) + 1;

const isSameRange = (a: DateRange, b: DateRange): boolean => a.first === b.first && a.last === b.last;

function halfMonthAround(date: IsoDate): DateRange {
  const month = monthOf(date);
  const { first, last } = monthRange(month);
  return dayOfMonth(date) <= 15 ? { first, last: `${month}-15` } : { first: `${month}-16`, last };
}

// 16 to 29 February is also two weeks, which is the commoner pay period.
const isHalfMonth = (period: DateRange): boolean =>
  lengthOf(period) !== 14 && isSameRange(period, halfMonthAround(period.first));

/** Of the periods that follow and precede the sample without a gap, the one that holds the date. */
export function periodAround(sample: DateRange, date: IsoDate): DateRange {
  if (isHalfMonth(sample)) return halfMonthAround(date);
  const length = lengthOf(sample);
  const first = plusDays(date, -wrap(daysBetween(sample.first, date), length));
  return { first, last: plusDays(first, length - 1) };
}

export const isPeriodOf = (sample: DateRange, period: DateRange): boolean =>
  isSameRange(period, periodAround(sample, period.first));
