import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryFigures } from '@/components/category-figures';
import { useLargeText } from '@/design-system/large-text';
import { layout } from '@/design-system/layout';
import { Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { hoursText } from '@/domain/hours';
import type { CategoryTotal } from '@/domain/overtime';

/** Large text takes the bars' room. */
export function CategoryBars({ totals }: { totals: CategoryTotal[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLarge = useLargeText();
  if (isLarge) return <CategoryFigures totals={totals} />;
  return totals.map(({ id, name, hours }) => (
    <View key={id} accessible style={layout.row}>
      <Text tint={color.secondary} style={{ width: 104 * fontScale }}>
        {name}
      </Text>
      <View style={layout.fill}>
        <View style={[styles.bar, { width: `${(100 * hours) / totals[0]!.hours}%` }]} />
      </View>
      <Text kind="label" style={[styles.hours, { minWidth: 68 * fontScale }]}>
        {hoursText(hours)}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 4, borderRadius: 4, backgroundColor: color.primary },
  hours: { textAlign: 'right' },
});
