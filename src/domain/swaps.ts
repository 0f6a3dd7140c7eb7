import { groupBy, oncePer } from './collections';
import { sumHours } from './hours';
import { matchKey, tidyName } from './names';
import type { SwapEntry } from './records';

type ColleagueBalance = { name: string; balance: number };

const MOST_SUGGESTIONS = 6;

/** Positive when the user owes hours. A payback counts like any other swap. */
export const swapBalance = (swaps: readonly SwapEntry[]): number =>
  sumHours(swaps.map(({ direction, hours }) => ({ hours: direction === 'coveredMe' ? hours : -hours })));

const swapsByColleague = oncePer((swaps: readonly SwapEntry[]) => {
  // Keys are costly and spellings few, so each spelling is keyed once.
  const spellings = [...groupBy(swaps, (swap) => swap.colleague)];
  return groupBy(spellings, ([spelling]) => matchKey(spelling));
});

/** The first spelling of this colleague's name among the swaps. */
export const colleagueName = (swaps: readonly SwapEntry[], typed: string): string =>
  tidyName(swapsByColleague(swaps).get(matchKey(typed))?.[0]?.[0] ?? typed);

/** The largest debts, in either direction, come first. */
export const colleagueBalances = oncePer((swaps: readonly SwapEntry[]): ColleagueBalance[] =>
  [...swapsByColleague(swaps).values()]
    .map((spellings) => ({
      name: tidyName(spellings[0]![0]),
      balance: swapBalance(spellings.flatMap(([, entries]) => entries)),
    }))
    .sort((a, b) => Math.abs(b.balance) - Math.abs(a.balance)),
);

export function suggestColleagues(swaps: readonly SwapEntry[], typed: string): string[] {
  const wanted = matchKey(typed);
  return colleagueBalances(swaps)
    .map(({ name }) => name)
    .filter((name) => name !== typed && matchKey(name).includes(wanted))
    .slice(0, MOST_SUGGESTIONS);
}
