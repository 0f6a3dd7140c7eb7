import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MissingRecord } from '@/components/dead-end';
import { hoursEcho, RecordDateField } from '@/components/fields';
import { RecordForm, type Bind } from '@/components/record-form';
import { useFormRecord } from '@/components/use-form-record';
import { Chip, ChipGroup } from '@/design-system/choices';
import { TextField } from '@/design-system/field';
import { layout } from '@/design-system/layout';
import { StepperField } from '@/design-system/stepper-field';
import { Alert } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { categoryName, lastUsedCategoryId } from '@/domain/categories';
import { onDate, withoutRecord } from '@/domain/collections';
import { shortDate } from '@/domain/date-text';
import { NEW_CATEGORY, overtimeSchema } from '@/domain/form-schemas';
import { hoursAsTyped, hoursText, sumHours } from '@/domain/hours';
import { OVERTIME_HOURS, steppedOvertime } from '@/domain/input-rules';
import { textOrNothing, tidyName } from '@/domain/names';
import { parseHours } from '@/domain/parse-hours';
import { useToday } from '@/store/clock';
import { actions, currentRecords, useRecords } from '@/store/records';

type Values = Record<'date' | 'hours' | 'categoryId' | 'newCategory' | 'note', string>;

const COMMON_HOURS = ['1', '2', '4', '12', '24'];

function HoursFields({ bind, entryId }: { bind: Bind<Values>; entryId: string }): ReactNode {
  const field = bind('hours');
  const date = bind('date').value;
  const typed = parseHours(field.value).hours ?? 0;
  const others = useRecords(({ overtime }) => sumHours(withoutRecord(onDate(overtime, date), entryId)));
  return (
    <View style={layout.stack}>
      <StepperField
        label="Hours"
        inputMode="decimal"
        stepName="15 minutes"
        hint={hoursEcho(field.value, '2.5')}
        onStep={(direction) => field.onChange(String(steppedOvertime(typed, direction)))}
        {...field}
      />
      <View style={layout.wrap}>
        {COMMON_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={hours}
            spokenLabel={`${hours} h`}
            columns={COMMON_HOURS.length}
            checked={typed === Number(hours)}
            onPress={() => field.onChange(hours)}
          />
        ))}
      </View>
      {!field.error && others + typed > OVERTIME_HOURS.max && (
        <Alert
          kind="label"
          tint={color.primary}
          message={`That makes ${hoursText(others + typed)} of overtime on this day, which is more than 24. You can still save it.`}
        />
      )}
    </View>
  );
}

export function OvertimeForm(): ReactNode {
  const { id, date, stored, isMissing } = useFormRecord('overtime');
  const categories = useRecords((records) => records.categories);
  const [lastUsed] = useState(() => lastUsedCategoryId(categories, currentRecords().overtime));
  const today = useToday();
  if (isMissing) return <MissingRecord />;

  const selectable = new Set([
    ...categories.filter(({ archived }) => !archived).map((category) => category.id),
    ...(stored ? [stored.categoryId] : []),
  ]);
  const choices = [
    ...[...selectable].map((value) => ({ value, label: categoryName(categories, value) })),
    { value: NEW_CATEGORY, label: '+ New' },
  ];
  const initialValues: Values = {
    date: stored?.date ?? date,
    hours: stored ? hoursAsTyped(stored.hours) : '',
    categoryId: stored?.categoryId ?? lastUsed ?? NEW_CATEGORY,
    newCategory: '',
    note: stored?.note ?? '',
  };
  const described = (entry: Values): string => {
    const category =
      entry.categoryId === NEW_CATEGORY
        ? tidyName(entry.newCategory)
        : categoryName(categories, entry.categoryId);
    return `${hoursText(parseHours(entry.hours).hours ?? 0)} ${category} on ${shortDate(entry.date)}`;
  };
  return (
    <RecordForm
      title={stored ? 'Edit overtime' : 'Add overtime'}
      schema={overtimeSchema(today)}
      initialValues={initialValues}
      save={({ newCategory, hours, note, ...entry }) =>
        actions.saveOvertime(
          { id, ...entry, hours: parseHours(hours).hours!, note: textOrNothing(note) },
          entry.categoryId === NEW_CATEGORY ? newCategory : undefined,
        )
      }
      confirmation={(entry) => `Saved ${described(entry)}`}
      removal={
        stored && {
          question: 'Delete this overtime entry?',
          message: `${described(initialValues)}. This cannot be undone.`,
          remove: () => actions.deleteRecord('overtime', id),
        }
      }
    >
      {(bind) => (
        <>
          <RecordDateField {...bind('date')} />
          <HoursFields bind={bind} entryId={id} />
          <ChipGroup label="Category" choices={choices} {...bind('categoryId')} />
          {bind('categoryId').value === NEW_CATEGORY && (
            <TextField autoFocus label="New category" {...bind('newCategory')} />
          )}
          <TextField optional multiline label="Note" {...bind('note')} />
        </>
      )}
    </RecordForm>
  );
}
