/** On a phone, nothing but this app writes to its storage. */
export function onOutsideChange(_listener: () => void): () => void {
  return () => undefined;
}
