import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';

import type { OverlayProps } from './overlay';

const FULL_PAGE: CSSProperties = {
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  padding: 0,
  border: 0,
  background: 'none',
};

/** The browser's own dialog takes, traps and returns the focus, and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);
  return (
    <dialog ref={ref} aria-label={label} aria-modal onCancel={onClose} style={FULL_PAGE}>
      {children}
    </dialog>
  );
}
