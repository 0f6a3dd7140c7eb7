import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConflictBadges, useConflictMessages } from '@/components/court-conflicts';
import { MissingRecord } from '@/components/dead-end';
import { PickerField, RecordDateField } from '@/components/fields';
import { RecordForm } from '@/components/record-form';
import { useFormRecord } from '@/components/use-form-record';
import { COURT_STATUS_NAMES } from '@/content/wording';
import { useAnnounced } from '@/design-system/announce';
import { ChipGroup, choicesOf } from '@/design-system/choices';
import { TextField } from '@/design-system/field';
import { layout } from '@/design-system/layout';
import type { CourtSlot } from '@/domain/court';
import { courtSchema } from '@/domain/form-schemas';
import { textOrNothing, tidyName } from '@/domain/names';
import { COURT_STATUSES } from '@/domain/records';
import { useToday } from '@/store/clock';
import { actions } from '@/store/records';

const STATUSES = choicesOf(COURT_STATUSES, COURT_STATUS_NAMES);

function LiveConflicts({ court }: { court: CourtSlot }): ReactNode {
  const messages = useConflictMessages(court);
  const announced = useAnnounced(messages.join('. '));
  return (
    <View {...announced}>
      <ConflictBadges messages={messages} />
    </View>
  );
}

export function CourtForm(): ReactNode {
  const { id, date, stored, isMissing } = useFormRecord('court');
  const today = useToday();
  if (isMissing) return <MissingRecord />;
  return (
    <RecordForm
      title={stored ? 'Edit court date' : 'Add court date'}
      schema={courtSchema(today)}
      initialValues={{
        date: stored?.date ?? date,
        time: stored?.time ?? '09:00',
        caseRef: stored?.caseRef ?? '',
        location: stored?.location ?? '',
        note: stored?.note ?? '',
        status: stored?.status ?? 'scheduled',
      }}
      save={(court) =>
        actions.saveCourtDate({
          id,
          ...court,
          caseRef: tidyName(court.caseRef),
          location: textOrNothing(court.location),
          note: textOrNothing(court.note),
        })
      }
      removal={
        stored && { question: 'Delete this court date?', remove: () => actions.deleteRecord('court', id) }
      }
    >
      {(bind) => {
        const court = { date: bind('date').value, time: bind('time').value, status: bind('status').value };
        return (
          <>
            <RecordDateField {...bind('date')} />
            <View style={layout.stack}>
              <PickerField mode="time" label="Time" {...bind('time')} />
              <LiveConflicts court={court} />
            </View>
            <TextField label="Case reference" autoCorrect={false} {...bind('caseRef')} />
            <TextField optional label="Court or location" {...bind('location')} />
            <ChipGroup label="Status" choices={STATUSES} {...bind('status')} />
            <TextField optional multiline label="Note" {...bind('note')} />
          </>
        );
      }}
    </RecordForm>
  );
}
