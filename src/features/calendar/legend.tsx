import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { shiftLook } from '@/components/shift-look';
import { SHIFT_ABBREVIATIONS, SHIFT_NAMES } from '@/content/wording';
import { Icon } from '@/design-system/icon';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { radius } from '@/design-system/tokens';
import { ALL_SHIFTS } from '@/domain/records';

import { ConflictMark, EditedMark } from './day-cell';

function Entry({
  meaning,
  fill,
  children,
}: {
  meaning: string;
  fill?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={layout.row}>
      <View aria-hidden style={[styles.sample, { backgroundColor: fill }]}>
        {children}
      </View>
      <Text>{meaning}</Text>
    </View>
  );
}

export function Legend(): ReactNode {
  return (
    <>
      {ALL_SHIFTS.map((shift) => {
        const { ink, fill, icon } = shiftLook(shift);
        return (
          <Entry key={shift} meaning={SHIFT_NAMES[shift]} fill={fill}>
            {icon && <Icon name={icon} size={12} tint={ink} />}
            <Text kind="tiny" tint={ink}>
              {SHIFT_ABBREVIATIONS[shift]}
            </Text>
          </Entry>
        );
      })}
      <Entry meaning="Edited day">
        <EditedMark />
      </Entry>
      <Entry meaning="Overtime, with its hours">
        <Icon name="clock" size={16} />
      </Entry>
      <Entry meaning="Court date">
        <Icon name="court" size={16} />
      </Entry>
      <Entry meaning="Court conflict">
        <ConflictMark />
      </Entry>
      <Entry meaning="Swap">
        <Icon name="swap" size={16} />
      </Entry>
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    width: 60,
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.xs,
  },
});
