import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shiftName } from '@/content/wording';
import { Icon, type IconName } from '@/design-system/icon';
import { Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import type { ShiftCode } from '@/domain/records';

type ShiftLook = { ink: string; fill: string; icon?: IconName };

const LOOKS: Record<ShiftCode, ShiftLook> = {
  day: { ink: '#7AE6D0', fill: '#123D36', icon: 'sun' },
  night: { ink: '#89CEFF', fill: '#173650', icon: 'moon' },
  t24: { ink: '#F0C36A', fill: '#3E311A', icon: 'halfDisc' },
  training: { ink: '#D5E477', fill: '#313819', icon: 'book' },
  vacation: { ink: '#D2B8FF', fill: '#33264D', icon: 'parasol' },
  off: { ink: color.quiet, fill: color.card },
};

export const shiftLook = (shift: ShiftCode = 'off'): ShiftLook => LOOKS[shift];

export function ShiftTag({ shift, large }: { shift: ShiftCode | undefined; large?: boolean }): ReactNode {
  const { ink, icon } = shiftLook(shift);
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={large ? 26 : 16} tint={ink} />}
      <Text kind={large ? 'title' : 'label'} tint={ink}>
        {shiftName(shift)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});
