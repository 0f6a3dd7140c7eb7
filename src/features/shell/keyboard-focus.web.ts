import { usePathname } from 'expo-router';
import { useEffect } from 'react';

const lastPressed = new Map<string, HTMLElement>();

/** On the way back to a screen, gives the focus to the button by which the keyboard left it. */
export function KeyboardFocus(): null {
  const pathname = usePathname();
  useEffect(() => {
    if (document.activeElement === document.body) lastPressed.get(pathname)?.focus();
    lastPressed.delete(pathname);
    const note = ({ target }: KeyboardEvent): void => {
      if (target instanceof HTMLButtonElement) lastPressed.set(pathname, target);
    };
    window.addEventListener('keydown', note, true);
    return () => window.removeEventListener('keydown', note, true);
  }, [pathname]);
  return null;
}
