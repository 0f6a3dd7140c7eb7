import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openForm } from '@/components/navigation';
import { reportSave } from '@/components/report-save';
import { shiftLook, ShiftTag } from '@/components/shift-look';
import { joined, shiftName, shiftTimes } from '@/content/wording';
import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import type { IsoDate } from '@/domain/dates';
import { cyclePosition, resolveRotation, rotationName } from '@/domain/rotation';
import { scheduledDay, tourPlace } from '@/domain/schedule';
import { actions, useSchedule } from '@/store/records';

export function ShiftCard({ date }: { date: IsoDate }): ReactNode {
  const schedule = useSchedule();
  const { rotation, pattern, override, shift } = scheduledDay(schedule, date);
  const place = tourPlace(schedule, date);
  const times = joined([shiftTimes(schedule, date, shift), place && `day ${place.day} of ${place.of}`]);
  const inCycle = rotation
    ? joined([
        rotationName(rotation),
        `day ${cyclePosition(rotation, date) + 1} of ${resolveRotation(rotation).cycle.length}`,
        !override && 'as the pattern',
      ])
    : 'This is before your rotation begins.';
  return (
    <View style={[layout.card, { backgroundColor: shiftLook(shift).fill }]}>
      <ShiftTag large shift={shift} />
      {!!times && <Text>{times}</Text>}
      {override && (
        <Text kind="label" tint={color.mint}>
          {joined(['Edited', override.label])}
        </Text>
      )}
      {override && pattern && (
        <Text kind="caption" tint={color.secondary}>
          Pattern: {joined([shiftName(pattern), shiftTimes(schedule, date, pattern)])}
        </Text>
      )}
      <Text kind="caption" tint={color.secondary}>
        {inCycle}
      </Text>
      <View style={layout.wrap}>
        <Button compact tone="onTint" label="Edit day" onPress={() => openForm('day', { date })} />
        {override && (
          <Button
            compact
            tone="onTint"
            label="Revert to pattern"
            onPress={() => reportSave(actions.revertDay(date))}
          />
        )}
      </View>
    </View>
  );
}
