import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { weekdayHeadings } from '@/domain/date-text';
import { datesOfMonth, inWeeks, type IsoMonth } from '@/domain/dates';
import { useToday } from '@/store/clock';
import { useAllRecords, useRecords } from '@/store/records';

import { cellStyles, DayCell } from './day-cell';
import { presentDay } from './day-presentation';

/** Below this window width a cell has room for the shift's label but not its icon. */
const ICON_WIDTH = 350;

export function WeekdayRow(): ReactNode {
  const weekStart = useRecords(({ settings }) => settings.weekStartsOn);
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdayHeadings(weekStart).map((name) => (
        <Text key={name} kind="caption" centered style={styles.weekday}>
          {name}
        </Text>
      ))}
    </View>
  );
}

export const MonthGrid = memo(function MonthGrid({
  month,
  isSkipped,
}: {
  month: IsoMonth;
  isSkipped: boolean;
}): ReactNode {
  // A save shows on its own screen first; the months behind it catch up afterwards.
  const records = useDeferredValue(useAllRecords());
  const today = useToday();
  const isNarrow = useWindowDimensions().width < ICON_WIDTH;
  return inWeeks(datesOfMonth(month), records.settings.weekStartsOn).map((week, row) => (
    <View key={row} style={styles.week}>
      {week.map((date, column) =>
        date ? (
          <DayCell
            key={date}
            {...presentDay(records, date)}
            isToday={date === today}
            isNarrow={isNarrow}
            isSkipped={isSkipped}
          />
        ) : (
          <View key={column} style={cellStyles.cell} />
        ),
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1, color: color.secondary },
  week: { flexGrow: 1, flexDirection: 'row', marginLeft: -1 },
});
