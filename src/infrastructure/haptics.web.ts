/** A browser has only a long buzz to offer, which is worse than nothing. */
export function tick(): void {}
