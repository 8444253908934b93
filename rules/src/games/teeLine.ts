import { listOf } from '../format';
import type { RoundRecord } from '../round/types';
import { GAMES } from './catalogue';
import type { GameHole } from './gameCard';
import { resultsOf, type GameResult } from './results';
import { namerOf } from './words';

/** Each playable game with its own view of the hole. */
export function gamesOn(record: RoundRecord, hole: number): { result: GameResult; gameHole: GameHole }[] {
  return resultsOf(record).flatMap((result) => {
    const gameHole = result.card.holes.find((candidate) => candidate.hole === hole);
    return gameHole && !result.problem ? { result, gameHole } : [];
  });
}

/** Games differ in their allowances, so a stroke that counts in only some of a player's games names them. */
function strokePhrases(record: RoundRecord, hole: number, ownId: string | undefined): string[] {
  const games = gamesOn(record, hole).filter(({ result: { game, card } }) => GAMES[game.type].measure(card.settings));
  const givesStrokes = ({ card }: GameResult): boolean =>
    card.holes.some((each) => each.entries.some(({ received }) => received !== 0));
  if (!games.some(({ result }) => givesStrokes(result))) return [];

  const entries = games
    .flatMap(({ result, gameHole }) => gameHole.entries.map((entry) => ({ ...entry, game: result.name })))
    .filter(({ state }) => state !== 'absent');

  const groups = new Map<string, { strokes: number; where: string; playerIds: string[] }>();
  for (const { id } of record.players) {
    const own = entries.filter(({ playerId }) => playerId === id);
    for (const strokes of new Set(own.map(({ received }) => received).filter(Boolean))) {
      const counted = own.filter(({ received }) => received === strokes).map(({ game }) => game);
      const where = counted.length === own.length ? '' : ` in ${listOf([...new Set(counted)])}`;
      const key = `${strokes}${where}`;
      groups.set(key, { strokes, where, playerIds: [...(groups.get(key)?.playerIds ?? []), id] });
    }
  }

  const names = namerOf(record.players);
  const whoIs = (playerIds: string[]): string => listOf(playerIds.map((id) => (id === ownId ? 'You' : names(id))));
  const [only, ...others] = [...groups.values()].sort((a, b) => a.where.length - b.where.length);
  if (!only) return ['No strokes'];
  if (others.length > 0) {
    const counts = [only, ...others].map(({ playerIds, strokes, where }) => `${whoIs(playerIds)} ${strokes}${where}`);
    return [`Strokes: ${counts.join(', ')}`];
  }
  const ending = only.playerIds.length === 1 && only.playerIds[0] !== ownId ? 's' : '';
  const count = Math.abs(only.strokes) === 1 ? 'a stroke' : `${Math.abs(only.strokes)} strokes`;
  return [`${whoIs(only.playerIds)} ${only.strokes > 0 ? `get${ending}` : `give${ending} back`} ${count}${only.where}`];
}

/** Who gets a stroke on a hole and what is riding on it, as told to the player `ownId`. Empty without games. */
export function teeLineFor(record: RoundRecord, hole: number, ownId: string | undefined): string {
  // A game that asks something on the tee comes last, next to its answers.
  const riding = gamesOn(record, hole)
    .sort((a, b) => Number('teePrompt' in a.result) - Number('teePrompt' in b.result))
    .flatMap(({ result, gameHole }) => result.riding(gameHole) ?? []);
  return [...strokePhrases(record, hole, ownId), ...riding].join(' · ');
}
