/** Returns the function that stops listening. */
export function onOtherTabWrite(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Each tab has its own copy of localStorage, and the lock can reach the next tab before a write does. */
const HANDOVER_MS = 200;

/** Runs the work while no other tab runs its own. */
export function aloneAmongTabs(work: () => Promise<void>): Promise<void> {
  // A plain-http page other than localhost has no locks.
  if (!navigator.locks) return work();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('police-shift-calendar', async () => {
        await work().then(resolve, reject);
        await new Promise((release) => setTimeout(release, HANDOVER_MS));
      })
      .catch(reject);
  });
}
