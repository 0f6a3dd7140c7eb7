import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONFLICT_MESSAGES, COURT_STATUS_NAMES, joined, SWAP_DIRECTION_NAMES } from '@/content/wording';
import { layout } from '@/design-system/layout';
import { ListRow, type RowPlace } from '@/design-system/list-row';
import { Pill } from '@/design-system/pill';
import { Text } from '@/design-system/text';
import { space } from '@/design-system/tokens';
import { categoryName } from '@/domain/categories';
import { courtConflicts } from '@/domain/court';
import { shortDate, weekdayAndDate } from '@/domain/date-text';
import { hoursText } from '@/domain/hours';
import type { CourtDate, OvertimeEntry, SwapEntry } from '@/domain/records';
import { colleagueName } from '@/domain/swaps';
import { useRecords, useSchedule } from '@/store/records';

import { openForm } from './navigation';

type Props<Item> = RowPlace & { record: Item; showDate?: boolean };

export function OvertimeRow({ record, showDate, ...place }: Props<OvertimeEntry>): ReactNode {
  const category = useRecords(({ categories }) => categoryName(categories, record.categoryId));
  return (
    <ListRow
      icon="clock"
      title={category}
      detail={joined([showDate && weekdayAndDate(record.date), record.note])}
      value={hoursText(record.hours)}
      onPress={() => openForm('overtime', { id: record.id })}
      {...place}
    />
  );
}

export function ConflictBadges({ court }: { court: Pick<CourtDate, 'date' | 'time' | 'status'> }): ReactNode {
  const cutoff = useRecords(({ settings }) => settings.morningCutoff);
  const conflicts = courtConflicts(useSchedule(), court, cutoff);
  return (
    conflicts.length > 0 && (
      <View style={[layout.wrap, styles.badges]}>
        {conflicts.map((conflict) => (
          <Pill key={conflict} danger text={CONFLICT_MESSAGES[conflict]} />
        ))}
      </View>
    )
  );
}

export function CourtRow({ record, showDate, ...place }: Props<CourtDate>): ReactNode {
  const detail = joined([
    showDate && shortDate(record.date),
    record.location,
    record.status !== 'scheduled' && COURT_STATUS_NAMES[record.status],
  ]);
  return (
    <ListRow
      icon="court"
      title={record.caseRef}
      detail={detail}
      value={record.time}
      onPress={() => openForm('court', { id: record.id })}
      {...place}
    >
      <ConflictBadges court={record} />
      {!!record.note && <Text kind="caption">{record.note}</Text>}
    </ListRow>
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
    <ListRow
      icon="swap"
      title={colleague}
      detail={detail}
      value={hoursText(record.hours)}
      onPress={() => openForm('swap', { id: record.id })}
      {...place}
    />
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs, gap: space.xs } });
