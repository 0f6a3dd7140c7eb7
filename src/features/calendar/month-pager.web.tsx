import { startTransition, useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';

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
    <DragIsNoClick>
      <swipe.default {...props} />
    </DragIsNoClick>
  ) : (
    <MonthPages month={props.month} range={props.range} slot={0} />
  );
}

const CLICK_SLOP = 12;

/** A mouse that drags the month ends on the day it started on, which the browser would report as a click. */
function DragIsNoClick({ children }: { children: ReactNode }): ReactNode {
  const pressedAt = useRef(0);
  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={({ clientX }) => {
        pressedAt.current = clientX;
      }}
      onClickCapture={(event) => {
        // A click made by a key has no position, and a `detail` of 0.
        if (event.detail > 0 && Math.abs(event.clientX - pressedAt.current) > CLICK_SLOP)
          event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
