import type { RoundRecord } from '../round/types';
import { animals } from './animals';
import { DEFAULT_CURRENCY } from './currencies';
import type { Seating } from './gameCard';
import type { GameRules } from './gameRules';
import { hotPotato } from './hotPotato';
import { lineUpOf } from './lineUp';
import { match } from './match';
import { skins } from './skins';
import { stableford } from './stableford';
import { playingHandicaps } from './strokes';
import { ANIMALS, type GameTerms, type GameType, type Settings } from './types';
import { vegas } from './vegas';
import { wolf } from './wolf';

export const GAMES: Record<GameType, GameRules> = {
  skins,
  stableford,
  match,
  wolf,
  vegas,
  animals,
  hot_potato: hotPotato,
};

const USUAL: Omit<Settings, 'players' | 'sides'> = {
  currency: DEFAULT_CURRENCY,
  net: true,
  allowancePct: 100,
  offLow: true,
  carry: false,
  pot: false,
  modified: false,
  nassau: false,
  autoPress: false,
  noLastHolePress: false,
  flip: 'best',
  animals: [...ANIMALS],
  trigger: 'double_bogey',
  cap: 8,
};

export function settingsOf(game: GameTerms, group: RoundRecord['players']): Settings {
  const lineUp = lineUpOf(game, group);
  return { ...USUAL, ...GAMES[game.type].defaults?.(lineUp), ...game.settings, ...lineUp };
}

export function nameOf(game: GameTerms): string {
  const rules = GAMES[game.type];
  return rules.nameFor?.(settingsOf(game, [])) ?? rules.name;
}

/** A game's terms made definite for one round: every setting, who plays, and the strokes each gets. */
export function seatingOf({ round, players: group }: RoundRecord, game: GameTerms): Seating {
  const settings = settingsOf(game, group);
  const players = settings.players.flatMap((playerId) => group.find(({ id }) => id === playerId) ?? []);
  const measure = settings.net ? GAMES[game.type].measure(settings) : null;
  const roundsFirst = game.type === 'match' && players.length === 2;
  const strokes = measure
    ? playingHandicaps(players, round.holes, { ...settings, roundsFirst, evensPars: measure === 'players' })
    : [];
  return { settings, players, handicaps: Object.fromEntries(players.map(({ id }, seat) => [id, strokes[seat] ?? 0])) };
}
