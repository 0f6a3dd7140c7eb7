import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { fieldStyles, type TextValue } from '@/design-system/field';
import { Icon } from '@/design-system/icon';
import { layout } from '@/design-system/layout';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { wallTimeOf } from '@/domain/clock';
import { shortDate } from '@/domain/date-text';
import { atLocalNoon, yearOf, type DateRange } from '@/domain/dates';
import { useToday } from '@/store/clock';

export type PickerInputProps = TextValue & {
  mode: 'date' | 'time';
  label: string;
  invalid: boolean;
  range?: DateRange;
  testID?: string;
};

/** Android shows its picker as a dialog; iOS shows it below the field until that is tapped again. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  range,
  testID,
}: PickerInputProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const year = yearOf(useToday());
  const isDate = mode === 'date';
  const shown = isDate ? shortDate(value) : value;
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={shown}
        aria-expanded={isOpen}
        testID={testID}
        style={[layout.spread, fieldStyles.box, invalid && fieldStyles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
      >
        <Text>{shown}</Text>
        <Icon name={isDate ? 'calendar' : 'clock'} tint={color.quiet} />
      </Tappable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          // This year, because Hermes and the picker can disagree on a zone's offset in the past.
          value={isDate ? atLocalNoon(value) : new Date(`${year}-01-15T${value}:00`)}
          minimumDate={range && atLocalNoon(range.first)}
          maximumDate={range && atLocalNoon(range.last)}
          display={Platform.OS === 'android' ? 'default' : isDate ? 'inline' : 'spinner'}
          // `is24Hour` is Android's alone; iOS goes by the locale.
          is24Hour
          locale={isDate ? 'en_US' : 'en_GB'}
          themeVariant="dark"
          accentColor={color.primary}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            if (Platform.OS === 'android') setOpen(false);
            onChange(wallTimeOf(picked)[mode]);
          }}
        />
      )}
    </>
  );
}
