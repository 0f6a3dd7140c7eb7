export const HOUR_SECONDS = 3600;

export const toSeconds = (hours: number): number => Math.round(hours * HOUR_SECONDS);

/** Adds in whole seconds, so that 1.1 + 2.2 is exactly 3.3. */
export const sumHours = (records: readonly { hours: number }[]): number =>
  records.reduce((seconds, { hours }) => seconds + toSeconds(hours), 0) / HOUR_SECONDS;

const fitsTwoDecimals = (hours: number): boolean => toSeconds(hours) % (HOUR_SECONDS / 100) === 0;

/** "2 h 30 min". */
export function hoursAndMinutes(hours: number): string {
  const seconds = toSeconds(hours);
  const parts = [
    [Math.floor(seconds / HOUR_SECONDS), 'h'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 's'],
  ] as const;
  return parts.flatMap(([amount, unit]) => (amount > 0 ? `${amount} ${unit}` : [])).join(' ') || '0 h';
}

/** "2.5 h", or "2 h 20 min" where a decimal would have to be rounded. */
export const hoursText = (hours: number): string =>
  fitsTwoDecimals(hours) ? `${hours} h` : hoursAndMinutes(hours);

/** What an hours field shows for a stored value. It parses back to the same value. */
export function hoursAsTyped(hours: number): string {
  const minutes = toSeconds(hours) / 60;
  return fitsTwoDecimals(hours) || !Number.isInteger(minutes) ? String(hours) : hoursAndMinutes(hours);
}
