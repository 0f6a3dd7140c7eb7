// What a FlashList needs in a browser.
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function ListCell({ index, ...props }: ViewProps & { index: number }): ReactNode {
  return <View {...props} {...{ dataSet: { line: index } }} />;
}

/**
 * A covered screen has no size, so its list would draw every row and lose its place.
 * index.html keeps what is marked here laid out, but unseen.
 */
function keepLaidOut(list: HTMLElement): void {
  for (let node = list.parentElement; node; node = node.parentElement) node.dataset.holdsList = '';
}

/** Tab follows the document, where recycled rows are out of order. The focused row stays put, or it would blur. */
function sortCells(list: HTMLElement): void {
  const cells = [...list.querySelectorAll<HTMLElement>('[data-line]')].sort(
    (a, b) => Number(a.dataset.line) - Number(b.dataset.line),
  );
  const kept = cells.find((cell) => cell.matches(':focus-within')) ?? cells[0];
  kept?.before(...cells.slice(0, cells.indexOf(kept)));
  kept?.after(...cells.slice(cells.indexOf(kept) + 1));
}

export function ListHost({ children }: { children: ReactNode }): ReactNode {
  const list = useRef<HTMLDivElement>(null);
  useEffect(() => {
    keepLaidOut(list.current!);
    const sortOnTab = ({ key }: KeyboardEvent): void => {
      if (key === 'Tab') sortCells(list.current!);
    };
    window.addEventListener('keydown', sortOnTab, true);
    return () => window.removeEventListener('keydown', sortOnTab, true);
  }, []);
  return (
    <div ref={list} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
