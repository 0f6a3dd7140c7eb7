import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, typeStyles } from './text';
import { color, radius, space } from './tokens';

export function Pill({ text, danger }: { text: string; danger?: boolean }): ReactNode {
  return (
    <Text kind="caption" centered style={[styles.pill, danger && styles.danger]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: {
    fontFamily: typeStyles.label.fontFamily,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    color: color.mint,
    backgroundColor: color.mintFill,
  },
  danger: { color: color.danger, backgroundColor: color.dangerFill },
});
