import type { GameTerms, GameType, Settings, Sides } from './types';

type Group = readonly { id: string }[];

export function hasSides(type: GameType): boolean {
  return type === 'match' || type === 'vegas';
}

/** Who plays: those named who are still in the round, or else everyone, with the first half against the second. */
export function lineUpOf({ type, settings }: GameTerms, group: Group): Pick<Settings, 'players' | 'sides'> {
  const everyone = group.map(({ id }) => id);
  const stillHere = (ids: string[]): string[] => ids.filter((id) => everyone.includes(id));
  const players = stillHere(settings.players ?? everyone);
  const half = Math.ceil(players.length / 2);
  const [first, second] = settings.sides ?? [players.slice(0, half), players.slice(half)];
  const sides: Sides = [stillHere(first), stillHere(second)];
  return { players: hasSides(type) ? sides.flat() : players, sides };
}

/** Whose turn it is as the Wolf at a place in the order of play; undefined on the holes left over after equal turns. */
export function wolfInTurn(players: readonly string[], position: number, holeCount: number): string | undefined {
  return position < holeCount - (holeCount % players.length) ? players[position % players.length] : undefined;
}

/** Writes down who plays, so that someone who joins the round later is not drawn into a bet under way. */
export function withLineUp<Terms extends GameTerms>(game: Terms, group: Group): Terms {
  const { players, sides } = lineUpOf(game, group);
  return { ...game, settings: { ...game.settings, ...(hasSides(game.type) ? { sides } : { players }) } };
}
