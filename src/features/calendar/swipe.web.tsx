import { startTransition, useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { DragIsNoClick } from './drag-is-no-click';
import type { SwipeProps } from './swipe-track';

type Libraries = { default: ComponentType<SwipeProps> };

let downloaded: Libraries | undefined;
// If the libraries cannot be had, the arrows still change the month.
const download = (): Promise<Libraries | undefined> =>
  import('./swipe-track').then(
    (libraries) => (downloaded = libraries),
    () => undefined,
  );

/** The swipe libraries are a large download, so a browser gets them after a screen has been painted. */
function useLibraries(): Libraries | undefined {
  const [libraries, setLibraries] = useState(downloaded);
  useEffect(() => {
    const load = (): void => void download().then((loaded) => startTransition(() => setLibraries(loaded)));
    const frame = requestAnimationFrame(load);
    return () => cancelAnimationFrame(frame);
  }, []);
  return libraries;
}

/** Fetches them whichever screen opens first, since the connection may be gone before the calendar shows. */
export function SwipeDownload(): null {
  useLibraries();
  return null;
}

const UNBOXED = { display: 'contents' } as const;

function createHolder(): HTMLElement {
  const holder = document.createElement('div');
  Object.assign(holder.style, UNBOXED);
  return holder;
}

/** The pages are moved into the track when it arrives, since a new parent would have React draw them again. */
export function Swipe({ children, ...props }: SwipeProps): ReactNode {
  const Track = useLibraries()?.default;
  const [holder] = useState(createHolder);
  const focused = useRef<HTMLElement>(null);
  const place = (
    <div
      style={UNBOXED}
      ref={(node) => {
        node?.append(holder);
        focused.current?.focus();
        return () => void (focused.current = holder.querySelector(':focus'));
      }}
    />
  );
  return (
    <>
      {Track ? <Track {...props}>{place}</Track> : place}
      {createPortal(<DragIsNoClick>{children}</DragIsNoClick>, holder)}
    </>
  );
}
