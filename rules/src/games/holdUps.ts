import { isEntered } from '../round/card';
import type { RoundRecord } from '../round/types';
import { resultsOf } from './results';

interface HoldUp {
  playerId: string;
  /** The first hole that the group has played past without them. */
  hole: number;
  /** The games that wait, or would if they had not been marked as gone. */
  gameIds: string[];
  hasLeft: boolean;
}

/** Players whose blank holes hold games up, and those marked as gone so that they do not. */
export function holdUpsOf(record: RoundRecord): HoldUp[] {
  return record.players.flatMap(({ id: playerId, status }) => {
    const games = resultsOf(record).filter(({ card, problem }) => !problem && card.settings.players.includes(playerId));
    const left = games
      .flatMap(({ card }) => card.holes.flatMap(({ calls }) => calls))
      .find((call) => call.kind === 'left' && call.playerId === playerId);
    const rivals = new Set(games.flatMap(({ card }) => card.settings.players));
    const scored = record.scores.filter((score) => rivals.has(score.playerId) && isEntered(score));
    const reached = Math.max(0, ...scored.map(({ hole }) => record.round.holes.indexOf(hole)));
    const isBlank = (hole: number): boolean =>
      !scored.some((score) => score.playerId === playerId && score.hole === hole);
    const hole = left?.hole ?? record.round.holes.slice(0, reached).find(isBlank);
    if (hole === undefined || status !== 'in_progress') return [];
    return { playerId, hole, gameIds: games.map(({ game }) => game.id), hasLeft: left !== undefined };
  });
}
