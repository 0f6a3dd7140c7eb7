import type { ReactNode } from 'react';

import { NoSuchDate } from '@/components/dead-end';
import { RecordForm } from '@/components/record-form';
import { SHIFT_NAMES, shiftName } from '@/content/wording';
import { ChipGroup, choicesOf } from '@/design-system/choices';
import { TextField } from '@/design-system/field';
import { Text } from '@/design-system/text';
import { shortDate } from '@/domain/date-text';
import { dayEditSchema } from '@/domain/form-schemas';
import { textOrNothing } from '@/domain/names';
import { ALL_SHIFTS } from '@/domain/records';
import { scheduledDay } from '@/domain/schedule';
import { actions, useSchedule } from '@/store/records';

import { useRouteDate } from './use-route-date';

const SHIFTS = choicesOf(ALL_SHIFTS, SHIFT_NAMES);

export function DayForm(): ReactNode {
  const date = useRouteDate();
  const schedule = useSchedule();
  if (!date) return <NoSuchDate />;
  const day = scheduledDay(schedule, date);
  return (
    <RecordForm
      title="Edit day"
      schema={dayEditSchema}
      initialValues={{ shift: day.shift ?? 'off', label: day.override?.label ?? '' }}
      save={({ shift, label }) => actions.editDay({ date, shift, label: textOrNothing(label) })}
    >
      {(bind) => (
        <>
          <Text>
            {shortDate(date)} · Pattern: {shiftName(day.pattern)}
          </Text>
          <ChipGroup label="Shift" columns={2} choices={SHIFTS} {...bind('shift')} />
          <TextField
            optional
            label="Label"
            hint="For example a trade, or the name of a course"
            {...bind('label')}
          />
        </>
      )}
    </RecordForm>
  );
}
