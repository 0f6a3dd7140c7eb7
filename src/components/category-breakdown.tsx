import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/design-system/card-row';
import { color, space } from '@/design-system/tokens';
import { hoursText } from '@/domain/hours';
import type { CategoryTotal } from '@/domain/overtime';

export function CategoryBreakdown({
  totals,
  withBars,
}: {
  totals: CategoryTotal[];
  withBars?: boolean;
}): ReactNode {
  return totals.map(({ id, name, hours }) => (
    <View key={id}>
      <Figure label={name} value={hoursText(hours)} />
      {withBars && <View style={[styles.bar, { width: `${(100 * hours) / totals[0]!.hours}%` }]} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { height: 6, minWidth: 6, marginTop: space.xxs, borderRadius: 3, backgroundColor: color.primary },
});
