import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryBreakdown } from '@/components/category-breakdown';
import { openForm } from '@/components/navigation';
import { PushedPage } from '@/components/page';
import { RecordList } from '@/components/record-list';
import { OvertimeRow } from '@/components/record-rows';
import { entryCount } from '@/content/wording';
import { Button } from '@/design-system/button';
import { ChipGroup } from '@/design-system/choices';
import { Input } from '@/design-system/field';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { categoryName } from '@/domain/categories';
import { newestFirst } from '@/domain/collections';
import { monthAndYear } from '@/domain/date-text';
import { clampMonth, isIsoDate, isWithin, monthOf, plusDays, yearOf } from '@/domain/dates';
import { hoursText, sumHours } from '@/domain/hours';
import { filterOvertime, overtimeByMonth, overtimeWithin, totalsByCategory } from '@/domain/overtime';
import { recordedRange } from '@/domain/summary';
import { useToday } from '@/store/clock';
import { useAllRecords } from '@/store/records';

import { datesOfPeriod, LogPeriodPicker, type LogPeriod } from './log-period';
import { MonthBars } from './month-bars';

/** Keeps the typed text to itself, so that a keystroke shows before the list is redrawn. */
function NoteSearch({ onChange }: { onChange: (search: string) => void }): ReactNode {
  const [text, setText] = useState('');
  return (
    <Input
      label="Search notes"
      placeholder="Search notes"
      inputMode="search"
      autoCorrect={false}
      value={text}
      onChange={(typed) => {
        setText(typed);
        // Not a transition: FlashList throws if a row is measured while a shorter list is half drawn.
        setTimeout(() => onChange(typed));
      }}
    />
  );
}

export function OvertimeLogScreen(): ReactNode {
  const records = useAllRecords();
  const today = useToday();
  const asked = `${useLocalSearchParams<{ month?: string }>().month}-01`;
  const range = useMemo(() => recordedRange(records, today), [records, today]);
  const [period, setPeriod] = useState<LogPeriod>({
    kind: 'month',
    month: clampMonth(monthOf(isIsoDate(asked) ? asked : today), range),
    dates: { first: plusDays(today, -13), last: today },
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
  const filterIds = new Set([undefined, ...inPeriod.map((entry) => entry.categoryId), categoryId]);
  const filters = [...filterIds].map((value) => ({
    value,
    label: value === undefined ? 'All' : categoryName(records.categories, value),
  }));

  const header = (
    <View style={layout.stack}>
      <LogPeriodPicker period={period} range={range} today={today} onChange={setPeriod} />
      {dates && (
        <View testID="overtime-totals" style={layout.card}>
          <View accessible style={layout.spread}>
            <Text kind="display">{hoursText(sumHours(entries))}</Text>
            <Text kind="caption">{entryCount(entries.length)}</Text>
          </View>
          {period.kind === 'year' && <MonthBars year={yearOf(period.month)} months={months} />}
          <CategoryBreakdown withBars totals={totalsByCategory(entries, records.categories)} />
        </View>
      )}
      {filters.length > 1 && (
        <ChipGroup hideLabel label="Category" choices={filters} value={categoryId} onChange={setCategoryId} />
      )}
      <NoteSearch onChange={setSearch} />
    </View>
  );
  const add = (): void =>
    openForm('overtime', { date: !dates || isWithin(today, dates) ? today : dates.first });
  return (
    <PushedPage title="Overtime" bar={<Button icon="plus" label="Add overtime" onPress={add} />}>
      <RecordList
        Row={OvertimeRow}
        header={header}
        groups={months.map((month) => ({
          title: monthAndYear(month.month),
          total: hoursText(month.hours),
          records: month.entries,
        }))}
        emptyHint={inPeriod.length > 0 ? 'No entry in this period matches.' : 'No overtime in this period.'}
      />
    </PushedPage>
  );
}
