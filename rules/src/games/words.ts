import { countOf, listOf } from '../format';
import { distinctName } from '../names';
import type { Player } from '../round/types';
import { DEFAULT_CURRENCY, formatMoney } from './currencies';
import type { GameTerms } from './types';

/** A game for points is worked in hundredths of a point, so that a pot splits as it does in cents. */
const POINT = 100;

type Staked = Pick<GameTerms, 'stakeCents' | 'settings'>;

export function unitStake({ stakeCents }: Staked): number {
  return stakeCents || POINT;
}

/** "$5", or "2 pts" in a game without a stake. It has no sign. */
export function formatAmount(amount: number, { stakeCents, settings }: Staked): string {
  if (stakeCents === 0) return countOf(Math.round(Math.abs(amount) / 10) / 10, 'pt');
  return formatMoney(amount, settings.currency ?? DEFAULT_CURRENCY);
}

export function signOf(amount: number): string {
  return amount === 0 ? '' : amount > 0 ? '+' : '−';
}

/** Names one player, or several as "Ann & Bo". */
export type Namer = (...playerIds: string[]) => string;

export function namerOf(players: readonly Pick<Player, 'id' | 'name'>[]): Namer {
  const names = new Map(players.map(({ id, name }) => [id, distinctName(name, players)]));
  return (...playerIds) => listOf(playerIds.map((id) => names.get(id) ?? ''));
}

/** "Ann wins" or "Ann & Bo win". */
export function doing(names: Namer, playerIds: readonly string[], verb: string): string {
  return `${names(...playerIds)} ${verb}${playerIds.length === 1 ? 's' : ''}`;
}

/** Those with the most, in the order given. */
export function leadersOf(playerIds: readonly string[], figures: Readonly<Record<string, number>>): string[] {
  const most = Math.max(...playerIds.map((id) => figures[id] ?? 0));
  return playerIds.filter((id) => (figures[id] ?? 0) === most);
}

interface Race {
  settings: { players: string[] };
  names: Namer;
  isOver: boolean;
}

/** "Ann leads with 3 skins". */
export function leadLine(race: Race, figures: Record<string, number>, inWords: (figure: number) => string): string {
  const leaders = leadersOf(race.settings.players, figures);
  if (leaders.length === race.settings.players.length) return 'All level';
  return `${doing(race.names, leaders, race.isOver ? 'win' : 'lead')} with ${inWords(Math.max(...Object.values(figures)))}`;
}

/** A score as a game counts it; X is a pick-up. */
export function scoreText(score: number): string {
  return score === Infinity ? 'X' : String(score);
}
