import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { shiftLook } from '@/components/shift-look';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { color, radius, size, space } from '@/design-system/tokens';
import type { CycleShift } from '@/domain/records';
import { tick } from '@/infrastructure/haptics';

export type Tile = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> & {
  number: number;
  caption: string;
  shift: CycleShift;
  onPress: () => void;
};

function DayTile({ number, caption, shift, onPress, ...spoken }: Tile): ReactNode {
  const { ink, fill } = shiftLook(shift);
  return (
    <Tappable
      {...spoken}
      onPress={() => {
        tick();
        onPress();
      }}
      style={[styles.tile, { backgroundColor: fill }, spoken['aria-checked'] && styles.chosen]}
    >
      <Text kind="label" maxFontSizeMultiplier={1.5}>
        {number}
      </Text>
      <Text kind="tiny" tint={ink}>
        {caption}
      </Text>
    </Tappable>
  );
}

export function TileGrid({
  label,
  role = 'group',
  rows,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  rows: (Tile | null)[][];
}): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {rows.map((tiles, row) => (
        <View key={row} style={styles.row}>
          {tiles.map((tile, column) =>
            tile ? (
              <DayTile key={column} {...tile} />
            ) : (
              <View key={column} style={[styles.tile, styles.blank]} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  row: { flexDirection: 'row', gap: 1 },
  tile: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: color.rule,
  },
  blank: { opacity: 0 },
  chosen: { borderColor: color.selectedBorder },
});
