import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openOvertimeLog } from '@/components/navigation';
import { MonthStepper } from '@/components/period-stepper';
import { counted } from '@/content/wording';
import { Icon } from '@/design-system/icon';
import { Pill } from '@/design-system/pill';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { color, size, space } from '@/design-system/tokens';
import { inMonth } from '@/domain/collections';
import { weekdayAndDate } from '@/domain/date-text';
import { datesOfMonth, monthOf, yearOf } from '@/domain/dates';
import { hoursText, sumHours } from '@/domain/hours';
import { rotationName } from '@/domain/rotation';
import { firstDayOf } from '@/domain/rotation-history';
import { scheduledTotals } from '@/domain/schedule';
import { useAllRecords } from '@/store/records';

import type { ShownMonth } from './shown-month';

export function MonthHeader({ month, range, show }: ShownMonth): ReactNode {
  const records = useAllRecords();
  const { shifts } = scheduledTotals(records, datesOfMonth(month));
  const overtime = sumHours(inMonth(records.overtime, month));
  return (
    <View style={styles.header}>
      <MonthStepper
        testID="month-title"
        value={month}
        range={range}
        onChange={show}
        onTitlePress={() => router.navigate({ pathname: '/year', params: { year: yearOf(month) } })}
      />
      <Tappable
        testID="month-pill"
        accessibilityHint="Opens the overtime log"
        style={styles.pill}
        onPress={() => openOvertimeLog(month)}
      >
        <Pill text={`${counted(shifts, 'shift')} · ${hoursText(overtime)} overtime`} />
        <Icon name="forward" size={13} tint={color.mint} />
      </Tappable>
      {records.rotation
        .filter((rotation) => monthOf(firstDayOf(rotation)) === month)
        .map((rotation) => (
          <Text key={rotation.id} kind="caption" centered style={styles.note}>
            {rotationName(rotation)} begins {weekdayAndDate(firstDayOf(rotation))}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.sm, paddingBottom: 0, backgroundColor: color.raised },
  // The target reaches below the pill, over the weekday names, to be large enough for a thumb.
  pill: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    marginBottom: -20,
    paddingBottom: 26,
    zIndex: 1,
  },
  note: { paddingBottom: 6 },
});
