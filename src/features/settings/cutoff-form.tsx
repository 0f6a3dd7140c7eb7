import type { ReactNode } from 'react';

import { PickerField } from '@/components/fields';
import { RecordForm } from '@/components/record-form';
import { cutoffSchema } from '@/domain/form-schemas';
import { actions, useRecords } from '@/store/records';

export function CutoffForm(): ReactNode {
  const morningCutoff = useRecords(({ settings }) => settings.morningCutoff);
  return (
    <RecordForm
      title="Morning-after window"
      schema={cutoffSchema}
      initialValues={{ morningCutoff }}
      save={actions.changeSettings}
    >
      {(bind) => (
        <PickerField
          mode="time"
          label="Ends at"
          hint="Court before this time, on the day after a night shift or a 24-hour tour, is a conflict."
          {...bind('morningCutoff')}
        />
      )}
    </RecordForm>
  );
}
