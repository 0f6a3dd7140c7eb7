import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { MonthPages, type PagerProps } from './month-pages';

/** The swipe libraries are a large download, so a browser gets them after the month has been painted. */
export function MonthPager(props: PagerProps): ReactNode {
  const [swipe, setSwipe] = useState<{ default: ComponentType<PagerProps> }>();
  useEffect(() => {
    // If they cannot be had, the arrows still change the month.
    const load = (): void =>
      void import('./swipe-pager').then(
        (loaded) => startTransition(() => setSwipe(loaded)),
        () => undefined,
      );
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, []);
  return swipe ? (
    <swipe.default {...props} />
  ) : (
    <MonthPages month={props.month} range={props.range} slot={0} />
  );
}
