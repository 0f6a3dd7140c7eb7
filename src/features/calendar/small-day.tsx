import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';

import { shiftLook } from '@/components/shift-look';
import { SHIFT_NAMES } from '@/content/wording';
import { layout } from '@/design-system/layout';
import { Text, typeStyles } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { ALL_SHIFTS, type ShiftCode } from '@/domain/records';

const HEIGHT = 20;
const BAR = 2;

/** A small day has no room for a label, so a shape tells its shift apart where colour cannot. */
const SHAPES: Record<ShiftCode, TextStyle> = {
  off: {},
  day: { borderTopWidth: BAR, paddingTop: 1 },
  night: { borderBottomWidth: BAR },
  t24: { borderTopWidth: BAR, borderBottomWidth: BAR, paddingTop: 1 },
  training: {
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
    color: color.page,
    backgroundColor: shiftLook('training').ink,
  },
  vacation: { textDecorationLine: 'line-through' },
};

function dayStyle(shift: ShiftCode): TextStyle {
  const { ink, fill } = shiftLook(shift);
  return {
    ...typeStyles.tiny,
    width: `${100 / 7}%`,
    height: HEIGHT,
    paddingTop: BAR + 1,
    letterSpacing: -0.4,
    textAlign: 'center',
    color: ink,
    borderColor: ink,
    backgroundColor: fill,
    ...SHAPES[shift],
  };
}

// Made once, because 365 inline styles are slow to draw.
export const smallDayStyles = StyleSheet.create<Record<string, TextStyle>>({
  ...Object.fromEntries(ALL_SHIFTS.map((shift) => [shift, dayStyle(shift)])),
  today: { color: color.page, backgroundColor: color.mint, borderColor: color.text },
});

export function SmallDayLegend({ shifts }: { shifts: readonly ShiftCode[] }): ReactNode {
  return (
    <View aria-hidden style={[layout.wrap, styles.legend]}>
      {shifts.map((shift) => (
        <View key={shift} style={layout.row}>
          <NativeText allowFontScaling={false} style={[smallDayStyles[shift], styles.sample]}>
            8
          </NativeText>
          <Text kind="caption">{SHIFT_NAMES[shift]}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.lg },
  sample: { width: 18 },
});
