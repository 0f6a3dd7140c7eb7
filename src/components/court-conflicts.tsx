import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONFLICT_MESSAGES } from '@/content/wording';
import { layout } from '@/design-system/layout';
import { Pill } from '@/design-system/pill';
import { space } from '@/design-system/tokens';
import { isClockTime } from '@/domain/clock';
import { courtConflicts, type CourtSlot } from '@/domain/court';
import { isIsoDate } from '@/domain/dates';
import { useRecords, useSchedule } from '@/store/records';

/** None while the date or the time is half typed. */
export function useConflictMessages(court: CourtSlot): string[] {
  const schedule = useSchedule();
  const cutoff = useRecords(({ settings }) => settings.morningCutoff);
  if (!isIsoDate(court.date) || !isClockTime(court.time)) return [];
  return courtConflicts(schedule, court, cutoff).map((conflict) => CONFLICT_MESSAGES[conflict]);
}

export function ConflictBadges({ messages }: { messages: string[] }): ReactNode {
  return (
    messages.length > 0 && (
      <View style={[layout.wrap, styles.badges]}>
        {messages.map((message) => (
          <Pill key={message} danger text={message} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({ badges: { marginTop: space.xs, gap: space.xs } });
