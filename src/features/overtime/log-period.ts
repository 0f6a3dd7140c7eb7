import {
  monthOf,
  monthRange,
  yearOf,
  yearRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates';
import { dateRule } from '@/domain/input-rules';
import { periodAround } from '@/domain/pay-period';

/** The month, the year, or the repeat of the typed dates, that holds `date`. */
export type LogPeriod = { kind: 'month' | 'year' | 'dates'; date: IsoDate; typed: DateRange };

export const dateIn = (month: IsoMonth, today: IsoDate): IsoDate =>
  month === monthOf(today) ? today : `${month}-01`;

export const typedErrors = ({ first, last }: DateRange, today: IsoDate): Partial<DateRange> => ({
  first: dateRule(today)(first),
  last: dateRule(today)(last) ?? (last < first ? 'The last day is before the first.' : undefined),
});

const isPeriod = (typed: DateRange, today: IsoDate): boolean =>
  !Object.values(typedErrors(typed, today)).some(Boolean);

export const withTyped = (period: LogPeriod, typed: DateRange, today: IsoDate): LogPeriod => ({
  ...period,
  typed,
  date: isPeriod(typed, today) ? typed.last : period.date,
});

/** Nothing while the typed dates are not a period. */
export function datesOfPeriod({ kind, date, typed }: LogPeriod, today: IsoDate): DateRange | undefined {
  if (kind === 'month') return monthRange(monthOf(date));
  if (kind === 'year') return yearRange(yearOf(date));
  return isPeriod(typed, today) ? periodAround(typed, date) : undefined;
}
