import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/design-system/tokens';

import { WeekdayRow } from './month-grid';
import { MonthHeader } from './month-header';
import { MonthPager } from './month-pager';
import { useShownMonth } from './shown-month';
import { WeekList } from './week-list';

type Props = { isList: boolean; todayPresses: number; onTodayAt: (y: number) => void };

export function MonthCard({ isList, todayPresses, onTodayAt }: Props): ReactNode {
  const shown = useShownMonth();
  const { month } = shown;
  return (
    <>
      <View style={[styles.card, !isList && styles.grow]}>
        <View style={styles.above}>
          <MonthHeader {...shown} />
        </View>
        {!isList && (
          <>
            <WeekdayRow />
            <MonthPager {...shown} />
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
