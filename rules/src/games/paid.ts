import type { GameTerms, GameType } from './types';

type Priced = Pick<GameTerms, 'id' | 'type'> & Partial<Pick<GameTerms, 'settings' | 'pressesAllowed'>>;

export function isFreeType(type: GameType): boolean {
  return type === 'skins' || type === 'stableford' || type === 'match';
}

export function hasPresses({ pressesAllowed, settings }: Priced): boolean {
  return Boolean(pressesAllowed || settings?.autoPress);
}

/** One game of Skins, Stableford or Match Play, without presses, is free. */
export function needsPro(games: readonly Priced[]): boolean {
  return games.length > 1 || games.some((game) => !isFreeType(game.type) || hasPresses(game));
}

/** After a lapse, games already in a round can still be corrected or dropped, but not added to. */
export function addsPaidParts(before: readonly Priced[], after: readonly Priced[]): boolean {
  const isKnown = (game: Priced): boolean =>
    before.some((old) => old.id === game.id && old.type === game.type && (hasPresses(old) || !hasPresses(game)));
  return needsPro(after) && !after.every(isKnown);
}

/** As much of the games as is free. */
export function freePartOf<Terms extends Priced>(games: readonly Terms[]): Terms[] {
  const game = games.find(({ type }) => isFreeType(type));
  return game ? [{ ...game, pressesAllowed: false, settings: { ...game.settings, autoPress: false } }] : [];
}
