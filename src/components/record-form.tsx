import { useFormik, type FormikValues } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';

import { Button } from '@/design-system/button';
import { openDialog } from '@/design-system/dialog';
import { Text } from '@/design-system/text';
import { formErrors } from '@/domain/form-schemas';
import type { SaveResult } from '@/store/records-store';

import { LeaveGuard } from './leave-guard';
import { goBack } from './navigation';
import { PageBody, PushedPage } from './page';
import { reportSave } from './report-save';

type Binding<Value> = { value: Value; onChange: (value: Value) => void; onBlur: () => void; error?: string };
export type Bind<Values> = <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;

type Props<Values> = {
  title: string;
  initialValues: Values;
  schema: AnyObjectSchema;
  save: (values: Values) => Promise<SaveResult>;
  confirmation?: (values: Values) => string;
  saveLabel?: string;
  destructive?: boolean;
  afterSave?: (values: Values) => void;
  removal?: { question: string; message?: string; remove: () => Promise<SaveResult> };
  children: (bind: Bind<Values>) => ReactNode;
};

export function RecordForm<Values extends FormikValues>(props: Props<Values>): ReactNode {
  const {
    title,
    schema,
    save,
    confirmation,
    saveLabel = 'Save',
    destructive,
    afterSave = goBack,
    removal,
    children,
  } = props;
  const [initialValues] = useState(props.initialValues);
  const isBusy = useRef(false);
  const isDone = useRef(false);
  const { values, touched, dirty, setFieldValue, setFieldTouched } = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: submit,
  });
  // formik's own errors come a render after the values, which would leave Save open on a wrong form.
  const errors = formErrors(schema, values);

  function submit(entered: Values): Promise<void> {
    return commit(
      () => save(entered),
      () => afterSave(entered),
      confirmation?.(entered),
    );
  }

  async function commit(write: () => Promise<SaveResult>, leave: () => void, done?: string): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    isDone.current = await reportSave(write(), done);
    if (isDone.current) leave();
    else isBusy.current = false;
  }

  async function confirmRemoval({
    question,
    message = 'This cannot be undone.',
    remove,
  }: NonNullable<typeof removal>): Promise<void> {
    if (await openDialog({ title: question, message, confirm: 'Delete', destructive: true }))
      await commit(remove, goBack);
  }

  const shownError = (name: string): string | undefined =>
    touched[name] || values[name] !== initialValues[name] ? errors[name] : undefined;
  const bind: Bind<Values> = (name) => ({
    value: values[name],
    onChange: (value) => void setFieldValue(name, value),
    onBlur: () => void (errors[name] && setFieldTouched(name)),
    error: shownError(name),
  });
  // Says why Save is blocked while the field at fault has not been visited.
  const unseenFault = Object.keys(initialValues).find((name) => errors[name] && !shownError(name));

  const bar = (
    <>
      {unseenFault && (
        <Text kind="caption" centered>
          {errors[unseenFault]}
        </Text>
      )}
      <Button
        tone={destructive ? 'danger' : 'primary'}
        label={saveLabel}
        disabled={Object.keys(errors).length > 0}
        // formik's `submitForm` would mark every field as visited, and so draw the form once more.
        onPress={() => submit(values)}
      />
    </>
  );
  return (
    <PushedPage title={title} bar={bar}>
      <LeaveGuard hasUnsavedInput={dirty && !destructive} isDone={isDone} />
      <PageBody>
        {children(bind)}
        {removal && (
          <Button tone="danger" icon="trash" label="Delete" onPress={() => confirmRemoval(removal)} />
        )}
      </PageBody>
    </PushedPage>
  );
}
