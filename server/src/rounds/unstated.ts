// What a new round means by the fields that it leaves out. The app's own requests state them all.
import { problemWith } from '@parlark/rules/games/setup';
import type { NewRound } from '@parlark/rules/round/start';
import type { RoundRecord } from '@parlark/rules/round/types';

/** A player with neither an account nor a name is the caller, unless the caller is listed already. */
export function withCaller(request: NewRound, userId: string): NewRound {
  const { players } = request;
  if (players.some((player) => player.userId === userId)) return request;
  const bare = players.find((player) => player.userId === undefined && player.name === undefined);
  return { ...request, players: players.map((player) => (player === bare ? { ...player, userId } : player)) };
}

/** A request that gives no handicap has not asked for net games, so a tee with no stroke indexes does not stop it. */
export function grossWhereNetIsImpossible(record: RoundRecord, { players }: NewRound): RoundRecord {
  if (players.some((player) => typeof (player.courseHandicap ?? player.handicapIndex) === 'number')) return record;
  const games = record.games.map((game) => {
    const gross = { ...game, settings: { net: false, ...game.settings } };
    return problemWith(record, game) && !problemWith(record, gross) ? gross : game;
  });
  return { ...record, games };
}
