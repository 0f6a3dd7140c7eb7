/** A name as it is stored: trimmed, with single spaces and none of zero width. */
export const tidyName = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/[\u200b\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Two texts match when their keys are equal. The round trip through upper case folds ß and final sigma,
 * and iOS curls apostrophes as they are typed.
 */
export const matchKey = (text: string): string =>
  tidyName(text).normalize('NFKC').toLowerCase().toUpperCase().replace(/[‘’]/g, "'");

/** Optional free text as it is stored. */
export const textOrNothing = (typed: string): string | undefined => typed.trim() || undefined;
