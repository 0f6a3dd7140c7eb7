import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TabPage } from '@/components/page';
import { Button, IconButton } from '@/design-system/button';
import { openDialog } from '@/design-system/dialog';
import { color, LARGE_TEXT_SCALE, radius, space } from '@/design-system/tokens';
import { clampMonth, monthOf, type IsoMonth } from '@/domain/dates';
import { calendarRange } from '@/domain/rotation-history';
import { useToday } from '@/store/clock';
import { useRecords } from '@/store/records';

import { Legend } from './legend';
import { WeekdayRow } from './month-grid';
import { MonthHeader } from './month-header';
import { MonthPager } from './month-pager';
import { showMonth, useShownMonth } from './shown-month';
import { StatusCard } from './status-card';
import { WeekList } from './week-list';

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const range = calendarRange(
    useRecords(({ rotation }) => rotation),
    today,
  );
  const month = clampMonth(useShownMonth((shown) => shown.month) ?? monthOf(today), range);
  const isList = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
  const page = useRef<ScrollView>(null);
  // The week list scrolls to today when it is mounted, so each press of Today mounts it anew.
  const [todayPresses, setTodayPresses] = useState(0);
  const pager = {
    month,
    range,
    onChange: (next: IsoMonth) => showMonth(next === monthOf(today) ? undefined : next),
  };
  // The calendar of a fresh setup opens at today.
  useEffect(() => () => showMonth(), []);

  const buttons = (
    <>
      <IconButton
        bare
        icon="info"
        label="Legend"
        onPress={() => openDialog({ title: 'Legend', content: <Legend /> })}
      />
      <Button
        compact
        label="Today"
        onPress={() => {
          showMonth();
          setTodayPresses((presses) => presses + 1);
        }}
      />
    </>
  );
  return (
    <TabPage title="Calendar" actions={buttons}>
      <ScrollView ref={page} contentContainerStyle={styles.page}>
        <StatusCard />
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
        {isList && (
          <WeekList
            key={`${month} ${todayPresses}`}
            month={month}
            onTodayAt={(y) => page.current?.scrollTo({ y, animated: false })}
          />
        )}
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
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
