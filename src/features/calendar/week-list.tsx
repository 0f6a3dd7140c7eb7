import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { openDay } from '@/components/navigation';
import { shiftLook, ShiftTag } from '@/components/shift-look';
import { joined } from '@/content/wording';
import { Tappable } from '@/design-system/tappable';
import { Heading, Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { monthAndDay, weekdayAndDate } from '@/domain/date-text';
import { datesOfMonth, inWeeks, type IsoMonth } from '@/domain/dates';
import { useToday } from '@/store/clock';
import { useAllRecords } from '@/store/records';

import { presentDay } from './day-presentation';

/** The month for large text. Its rows are direct children of the page, so today's offset is the page's too. */
export function WeekList({
  month,
  onTodayAt,
}: {
  month: IsoMonth;
  onTodayAt: (y: number) => void;
}): ReactNode {
  const records = useAllRecords();
  const today = useToday();
  const hasReported = useRef(false);
  // Only once, because today's row also moves when a day above it gains a record.
  const reportToday = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!hasReported.current) onTodayAt(nativeEvent.layout.y);
    hasReported.current = true;
  };
  return inWeeks(datesOfMonth(month), records.settings.weekStartsOn).flatMap((week) => {
    const dates = week.filter((date) => date !== null);
    return [
      <View key={`week ${dates[0]}`} style={styles.row}>
        <Heading tint={color.secondary}>Week of {monthAndDay(dates[0]!)}</Heading>
      </View>,
      ...dates.map((date) => {
        const { shift, extras, court, spokenLabel } = presentDay(records, date);
        const isToday = date === today;
        return (
          <Tappable
            key={date}
            testID={`day-${date}`}
            aria-label={spokenLabel}
            accessibilityHint={isToday ? 'Today' : undefined}
            onPress={() => openDay(date)}
            onLayout={isToday ? reportToday : undefined}
            style={[styles.row, { backgroundColor: shiftLook(shift).fill }]}
          >
            <Text kind="label" tint={isToday ? color.mint : undefined}>
              {joined([weekdayAndDate(date), isToday && 'Today'])}
            </Text>
            <ShiftTag shift={shift} />
            {!!extras && (
              <Text kind="caption" tint={court === 'conflict' ? color.danger : color.secondary}>
                {extras}
              </Text>
            )}
          </Tappable>
        );
      }),
    ];
  });
}

const styles = StyleSheet.create({
  row: { padding: space.md, borderBottomWidth: 1, borderColor: color.rule },
});
