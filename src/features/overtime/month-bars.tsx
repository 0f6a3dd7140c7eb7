import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { monthName } from '@/domain/date-text';
import { monthsOfYear } from '@/domain/dates';
import { hoursText } from '@/domain/hours';
import type { MonthOfOvertime } from '@/domain/overtime';

const TALLEST = 72;

export function MonthBars({ year, months }: { year: number; months: MonthOfOvertime[] }): ReactNode {
  const bars = monthsOfYear(year).map((month) => ({
    name: monthName(month),
    hours: months.find((each) => each.month === month)?.hours ?? 0,
  }));
  const most = Math.max(1, ...bars.map(({ hours }) => hours));
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(({ name, hours }) => `${name} ${hoursText(hours)}`).join(', ')}
      style={styles.chart}
    >
      {bars.map(({ name, hours }) => (
        <View key={name} style={styles.month}>
          <View
            style={[
              styles.bar,
              {
                height: 2 + (TALLEST * hours) / most,
                backgroundColor: hours > 0 ? color.primary : color.rule,
              },
            ]}
          />
          <Text kind="tiny" centered tint={color.quiet}>
            {name[0]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  month: { flex: 1, gap: space.xs },
  bar: { borderRadius: 4 },
});
