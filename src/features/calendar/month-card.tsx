import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { color, LARGE_TEXT_SCALE, radius, space } from '@/design-system/tokens';
import { clampMonth, monthOf, type IsoMonth } from '@/domain/dates';
import { calendarRange } from '@/domain/rotation-history';
import { useToday } from '@/store/clock';
import { useRecords } from '@/store/records';

import { WeekdayRow } from './month-grid';
import { MonthHeader } from './month-header';
import { MonthPager } from './month-pager';
import { showMonth, useShownMonth } from './shown-month';
import { WeekList } from './week-list';

type Props = { todayPresses: number; onTodayAt: (y: number) => void };

export function MonthCard({ todayPresses, onTodayAt }: Props): ReactNode {
  const today = useToday();
  const rotations = useRecords(({ rotation }) => rotation);
  const range = calendarRange(rotations, today);
  const month = clampMonth(useShownMonth((shown) => shown.month) ?? monthOf(today), range);
  const isList = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  const pager = {
    month,
    range,
    onChange: (next: IsoMonth) => showMonth(next === monthOf(today) ? undefined : next),
  };
  return (
    <>
      <View style={[styles.card, !isList && styles.grow]}>
        <View style={styles.above}>
          <MonthHeader {...pager} />
        </View>
        {!isList && (
          <>
            <WeekdayRow />
            <MonthPager {...pager} />
          </>
        )}
      </View>
      {/* The list scrolls to today when it is mounted, so each press of Today mounts it anew. */}
      {isList && <WeekList key={`${month} ${todayPresses}`} month={month} onTodayAt={onTodayAt} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.rule,
    overflow: 'hidden',
    backgroundColor: color.card,
  },
  grow: { flexGrow: 1 },
  above: { zIndex: 1 },
});
