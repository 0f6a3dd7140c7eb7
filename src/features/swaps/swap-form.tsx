import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MissingRecord } from '@/components/dead-end';
import { RecordDateField, ShiftHoursField } from '@/components/fields';
import { goBack } from '@/components/navigation';
import { RecordForm } from '@/components/record-form';
import { useFormRecord } from '@/components/use-form-record';
import { SWAP_DIRECTION_NAMES } from '@/content/wording';
import { Chip, ChipGroup, choicesOf } from '@/design-system/choices';
import { openDialog } from '@/design-system/dialog';
import { TextField } from '@/design-system/field';
import { layout } from '@/design-system/layout';
import { shortDate } from '@/domain/date-text';
import type { IsoDate } from '@/domain/dates';
import { swapSchema } from '@/domain/form-schemas';
import { hoursAsTyped } from '@/domain/hours';
import { textOrNothing, tidyName } from '@/domain/names';
import { parseHours } from '@/domain/parse-hours';
import { SWAP_DIRECTIONS } from '@/domain/records';
import { suggestColleagues } from '@/domain/swaps';
import { useToday } from '@/store/clock';
import { actions, useRecords } from '@/store/records';

const DIRECTIONS = choicesOf(SWAP_DIRECTIONS, SWAP_DIRECTION_NAMES);

export function SwapForm(): ReactNode {
  const { id, date, stored, isMissing } = useFormRecord('swaps');
  const swaps = useRecords((records) => records.swaps);
  const today = useToday();
  const navigation = useNavigation();
  if (isMissing) return <MissingRecord />;

  async function offerDayEdit(swap: { date: IsoDate }): Promise<void> {
    const message = `A swap does not change your shift on ${shortDate(swap.date)}. Edit the day so that the calendar and court conflicts follow it.`;
    if (await openDialog({ title: 'Swap saved', message, confirm: 'Edit day', cancel: 'Not now' }))
      router.replace({ pathname: '/edit/day', params: { date: swap.date } });
    // A browser's Back button closes the question by leaving the form.
    else if (navigation.isFocused()) goBack();
  }

  return (
    <RecordForm
      title={stored ? 'Edit swap' : 'Add swap'}
      schema={swapSchema(today)}
      initialValues={{
        date: stored?.date ?? date,
        direction: stored?.direction ?? 'coveredMe',
        colleague: stored?.colleague ?? '',
        hours: stored ? hoursAsTyped(stored.hours) : '',
        isPayback: stored?.isPayback ?? false,
        note: stored?.note ?? '',
      }}
      save={(swap) =>
        actions.saveSwap({
          id,
          ...swap,
          colleague: tidyName(swap.colleague),
          hours: parseHours(swap.hours).hours!,
          note: textOrNothing(swap.note),
        })
      }
      afterSave={stored ? undefined : offerDayEdit}
      removal={stored && { question: 'Delete this swap?', remove: () => actions.deleteRecord('swaps', id) }}
    >
      {(bind) => {
        const colleague = bind('colleague');
        const payback = bind('isPayback');
        return (
          <>
            <RecordDateField {...bind('date')} />
            <ChipGroup label="Who covered" choices={DIRECTIONS} {...bind('direction')} />
            <View style={layout.stack}>
              <TextField label="Colleague" autoCapitalize="words" autoCorrect={false} {...colleague} />
              <View style={layout.wrap}>
                {suggestColleagues(swaps, colleague.value).map((name) => (
                  <Chip key={name} label={name} onPress={() => colleague.onChange(name)} />
                ))}
              </View>
            </View>
            <ShiftHoursField label="Hours" {...bind('hours')} />
            <View style={layout.wrap}>
              <Chip
                role="checkbox"
                label="This is a payback"
                checked={payback.value}
                onPress={() => payback.onChange(!payback.value)}
              />
            </View>
            <TextField optional multiline label="Note" {...bind('note')} />
          </>
        );
      }}
    </RecordForm>
  );
}
