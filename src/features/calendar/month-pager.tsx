import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasMonth, monthOf, monthsBetween, plusMonths } from '@/domain/dates';

import { MonthGrid } from './month-grid';
import type { ShownMonth } from './shown-month';
import { Swipe } from './swipe';

/** The month, with its neighbours drawn ahead on either side. */
export function MonthPager({ month, range, turn }: ShownMonth): ReactNode {
  // A swipe moves the track and the month's slot on it together, so no page jumps when it ends.
  const [slot, setSlot] = useState(0);
  // Neighbours are drawn and dropped after the month itself has been shown.
  const settled = useDeferredValue(month, '');
  const near = settled ? [-1, 0, 1].map((step) => plusMonths(settled, step)) : [];
  const pages = [...new Set([month, ...near])].filter((page) => hasMonth(range, page)).sort();
  return (
    <Swipe
      isFirst={month === monthOf(range.first)}
      isLast={month === monthOf(range.last)}
      onTurn={(step) => {
        setSlot((before) => before + step);
        turn(step);
      }}
    >
      {pages.map((page) => {
        const offset = monthsBetween(month, page);
        const isAside = offset !== 0;
        return (
          <View
            key={page}
            aria-hidden={isAside}
            style={[
              styles.page,
              isAside && styles.aside,
              { transform: [{ translateX: `${(slot + offset) * 100}%` }] },
            ]}
          >
            <MonthGrid month={page} isSkipped={page !== (settled || month)} />
          </View>
        );
      })}
    </Swipe>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', overflow: 'hidden' },
  aside: { position: 'absolute', top: 0, bottom: 0 },
});
