/** Calls the listener when another tab writes. Returns the function that stops it. */
export function onOutsideChange(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
