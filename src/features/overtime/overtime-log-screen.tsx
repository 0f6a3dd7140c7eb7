import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { openForm } from '@/components/navigation';
import { PushedPage } from '@/components/page';
import { RecordList } from '@/components/record-list';
import { OvertimeRow } from '@/components/record-rows';
import { entryCount } from '@/content/wording';
import { IconButton } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { newestFirst } from '@/domain/collections';
import { monthAndYear } from '@/domain/date-text';
import { clampMonth, isIsoDate, isWithin, monthOf, plusDays, yearOf } from '@/domain/dates';
import { hoursText, sumHours } from '@/domain/hours';
import { filterOvertime, overtimeByMonth, overtimeWithin, totalsByCategory } from '@/domain/overtime';
import { recordedRange } from '@/domain/summary';
import { useToday } from '@/store/clock';
import { useAllRecords } from '@/store/records';

import { CategoryBars } from './category-bars';
import { CategoryFilter, NoteSearch } from './log-filters';
import { dateIn, datesOfPeriod, type LogPeriod } from './log-period';
import { MonthBars } from './month-bars';
import { PeriodPicker } from './period-picker';

export function OvertimeLogScreen(): ReactNode {
  const records = useAllRecords();
  const today = useToday();
  const asked = `${useLocalSearchParams<{ month?: string }>().month}-01`;
  const range = useMemo(() => recordedRange(records, today), [records, today]);
  const [period, setPeriod] = useState<LogPeriod>({
    kind: 'month',
    date: dateIn(clampMonth(monthOf(isIsoDate(asked) ? asked : today), range), today),
    typed: records.settings.payPeriod ?? { first: plusDays(today, -13), last: today },
  });
  const [categoryId, setCategoryId] = useState<string>();
  const [search, setSearch] = useState('');

  const dates = useMemo(() => datesOfPeriod(period, today), [period, today]);
  const inPeriod = useMemo(
    () => (dates ? newestFirst(overtimeWithin(records.overtime, dates)) : []),
    [records.overtime, dates],
  );
  const entries = filterOvertime(inPeriod, { categoryId, search });
  const months = overtimeByMonth(entries);

  const header = (
    <View style={layout.stack}>
      <PeriodPicker period={period} range={range} today={today} onChange={setPeriod} />
      <View style={layout.wrap}>
        <NoteSearch onChange={setSearch} />
        <CategoryFilter entries={inPeriod} value={categoryId} onChange={setCategoryId} />
      </View>
      {dates && (
        <View testID="overtime-totals" style={layout.card}>
          <View accessible style={layout.spread}>
            <Text kind="display">{hoursText(sumHours(entries))}</Text>
            <Text kind="caption">{entryCount(entries.length)}</Text>
          </View>
          {period.kind === 'year' && <MonthBars year={yearOf(period.date)} months={months} />}
          {entries.length > 0 && (
            <View>
              <CategoryBars totals={totalsByCategory(entries, records.categories)} />
            </View>
          )}
        </View>
      )}
    </View>
  );
  const add = (): void =>
    openForm('overtime', { date: !dates || isWithin(today, dates) ? today : dates.first });
  const emptyHint =
    inPeriod.length > 0
      ? 'No entry in this period matches.'
      : 'No overtime in this period. Tap + to add some.';
  return (
    <PushedPage title="Overtime" action={<IconButton bare icon="plus" label="Add overtime" onPress={add} />}>
      <RecordList
        Row={OvertimeRow}
        headerFirst
        header={header}
        groups={months.map((month) => ({
          title: monthAndYear(month.month),
          total: hoursText(month.hours),
          records: month.entries,
        }))}
        emptyHint={dates ? emptyHint : 'Correct the dates to see their overtime.'}
      />
    </PushedPage>
  );
}
