// On a phone, nothing but this app writes to its storage.

export function onOtherTabWrite(_listener: () => void): () => void {
  return () => undefined;
}

export const aloneAmongTabs = (work: () => Promise<void>): Promise<void> => work();
