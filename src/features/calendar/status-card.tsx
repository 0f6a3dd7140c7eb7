import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openForm } from '@/components/navigation';
import { shiftLook } from '@/components/shift-look';
import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { quickOvertimeDate } from '@/domain/duty-status';
import { useWallTime } from '@/store/clock';
import { useSchedule } from '@/store/records';

import { presentStatus } from './status-presentation';

export function StatusCard(): ReactNode {
  const schedule = useSchedule();
  const now = useWallTime();
  const { fontScale } = useWindowDimensions();
  const { shift, headline, detail } = presentStatus(schedule, now);
  return (
    <View
      testID="status-card"
      style={[layout.card, layout.spread, styles.card, { backgroundColor: shiftLook(shift).fill }]}
    >
      <View accessible style={{ flexGrow: 1, flexBasis: 130 * fontScale }}>
        <Text kind="label">{headline}</Text>
        <Text kind="caption" tint={color.secondary}>
          {detail}
        </Text>
      </View>
      <Button
        compact
        tone="onTint"
        icon="plus"
        label="Overtime"
        spokenLabel="Add overtime"
        onPress={() => openForm('overtime', { date: quickOvertimeDate(schedule, now) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10, paddingRight: space.md } });
