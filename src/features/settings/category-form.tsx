import { useState, type ReactNode } from 'react';

import { MissingRecord } from '@/components/dead-end';
import { RecordForm } from '@/components/record-form';
import { useFormRecord } from '@/components/use-form-record';
import { entryCount } from '@/content/wording';
import { TextField } from '@/design-system/field';
import { categoryUseCount } from '@/domain/categories';
import { categorySchema } from '@/domain/form-schemas';
import { actions, currentRecords, useRecords } from '@/store/records';

export function CategoryForm(): ReactNode {
  const { id, stored, isMissing } = useFormRecord('categories');
  const uses = useRecords(({ overtime }) => categoryUseCount(overtime, id));
  // Adding an archived category's name restores it, so only a rename can clash with one.
  const [rivals] = useState(() =>
    currentRecords().categories.filter((other) => (stored ? other.id !== id : !other.archived)),
  );
  if (isMissing) return <MissingRecord />;
  const message =
    uses > 0
      ? `It has ${entryCount(uses)}, so it will be archived. Its entries keep the name.`
      : 'No entry uses it.';
  return (
    <RecordForm
      title={stored ? 'Edit category' : 'Add category'}
      schema={categorySchema(rivals)}
      initialValues={{ name: stored?.name ?? '' }}
      save={({ name }) => (stored ? actions.renameCategory(id, name) : actions.addCategory(name))}
      removal={
        stored && { question: `Delete ${stored.name}?`, message, remove: () => actions.deleteCategory(id) }
      }
    >
      {(bind) => <TextField label="Name" autoFocus={!stored} {...bind('name')} />}
    </RecordForm>
  );
}
