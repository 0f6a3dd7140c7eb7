import type { ReactNode } from 'react';

import { PickerField } from '@/components/fields';
import { MonthStepper, YearStepper } from '@/components/period-stepper';
import { ChipGroup } from '@/design-system/choices';
import {
  clampMonth,
  monthRange,
  yearOf,
  yearRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates';
import { dateRule } from '@/domain/input-rules';

export type LogPeriod = { kind: 'month' | 'year' | 'dates'; month: IsoMonth; dates: DateRange };

const KINDS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
] as const;

const dateErrors = ({ first, last }: DateRange, today: IsoDate): Partial<DateRange> => ({
  first: dateRule(today)(first),
  last: dateRule(today)(last) ?? (last < first ? 'The last day is before the first.' : undefined),
});

/** Nothing while the typed dates are not a period. */
export function datesOfPeriod({ kind, month, dates }: LogPeriod, today: IsoDate): DateRange | undefined {
  if (kind !== 'dates') return kind === 'month' ? monthRange(month) : yearRange(yearOf(month));
  return Object.values(dateErrors(dates, today)).some(Boolean) ? undefined : dates;
}

type Props = { period: LogPeriod; range: DateRange; today: IsoDate; onChange: (period: LogPeriod) => void };

export function LogPeriodPicker({ period, range, today, onChange }: Props): ReactNode {
  const { kind, month, dates } = period;
  const errors = dateErrors(dates, today);
  return (
    <>
      <ChipGroup
        hideLabel
        label="Period"
        choices={KINDS}
        value={kind}
        onChange={(next) => onChange({ ...period, kind: next })}
      />
      {kind === 'month' && (
        <MonthStepper value={month} range={range} onChange={(next) => onChange({ ...period, month: next })} />
      )}
      {kind === 'year' && (
        <YearStepper
          value={yearOf(month)}
          range={range}
          onChange={(year) => onChange({ ...period, month: clampMonth(`${year}${month.slice(4)}`, range) })}
        />
      )}
      {kind === 'dates' &&
        (['first', 'last'] as const).map((end) => (
          <PickerField
            key={end}
            mode="date"
            label={end === 'first' ? 'From' : 'To'}
            value={dates[end]}
            error={errors[end]}
            onChange={(date) => onChange({ ...period, dates: { ...dates, [end]: date } })}
          />
        ))}
    </>
  );
}
