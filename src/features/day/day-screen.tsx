import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { NoSuchDate } from '@/components/dead-end';
import { openForm } from '@/components/navigation';
import { PageBody, PushedPage } from '@/components/page';
import { CourtRow, OvertimeRow, SwapRow } from '@/components/record-rows';
import { joined } from '@/content/wording';
import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { placeAmong, SectionTitle, type RowPlace } from '@/design-system/card-row';
import { Text } from '@/design-system/text';
import { onDate } from '@/domain/collections';
import { inTimeOrder } from '@/domain/court';
import { dateTitle } from '@/domain/date-text';
import { hoursText, sumHours } from '@/domain/hours';
import { useToday } from '@/store/clock';
import { useAllRecords } from '@/store/records';

import { ShiftCard } from './shift-card';
import { useRouteDate } from './use-route-date';

type SectionProps<Item> = {
  title: string;
  noun: string;
  records: readonly Item[];
  Row: ComponentType<RowPlace & { record: Item }>;
  onAdd: () => void;
};

function Section<Item extends { id: string }>({
  title,
  noun,
  records,
  Row,
  onAdd,
}: SectionProps<Item>): ReactNode {
  return (
    <View style={layout.stack}>
      <SectionTitle title={title}>
        <Button compact icon="plus" label={`Add ${noun}`} onPress={onAdd} />
      </SectionTitle>
      {records.length === 0 ? (
        <Text kind="caption">No {noun} on this day.</Text>
      ) : (
        <View>
          {records.map((record, index) => (
            <Row key={record.id} record={record} {...placeAmong(index, records)} />
          ))}
        </View>
      )}
    </View>
  );
}

export function DayScreen(): ReactNode {
  const date = useRouteDate();
  const today = useToday();
  const records = useAllRecords();
  if (!date) return <NoSuchDate />;
  const overtime = onDate(records.overtime, date);
  return (
    <PushedPage testID="day-detail" title={dateTitle(date, today)}>
      <PageBody>
        <ShiftCard date={date} />
        <Section
          title={joined(['Overtime', overtime.length > 0 && hoursText(sumHours(overtime))])}
          noun="overtime"
          records={overtime}
          Row={OvertimeRow}
          onAdd={() => openForm('overtime', { date })}
        />
        <Section
          title="Court"
          noun="court date"
          records={inTimeOrder(onDate(records.court, date))}
          Row={CourtRow}
          onAdd={() => openForm('court', { date })}
        />
        <Section
          title="Swaps"
          noun="swap"
          records={onDate(records.swaps, date)}
          Row={SwapRow}
          onAdd={() => openForm('swap', { date })}
        />
      </PageBody>
    </PushedPage>
  );
}
