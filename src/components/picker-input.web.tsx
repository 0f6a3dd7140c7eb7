import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, typeStyles } from '@/design-system/text';
import { color, radius, size, space } from '@/design-system/tokens';
import { shortDate } from '@/domain/date-text';
import { isIsoDate } from '@/domain/dates';

import type { PickerInputProps } from './picker-input';

/** Until it has the focus it reads as on a phone, since a browser leaves out the weekday and may add AM or PM. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  onBlur,
  invalid,
  range,
  testID,
}: PickerInputProps): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  const isCovered = !hasFocus && !invalid && value !== '';
  const { fontFamily, fontSize } = typeStyles.body;
  return (
    <View style={styles.box}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        data-testid={testID}
        value={value}
        min={range?.first}
        max={range?.last}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setHasFocus(true)}
        onBlur={() => {
          setHasFocus(false);
          onBlur?.();
        }}
        style={{
          fontFamily,
          fontSize,
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          padding: `0 ${space.lg}px`,
          borderRadius: radius.control,
          border: `1px solid ${invalid ? color.danger : color.control}`,
          background: color.card,
          color: isCovered ? 'transparent' : color.text,
        }}
      />
      {isCovered && (
        <Text aria-hidden style={styles.cover}>
          {isIsoDate(value) ? shortDate(value) : value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.button, justifyContent: 'center' },
  cover: { paddingLeft: space.lg, paddingRight: size.touch, pointerEvents: 'none' },
});
