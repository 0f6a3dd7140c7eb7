import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageBody, PushedPage } from '@/components/page';
import { YearStepper } from '@/components/period-stepper';
import { counted } from '@/content/wording';
import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { datesOfMonth, hasMonth, monthsOfYear, yearOf } from '@/domain/dates';
import { hoursText } from '@/domain/hours';
import { ALL_SHIFTS } from '@/domain/records';
import { calendarRange } from '@/domain/rotation-history';
import { effectiveShift, scheduledTotals } from '@/domain/schedule';
import { useToday } from '@/store/clock';
import { useSchedule } from '@/store/records';

import { SmallDayLegend } from './small-day';
import { SmallMonth } from './small-month';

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
  const dates = months.flatMap(datesOfMonth);
  const { shifts, hours } = scheduledTotals(schedule, dates);
  const shown = new Set(dates.map((date) => effectiveShift(schedule, date)));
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
        <SmallDayLegend shifts={ALL_SHIFTS.filter((shift) => shown.has(shift))} />
      </PageBody>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.md },
});
