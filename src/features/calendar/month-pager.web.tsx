import { startTransition, useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';

import { MonthPages, type PagerProps } from './month-pages';

type Swipe = { default: ComponentType<PagerProps> };

let downloaded: Swipe | undefined;
// If the libraries cannot be had, the arrows still change the month.
const download = (): Promise<Swipe | undefined> =>
  import('./swipe-pager').then(
    (swipe) => (downloaded = swipe),
    () => undefined,
  );

/** The swipe libraries are a large download, so a browser gets them after a screen has been painted. */
function useSwipe(): Swipe | undefined {
  const [swipe, setSwipe] = useState(downloaded);
  useEffect(() => {
    const load = (): void => void download().then((loaded) => startTransition(() => setSwipe(loaded)));
    const frame = requestAnimationFrame(() => setTimeout(load));
    return () => cancelAnimationFrame(frame);
  }, []);
  return swipe;
}

/** Fetches them whichever screen opens first, since the connection may be gone before the calendar shows. */
export function SwipeDownload(): null {
  useSwipe();
  return null;
}

export function MonthPager(props: PagerProps): ReactNode {
  const swipe = useSwipe();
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
