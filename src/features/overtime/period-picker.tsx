import { useState, type ReactNode } from 'react';

import { PickerField } from '@/components/fields';
import { DatesStepper, MonthStepper, YearStepper } from '@/components/period-stepper';
import { reportSave } from '@/components/report-save';
import { counted } from '@/content/wording';
import { Button } from '@/design-system/button';
import { ChipGroup } from '@/design-system/choices';
import {
  clampMonth,
  isWithin,
  monthOf,
  yearOf,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/domain/dates';
import { isPeriodOf, periodAround, rhythmOf } from '@/domain/pay-period';
import { actions, useRecords } from '@/store/records';

import { dateIn, datesOfPeriod, typedErrors, withTyped, type LogPeriod } from './log-period';

const KINDS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
] as const;

type Props = { period: LogPeriod; range: DateRange; today: IsoDate; onChange: (period: LogPeriod) => void };

function DatesPicker({ period, range, today, onChange }: Props): ReactNode {
  const payPeriod = useRecords(({ settings }) => settings.payPeriod);
  const [isEditing, setEditing] = useState(!payPeriod);
  const dates = datesOfPeriod(period, today);
  const shown = dates ?? period.typed;
  const showsFields = isEditing || !dates;
  const errors = typedErrors(period.typed, today);
  const canKeep = dates && !(payPeriod && isPeriodOf(payPeriod, period.typed));

  async function keep(): Promise<void> {
    const rhythm = rhythmOf(period.typed);
    const saved = `Pay period saved: every ${typeof rhythm === 'number' ? counted(rhythm, 'day') : rhythm}`;
    if (await reportSave(actions.changeSettings({ payPeriod: period.typed }), saved)) setEditing(false);
  }

  return (
    <>
      <DatesStepper
        value={dates}
        range={range}
        onStepTo={(date) =>
          onChange({ ...period, date: isWithin(today, periodAround(period.typed, date)) ? today : date })
        }
        isExpanded={showsFields}
        onTitlePress={() => setEditing(!isEditing)}
      />
      {showsFields && (
        <>
          {(['first', 'last'] as const).map((end) => (
            <PickerField
              key={end}
              inline
              mode="date"
              label={end === 'first' ? 'From' : 'To'}
              value={shown[end]}
              error={errors[end]}
              onChange={(date) => {
                setEditing(true);
                onChange(withTyped(period, { ...shown, [end]: date }, today));
              }}
            />
          ))}
          {canKeep && <Button compact label="Keep as my pay period" onPress={keep} />}
        </>
      )}
    </>
  );
}

export function PeriodPicker(props: Props): ReactNode {
  const { period, range, today, onChange } = props;
  const month = monthOf(period.date);
  const showMonth = (next: IsoMonth): void =>
    onChange({ ...period, date: dateIn(clampMonth(next, range), today) });
  return (
    <>
      <ChipGroup
        hideLabel
        label="Period"
        columns={KINDS.length}
        choices={KINDS}
        value={period.kind}
        onChange={(kind) => onChange({ ...period, kind })}
      />
      {period.kind === 'month' && <MonthStepper value={month} range={range} onChange={showMonth} />}
      {period.kind === 'year' && (
        <YearStepper
          value={yearOf(month)}
          range={range}
          onChange={(year) => showMonth(`${year}${month.slice(4)}`)}
        />
      )}
      {period.kind === 'dates' && <DatesPicker {...props} />}
    </>
  );
}
