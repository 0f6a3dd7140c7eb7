import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextStyle } from 'react-native';

import { shiftLook } from '@/components/shift-look';
import { counted } from '@/content/wording';
import { Tappable } from '@/design-system/tappable';
import { Text, typeStyles } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { monthAbbreviation, monthAndYear } from '@/domain/date-text';
import { datesOfMonth, dayOfMonth, inWeeks, type IsoMonth } from '@/domain/dates';
import { ALL_SHIFTS } from '@/domain/records';
import { effectiveShift, scheduledTotals } from '@/domain/schedule';
import { useToday } from '@/store/clock';
import { useRecords, useSchedule } from '@/store/records';

import { showMonth } from './shown-month';

export function SmallMonth({
  month,
  disabled,
  width,
}: {
  month: IsoMonth;
  disabled: boolean;
  width: `${number}%`;
}): ReactNode {
  const schedule = useSchedule();
  const today = useToday();
  const weekStart = useRecords(({ settings }) => settings.weekStartsOn);
  const dates = datesOfMonth(month);
  return (
    <Tappable
      aria-label={`${monthAndYear(month)}, ${counted(scheduledTotals(schedule, dates).shifts, 'shift')}`}
      disabled={disabled}
      style={{ width }}
      onPress={() => {
        showMonth(month);
        router.dismissTo('/');
      }}
    >
      <Text kind="label" tint={disabled ? color.disabled : undefined}>
        {monthAbbreviation(month)}
      </Text>
      {inWeeks(dates, weekStart).map((week, row) => (
        <View key={row} style={[styles.week, row === 0 && styles.firstWeek]}>
          {week.map(
            (date) =>
              date && (
                <NativeText
                  key={date}
                  allowFontScaling={false}
                  style={dayStyles[date === today ? 'today' : (effectiveShift(schedule, date) ?? 'off')]}
                >
                  {dayOfMonth(date)}
                </NativeText>
              ),
          )}
        </View>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  firstWeek: { justifyContent: 'flex-end' },
});

const dayStyle = ({ ink, fill }: { ink: string; fill: string }): TextStyle => ({
  ...typeStyles.tiny,
  width: `${100 / 7}%`,
  lineHeight: 20,
  letterSpacing: -0.4,
  textAlign: 'center',
  color: ink,
  backgroundColor: fill,
});

// Made once, because 365 inline styles are slow to draw.
const dayStyles = StyleSheet.create<Record<string, TextStyle>>({
  ...Object.fromEntries(ALL_SHIFTS.map((shift) => [shift, dayStyle(shiftLook(shift))])),
  today: dayStyle({ ink: color.page, fill: color.mint }),
});
