import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';

import { PageBody, PushedPage } from '@/components/page';
import { YearStepper } from '@/components/period-stepper';
import { shiftLook } from '@/components/shift-look';
import { counted } from '@/content/wording';
import { Tappable } from '@/design-system/tappable';
import { Text, typeStyles } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { monthAbbreviation, monthAndYear } from '@/domain/date-text';
import {
  datesOfMonth,
  dayOfMonth,
  hasMonth,
  inWeeks,
  monthsOfYear,
  yearOf,
  type IsoMonth,
} from '@/domain/dates';
import { hoursText } from '@/domain/hours';
import { calendarRange } from '@/domain/rotation-history';
import { effectiveShift, scheduledTotals } from '@/domain/schedule';
import { useToday } from '@/store/clock';
import { useRecords, useSchedule } from '@/store/records';

import { showMonth } from './shown-month';

function SmallMonth({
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
        <View key={row} style={styles.week}>
          {week.map((date, column) => {
            const { ink, fill } =
              date === today
                ? { ink: color.page, fill: color.mint }
                : shiftLook(date ? effectiveShift(schedule, date) : undefined);
            return (
              <NativeText
                key={column}
                allowFontScaling={false}
                style={[typeStyles.tiny, styles.day, !!date && { color: ink, backgroundColor: fill }]}
              >
                {date && dayOfMonth(date)}
              </NativeText>
            );
          })}
        </View>
      ))}
    </Tappable>
  );
}

export function YearScreen(): ReactNode {
  const schedule = useSchedule();
  const today = useToday();
  const range = calendarRange(schedule.rotation, today);
  const [asked, setYear] = useState(
    Math.trunc(Number(useLocalSearchParams<{ year?: string }>().year)) || yearOf(today),
  );
  const year = Math.min(Math.max(asked, yearOf(range.first)), yearOf(range.last));
  const width = useWindowDimensions().width < 360 ? '47%' : '31%';
  const months = monthsOfYear(year);
  const { shifts, hours } = scheduledTotals(schedule, months.flatMap(datesOfMonth));
  return (
    <PushedPage title="Year">
      <PageBody>
        <View>
          <YearStepper value={year} range={range} onChange={setYear} />
          <Text centered tint={color.mint}>
            {counted(shifts, 'shift')} · {hoursText(hours)} scheduled
          </Text>
        </View>
        <View style={styles.months}>
          {months.map((month, index) => (
            <SmallMonth key={index} month={month} width={width} disabled={!hasMonth(range, month)} />
          ))}
        </View>
      </PageBody>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.md },
  week: { flexDirection: 'row' },
  day: { flex: 1, lineHeight: 20, letterSpacing: -0.4, textAlign: 'center' },
});
