import { HOUR_SECONDS } from './hours';

type ParsedHours = { hours: number; problem?: undefined } | { hours?: undefined; problem: string };

const LONGEST_INPUT = 40;
const EXAMPLES = 'Type it like 2.5 or 2:30.';

const DECIMAL = String.raw`(\d+[.,]?\d*|[.,]\d+)`;
const HOURS = String.raw`(?:h|hrs?|hours?)\.?`;
const MINUTES = String.raw`(?:m|mins?|minutes?)\.?`;

const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`);
const decimal = (digits: string): number => Number(digits.replace(',', '.'));
const refuse = (problem: string): ParsedHours => ({ problem });

const withMinutes = (hours: string, minutes: string): ParsedHours =>
  Number(minutes) < 60 ? { hours: Number(hours) + Number(minutes) / 60 } : refuse('Minutes go up to 59.');

/** Tried in order. The spellings that are understood come between the ones with a cause to name. */
const SPELLINGS: [pattern: RegExp, read: (...parts: string[]) => ParsedHours][] = [
  [/^[-−–]/, () => refuse('Hours cannot be negative.')],
  [/^[1-9]\d{0,2},\d{3}(?!\d)/, () => refuse('That comma could mark thousands or decimals. Use a point.')],
  [whole(`${DECIMAL}(?: ?${HOURS})?`), (hours) => ({ hours: decimal(hours) })],
  [whole(`${DECIMAL} ?${MINUTES}`), (minutes) => ({ hours: decimal(minutes) / 60 })],
  [whole(String.raw`(\d*) ?: ?(\d\d)(?: ?${HOURS})?`), withMinutes],
  [whole(String.raw`(\d+) ?${HOURS},? ?(?:and )?(\d+)(?: ?${MINUTES})?`), withMinutes],
  [
    whole(String.raw`(?:(\d+)[ -])?(\d+) ?[/⁄] ?(\d+)(?: ?${HOURS})?`),
    (hours = '0', top, bottom) =>
      Number(top) < Number(bottom)
        ? { hours: Number(hours) + Number(top) / Number(bottom) }
        : refuse('Put a space before the fraction, like 2 1/2.'),
  ],
  [/^\d*:\d?$/, () => refuse('Minutes need two digits, like 2:05 or 2:30.')],
  [/^[\d.,]+( [\d.,]+)+$/, () => refuse(`There is a space between the numbers. ${EXAMPLES}`)],
  [/^[\d.,]+$/, () => refuse(`Use digits and one decimal point. ${EXAMPLES}`)],
  [/^[\d:]+ ?(-|–|to) ?[\d:]+$/, () => refuse(`Give the length, not the clock times. ${EXAMPLES}`)],
  [/\p{L}/u, () => refuse(`Those letters are not hours or minutes. ${EXAMPLES}`)],
];

// Only fractions and full-width forms are normalised: doing it to all would turn "2²" into 22.
const plainText = (typed: string): string =>
  typed
    .replace(/[¼½¾⅓⅔]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Reads hours as people type them, to the second. It never rounds. */
export function parseHours(typed: string): ParsedHours {
  const text = plainText(typed);
  if (text === '') return refuse('Enter the hours.');
  if (text.length > LONGEST_INPUT) return refuse(`That is too long for hours. ${EXAMPLES}`);

  const [pattern, read] = SPELLINGS.find(([spelling]) => spelling.test(text)) ?? [];
  if (!pattern || !read) return refuse(`That has a symbol that hours do not use. ${EXAMPLES}`);
  const parsed = read(...pattern.exec(text)!.slice(1));
  if (parsed.hours === undefined) return parsed;

  const seconds = parsed.hours * HOUR_SECONDS;
  // The tolerance only absorbs floating-point error.
  return Math.abs(seconds - Math.round(seconds)) < 1e-9
    ? { hours: Math.round(seconds) / HOUR_SECONDS }
    : refuse('That is finer than a second. Use two decimals at most, or minutes.');
}
