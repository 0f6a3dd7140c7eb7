import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { hasMonth, monthsBetween, plusMonths, type DateRange, type IsoMonth } from '@/domain/dates';

import { MonthGrid } from './month-grid';

export type PagerProps = { month: IsoMonth; range: DateRange; onChange: (month: IsoMonth) => void };

/** The month at `slot` page widths from the left, with its neighbours drawn ahead on either side. */
export function MonthPages({
  month,
  range,
  slot,
}: Omit<PagerProps, 'onChange'> & { slot: number }): ReactNode {
  // Neighbours are drawn and dropped after the month itself has been shown.
  const settled = useDeferredValue(month, '');
  const near = settled ? [-1, 0, 1].map((step) => plusMonths(settled, step)) : [];
  const pages = [...new Set([month, ...near])].filter((page) => hasMonth(range, page)).sort();
  return pages.map((page) => {
    const offset = monthsBetween(month, page);
    const isAside = offset !== 0;
    return (
      <View
        key={page}
        aria-hidden={isAside}
        {...(Platform.OS === 'web' && { inert: isAside })}
        style={[
          styles.page,
          isAside && styles.aside,
          { transform: [{ translateX: `${(slot + offset) * 100}%` }] },
        ]}
      >
        {/* A phone has no `inert`, so there each day is taken out of the keyboard's reach. */}
        <MonthGrid month={page} isSkipped={Platform.OS !== 'web' && page !== (settled || month)} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', overflow: 'hidden' },
  aside: { position: 'absolute', top: 0, bottom: 0 },
});
