import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { useAnnounced } from './announce';
import { useLargeText } from './large-text';
import { layout } from './layout';
import { Text, typeStyles } from './text';
import { color, radius, size, space } from './tokens';

export type FieldProps = {
  label: string;
  optional?: boolean;
  aside?: ReactNode;
  hint?: string;
  error?: string;
};
export type TextValue = { value: string; onChange: (value: string) => void; onBlur?: () => void };

export function Field({
  label,
  optional,
  aside,
  hint,
  error,
  inline,
  centered,
  children,
}: FieldProps & { inline?: boolean; centered?: boolean; children: ReactNode }): ReactNode {
  const announced = useAnnounced(error);
  const { fontScale } = useWindowDimensions();
  const isInline = !useLargeText() && inline;
  const message = error ?? hint;
  return (
    <View>
      <View style={isInline ? layout.row : styles.stacked}>
        <View style={[layout.spread, isInline && { minWidth: size.touch * fontScale }]}>
          <Text kind="label">
            {label}
            {optional && <Text kind="caption"> optional</Text>}
          </Text>
          {aside}
        </View>
        <View style={isInline && layout.fill}>{children}</View>
      </View>
      <View {...announced}>
        {!!message && (
          <Text
            kind="caption"
            centered={centered}
            tint={error ? color.danger : undefined}
            style={styles.message}
          >
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

type InputProps = TextValue & { label: string; invalid?: boolean; ref?: Ref<TextInput> } & Omit<
    TextInputProps,
    keyof TextValue
  >;

export function Input({ label, invalid, onChange, onBlur, style, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      onChangeText={onChange}
      onBlur={() => onBlur?.()}
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={color.quiet}
      // Android paints the selection in exactly this colour, behind light text.
      selectionColor={Platform.OS === 'android' ? color.selection : color.primary}
      cursorColor={color.primary}
      selectionHandleColor={color.primary}
      style={[
        typeStyles.body,
        fieldStyles.box,
        props.multiline && styles.multiline,
        invalid && fieldStyles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({
  label,
  optional,
  aside,
  hint,
  error,
  ...input
}: FieldProps & InputProps): ReactNode {
  return (
    <Field {...{ label, optional, aside, hint, error }}>
      <Input label={label} invalid={!!error} {...input} />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.button,
    minWidth: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.control,
    backgroundColor: color.card,
  },
  invalid: { borderColor: color.danger },
});

const styles = StyleSheet.create({
  stacked: { gap: 6 },
  message: { marginTop: 6 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
