import type { ReactNode } from 'react';

import { COURT_STATUS_NAMES, joined, SWAP_DIRECTION_NAMES } from '@/content/wording';
import { CardRow, type RowPlace } from '@/design-system/card-row';
import { Text } from '@/design-system/text';
import { categoryName } from '@/domain/categories';
import { shortDate, weekdayAndDate } from '@/domain/date-text';
import { hoursText } from '@/domain/hours';
import type { CourtDate, OvertimeEntry, SwapEntry } from '@/domain/records';
import { colleagueName } from '@/domain/swaps';
import { useRecords } from '@/store/records';

import { ConflictBadges, useConflictMessages } from './court-conflicts';
import { openForm } from './navigation';

type Props<Item> = RowPlace & { record: Item; showDate?: boolean };

export function OvertimeRow({ record, showDate, ...place }: Props<OvertimeEntry>): ReactNode {
  const category = useRecords(({ categories }) => categoryName(categories, record.categoryId));
  return (
    <CardRow
      icon="clock"
      title={category}
      detail={joined([showDate && weekdayAndDate(record.date), record.note])}
      value={hoursText(record.hours)}
      onPress={() => openForm('overtime', { id: record.id })}
      {...place}
    />
  );
}

export function CourtRow({ record, showDate, ...place }: Props<CourtDate>): ReactNode {
  const conflicts = useConflictMessages(record);
  const detail = joined([
    showDate && shortDate(record.date),
    record.location,
    record.status !== 'scheduled' && COURT_STATUS_NAMES[record.status],
  ]);
  return (
    <CardRow
      icon="court"
      title={record.caseRef}
      detail={detail}
      value={record.time}
      onPress={() => openForm('court', { id: record.id })}
      {...place}
    >
      <ConflictBadges messages={conflicts} />
      {!!record.note && <Text kind="caption">{record.note}</Text>}
    </CardRow>
  );
}

export function SwapRow({ record, showDate, ...place }: Props<SwapEntry>): ReactNode {
  const colleague = useRecords(({ swaps }) => colleagueName(swaps, record.colleague));
  const detail = joined([
    showDate && shortDate(record.date),
    SWAP_DIRECTION_NAMES[record.direction],
    record.isPayback && 'Payback',
    record.note,
  ]);
  return (
    <CardRow
      icon="swap"
      title={colleague}
      detail={detail}
      value={hoursText(record.hours)}
      onPress={() => openForm('swap', { id: record.id })}
      {...place}
    />
  );
}
