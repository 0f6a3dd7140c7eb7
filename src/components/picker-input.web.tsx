import type { ReactNode } from 'react';

import { typeStyles } from '@/design-system/text';
import { color, radius, size, space } from '@/design-system/tokens';

import type { PickerInputProps } from './picker-input';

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
  const { fontFamily, fontSize } = typeStyles.body;
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      value={value}
      min={range?.first}
      max={range?.last}
      onChange={(event) => onChange(event.target.value)}
      onBlur={() => onBlur?.()}
      style={{
        fontFamily,
        fontSize,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.button,
        padding: `0 ${space.lg}px`,
        borderRadius: radius.control,
        border: `1px solid ${invalid ? color.danger : color.control}`,
        background: color.card,
        color: color.text,
      }}
    />
  );
}
