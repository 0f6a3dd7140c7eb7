import { useRef, type ReactNode } from 'react';

const CLICK_SLOP = 12;

/** A mouse that drags the month ends on the day it started on, which the browser would report as a click. */
export function DragIsNoClick({ children }: { children: ReactNode }): ReactNode {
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
