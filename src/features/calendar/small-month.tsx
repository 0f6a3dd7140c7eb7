import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { counted } from '@/content/wording';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { monthAbbreviation, monthAndYear } from '@/domain/date-text';
import { datesOfMonth, dayOfMonth, inWeeks, type IsoMonth } from '@/domain/dates';
import { effectiveShift, scheduledTotals } from '@/domain/schedule';
import { useToday } from '@/store/clock';
import { useRecords, useSchedule } from '@/store/records';

import { showMonth } from './shown-month';
import { smallDayStyles } from './small-day';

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
                  style={[
                    smallDayStyles[effectiveShift(schedule, date) ?? 'off'],
                    date === today && smallDayStyles.today,
                  ]}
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
  week: { flexDirection: 'row', marginTop: 2 },
  firstWeek: { justifyContent: 'flex-end' },
});
