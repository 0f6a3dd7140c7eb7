import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryFigures } from '@/components/category-figures';
import { openDay, openOvertimeLog } from '@/components/navigation';
import { PageBody, TabPage } from '@/components/page';
import { MonthStepper } from '@/components/period-stepper';
import { balanceText, counted, entryCount, SHIFT_NAMES, SWAP_DIRECTION_NAMES } from '@/content/wording';
import { Icon } from '@/design-system/icon';
import { layout } from '@/design-system/layout';
import { Figure, CardRow, placeAmong } from '@/design-system/card-row';
import { Tappable } from '@/design-system/tappable';
import { Heading, Text } from '@/design-system/text';
import { shortDate } from '@/domain/date-text';
import { clampMonth, datesOfMonth, monthOf, type IsoMonth } from '@/domain/dates';
import { hoursText } from '@/domain/hours';
import { calendarRange } from '@/domain/rotation-history';
import { monthSummary, recordedRange } from '@/domain/summary';
import { useToday } from '@/store/clock';
import { useAllRecords } from '@/store/records';

function Total({ hours, count }: { hours: number; count: string }): ReactNode {
  return (
    <View style={layout.spread}>
      <Text kind="title">{hoursText(hours)}</Text>
      <Text kind="caption">{count}</Text>
    </View>
  );
}

export function SummaryScreen(): ReactNode {
  const records = useAllRecords();
  const today = useToday();
  const range = recordedRange(records, today);
  const [chosen, setMonth] = useState<IsoMonth>();
  const month = clampMonth(chosen ?? monthOf(today), range);
  const { scheduled, overtime, court, swaps } = monthSummary(records, month);
  // The calendar does not reach these months, so their edited days are opened from here.
  const earlyEdits =
    month < monthOf(calendarRange(records.rotation, today).first)
      ? datesOfMonth(month).flatMap((date) => records.overrides[date] ?? [])
      : [];
  return (
    <TabPage title="Summary">
      <PageBody>
        <MonthStepper value={month} range={range} onChange={setMonth} />
        <View style={layout.card}>
          <Heading>Scheduled</Heading>
          <Total hours={scheduled.hours} count={counted(scheduled.shifts, 'shift')} />
        </View>
        <Tappable
          testID="summary-overtime"
          accessibilityHint="Opens the overtime log"
          style={layout.card}
          onPress={() => openOvertimeLog(month)}
        >
          <View style={layout.spread}>
            <Text kind="label">Overtime</Text>
            <Icon name="forward" size={16} />
          </View>
          <Total hours={overtime.hours} count={entryCount(overtime.count)} />
          <CategoryFigures totals={overtime.byCategory} />
        </Tappable>
        <View style={layout.card}>
          <Heading>Court</Heading>
          <Figure label="Appearances" value={court.appearances} />
          <Figure label="Conflicts" value={court.conflicts} />
        </View>
        <View style={layout.card}>
          <Heading>Swaps</Heading>
          <Figure label={SWAP_DIRECTION_NAMES.coveredMe} value={hoursText(swaps.coveredMe)} />
          <Figure label={SWAP_DIRECTION_NAMES.iCovered} value={hoursText(swaps.iCovered)} />
          <Figure label="Balance at month end" value={balanceText(swaps.balanceAtEnd)} />
        </View>
        <View>
          {earlyEdits.map(({ date, shift }, index) => (
            <CardRow
              key={date}
              icon="calendar"
              title={shortDate(date)}
              detail={`Edited: ${SHIFT_NAMES[shift]}`}
              onPress={() => openDay(date)}
              {...placeAmong(index, earlyEdits)}
            />
          ))}
        </View>
      </PageBody>
    </TabPage>
  );
}
