import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TabPage } from '@/components/page';
import { Button, IconButton } from '@/design-system/button';
import { openDialog } from '@/design-system/dialog';
import { useLargeText } from '@/design-system/large-text';
import { space } from '@/design-system/tokens';
import { dayOfMonth } from '@/domain/dates';
import { useToday } from '@/store/clock';

import { Legend } from './legend';
import { MonthCard } from './month-card';
import { showMonth } from './shown-month';
import { StatusCard } from './status-card';

export function CalendarScreen(): ReactNode {
  const page = useRef<ScrollView>(null);
  const [todayPresses, setTodayPresses] = useState(0);
  const isList = useLargeText();
  const isLateInMonth = dayOfMonth(useToday()) > 15;
  // On a small phone the grid's last rows are below the fold.
  useEffect(() => {
    if (todayPresses === 0 || isList) return;
    if (isLateInMonth) page.current?.scrollToEnd({ animated: false });
    else page.current?.scrollTo({ y: 0, animated: false });
  }, [todayPresses, isList, isLateInMonth]);
  // The calendar of a fresh setup opens at today.
  useEffect(() => () => showMonth(), []);

  const showToday = (): void => {
    showMonth();
    setTodayPresses((presses) => presses + 1);
  };
  const buttons = (
    <>
      <IconButton
        bare
        icon="info"
        label="Legend"
        onPress={() => openDialog({ title: 'Legend', content: <Legend /> })}
      />
      <Button compact label="Today" onPress={showToday} />
    </>
  );
  return (
    <TabPage title="Calendar" actions={buttons}>
      <ScrollView ref={page} contentContainerStyle={styles.page}>
        <StatusCard />
        <MonthCard
          isList={isList}
          todayPresses={todayPresses}
          onTodayAt={(y) => page.current?.scrollTo({ y, animated: false })}
        />
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
});
