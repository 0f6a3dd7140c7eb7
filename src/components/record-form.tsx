import { useFormik, type FormikValues } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import { Button } from '@/design-system/button';
import { showDialog } from '@/design-system/dialog';
import { Text } from '@/design-system/text';
import type { SaveResult } from '@/store/records-store';

import { goBack } from './navigation';
import { PageBody, PushedPage } from './page';
import { reportSave } from './save-feedback';
import { useLeaveGuard } from './use-leave-guard';

type Binding<Value> = { value: Value; onChange: (value: Value) => void; onBlur: () => void; error?: string };
export type Bind<Values> = <Name extends keyof Values & string>(name: Name) => Binding<Values[Name]>;

type Props<Values> = {
  title: string;
  initialValues: Values;
  schema: AnyObjectSchema;
  save: (values: Values) => Promise<SaveResult>;
  saveLabel?: string;
  destructive?: boolean;
  afterSave?: (values: Values) => void;
  removal?: { question: string; message?: string; remove: () => Promise<SaveResult> };
  children: (bind: Bind<Values>) => ReactNode;
};

/** Room for the header, the save bar and a field's error. */
const KEYBOARD_CLEARANCE = 230;

export function RecordForm<Values extends FormikValues>(props: Props<Values>): ReactNode {
  const {
    title,
    schema,
    save,
    saveLabel = 'Save',
    destructive,
    afterSave = goBack,
    removal,
    children,
  } = props;
  const [initialValues] = useState(props.initialValues);
  const isBusy = useRef(false);
  const body = useRef<ScrollView>(null);
  const form = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    validateOnMount: true,
    onSubmit: submit,
  });
  const leaveUnasked = useLeaveGuard(form.dirty && !destructive);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // None has focus when the keyboard belongs to a native picker.
      const input = TextInput.State.currentlyFocusedInput();
      if (input) body.current?.scrollResponderScrollNativeHandleToKeyboard(input, KEYBOARD_CLEARANCE, true);
    });
    return () => subscription.remove();
  }, []);

  function submit(values: Values): Promise<void> {
    return commit(
      () => save(values),
      () => afterSave(values),
    );
  }

  async function commit(write: () => Promise<SaveResult>, leave: () => void): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    if (await reportSave(write())) leaveUnasked(leave);
    else isBusy.current = false;
  }

  async function confirmRemoval({
    question,
    message = 'This cannot be undone.',
    remove,
  }: NonNullable<typeof removal>): Promise<void> {
    if (await showDialog({ title: question, message, confirm: 'Delete', destructive: true }))
      await commit(remove, goBack);
  }

  const errors = form.errors as Record<string, string | undefined>;
  const shownError = (name: string): string | undefined =>
    form.touched[name] || form.values[name] !== initialValues[name] ? errors[name] : undefined;
  const bind: Bind<Values> = (name) => ({
    value: form.values[name],
    onChange: (value) => void form.setFieldValue(name, value),
    onBlur: () => void form.setFieldTouched(name, true, false),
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
        disabled={!form.isValid}
        // The form is already valid, and formik's own submit would validate and draw it twice more.
        onPress={() => submit(form.values)}
      />
    </>
  );
  return (
    <PushedPage title={title} bar={bar}>
      <PageBody ref={body}>
        {children(bind)}
        {removal && (
          <Button tone="danger" icon="trash" label="Delete" onPress={() => confirmRemoval(removal)} />
        )}
      </PageBody>
    </PushedPage>
  );
}
