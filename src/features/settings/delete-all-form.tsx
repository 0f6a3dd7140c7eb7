import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordForm } from '@/components/record-form';
import { TextField } from '@/design-system/field';
import { Text } from '@/design-system/text';
import { deleteAllSchema } from '@/domain/form-schemas';
import { actions } from '@/store/records';

export function DeleteAllForm(): ReactNode {
  return (
    <RecordForm
      destructive
      title="Delete all data"
      saveLabel="Delete everything"
      schema={deleteAllSchema}
      initialValues={{ confirmation: '' }}
      save={actions.deleteAll}
      afterSave={() => router.dismissTo('/setup')}
    >
      {(bind) => (
        <>
          <Text>
            This removes your rotation, edited days, overtime, court dates, swaps and settings. There is no
            backup, and it cannot be undone.
          </Text>
          <TextField
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoCorrect={false}
            {...bind('confirmation')}
          />
        </>
      )}
    </RecordForm>
  );
}
