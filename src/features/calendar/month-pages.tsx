import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { clampMonth, plusMonths, type DateRange, type IsoMonth } from '@/domain/dates';

import { MonthGrid } from './month-grid';

export type PagerProps = { month: IsoMonth; range: DateRange; onChange: (month: IsoMonth) => void };

/** The month at `slot` page widths from the left, with its neighbours drawn ahead on either side. */
export function MonthPages({
  month,
  range,
  slot,
}: Omit<PagerProps, 'onChange'> & { slot: number }): ReactNode {
  // A new neighbour is drawn after the month itself has been shown.
  const settled = useDeferredValue(month, '');
  const isDrawn = (page: IsoMonth): boolean =>
    settled !== '' && page >= plusMonths(settled, -1) && page <= plusMonths(settled, 1);
  return [-1, 0, 1].map((offset) => {
    const page = plusMonths(month, offset);
    const isAside = offset !== 0;
    if (isAside && (!isDrawn(page) || clampMonth(page, range) !== page)) return null;
    return (
      <View
        key={page}
        aria-hidden={isAside}
        {...(Platform.OS === 'web' && { inert: isAside })}
        style={[styles.page, isAside && styles.aside, { left: `${(slot + offset) * 100}%` }]}
      >
        <MonthGrid month={page} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', overflow: 'hidden' },
  aside: { position: 'absolute', top: 0, bottom: 0 },
});
