import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tick } from '@/infrastructure/haptics';

import { IconButton } from './button';
import { Field, Input, type FieldProps, type TextValue } from './field';
import { layout } from './layout';
import { typeStyles } from './text';

type Props = FieldProps &
  TextValue & { stepName: string; inputMode: 'decimal' | 'numeric'; onStep: (direction: 1 | -1) => void };

export function StepperField({ label, hint, error, stepName, onStep, ...input }: Props): ReactNode {
  const step = (direction: 1 | -1): void => {
    tick();
    onStep(direction);
  };
  return (
    <Field centered {...{ label, hint, error }}>
      <View style={layout.row}>
        <IconButton icon="minus" label={`${stepName} less`} onPress={() => step(-1)} />
        {/* No `selectTextOnFocus`: Android and the web select late, and the next key wipes out the first. */}
        <Input label={label} invalid={!!error} style={[typeStyles.heading, styles.input]} {...input} />
        <IconButton icon="plus" label={`${stepName} more`} onPress={() => step(1)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, textAlign: 'center' } });
