import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Field, TextField, type FieldProps, type TextValue } from '@/design-system/field';
import { allowedDates, isIsoDate } from '@/domain/dates';
import { hoursAndMinutes } from '@/domain/hours';
import { parseHours } from '@/domain/parse-hours';
import { effectiveShift } from '@/domain/schedule';
import { useToday } from '@/store/clock';
import { useSchedule } from '@/store/records';

import { PickerInput } from './picker-input';
import { ShiftTag } from './shift-look';

type Props = FieldProps & TextValue & { testID?: string };

export function PickerField({
  label,
  aside,
  hint,
  error,
  inline,
  ...input
}: Props & { mode: 'date' | 'time'; inline?: boolean }): ReactNode {
  const today = useToday();
  return (
    // iOS opens its calendar inside the field, which must then have the whole width.
    <Field {...{ label, aside, hint, error }} inline={inline && Platform.OS !== 'ios'}>
      <PickerInput
        label={label}
        invalid={!!error}
        range={input.mode === 'date' ? allowedDates(today) : undefined}
        {...input}
      />
    </Field>
  );
}

/** A record's date, with that day's shift beside it. */
export function RecordDateField(props: Omit<Props, 'label'>): ReactNode {
  const schedule = useSchedule();
  const shift = isIsoDate(props.value) && <ShiftTag shift={effectiveShift(schedule, props.value)} />;
  return <PickerField mode="date" label="Date" aside={shift} {...props} />;
}

/** Says how typed hours were read. */
export function hoursEcho(typed: string, example: string): string {
  const { hours } = parseHours(typed);
  return hours === undefined ? `For example ${example}` : hoursAndMinutes(hours);
}

/** A length such as 10 h 40 min has no exact decimal, so the keypad needs a colon. */
export function ShiftHoursField(props: FieldProps & TextValue): ReactNode {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={hoursEcho(props.value, '12 or 10:40')}
      {...props}
    />
  );
}
