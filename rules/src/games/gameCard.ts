// A round as one game sees it: only its own players, with its own strokes, in the order of play.
import { isEntered } from '../round/card';
import { teeHole } from '../round/layout';
import { BLANK_VALUES } from '../round/merge';
import type { Player, RoundRecord, ScoreValues } from '../round/types';
import { strokesByRow } from './strokes';
import type { Call, Game, Settings } from './types';
import { formatAmount, namerOf, unitStake, type Namer } from './words';

export interface Entry extends Pick<ScoreValues, 'putts' | 'sand'> {
  playerId: string;
  /** `absent` is a blank that will stay blank, because the player has finished or left. */
  state: 'played' | 'awaited' | 'absent';
  /** 0 when unknown; a game that needs pars is not played without them. */
  par: number;
  received: number;
  /** Both are Infinity without a number, so a pick-up loses to any score. */
  gross: number;
  net: number;
}

export interface GameHole {
  hole: number;
  /** In player order. */
  entries: Entry[];
  /** The entries that count: none while anyone's is still awaited. */
  played: Entry[];
  /** Everyone in the game has played it. */
  isComplete: boolean;
  /** Someone had left for good by this hole, which ends a game that needs them all. */
  isAfterLeaving: boolean;
  /** The calls that stand on it, oldest first. */
  calls: Call[];
}

export interface GameCard {
  settings: Settings;
  stake: number;
  holes: GameHole[];
  /** Those who have played a hole. Someone who never teed off puts nothing in a pot. */
  starters: string[];
  /** No more scores are awaited. */
  isOver: boolean;
  names: Namer;
  amount: (cents: number) => string;
}

export function latestCall<Kind extends Call['kind']>(
  calls: readonly Call[],
  kind: Kind,
  isWanted: (call: Extract<Call, { kind: Kind }>) => boolean = () => true,
): Extract<Call, { kind: Kind }> | undefined {
  const ofKind = calls.filter((call): call is Extract<Call, { kind: Kind }> => call.kind === kind);
  return ofKind.filter(isWanted).at(-1);
}

/** The lowest net score among some of the players. */
export function bestBall({ entries }: GameHole, playerIds: readonly string[]): number {
  return Math.min(...entries.filter(({ playerId }) => playerIds.includes(playerId)).map(({ net }) => net));
}

function entriesOf({ round, scores }: RoundRecord, player: Player, handicap: number, calls: Call[]): Entry[] {
  const own = new Map(scores.filter(({ playerId }) => playerId === player.id).map((score) => [score.hole, score]));
  const strokes = strokesByRow(player, handicap, round.holes);
  const isDone =
    player.status !== 'in_progress' || calls.some((call) => call.kind === 'left' && call.playerId === player.id);
  return round.holes.map((hole) => {
    const values = own.get(hole) ?? BLANK_VALUES;
    const [gross, received] = [values.strokes ?? Infinity, strokes.get(hole) ?? 0];
    return {
      playerId: player.id,
      state: isEntered(values) ? 'played' : isDone ? 'absent' : 'awaited',
      par: teeHole(player.tee, hole).par ?? 0,
      received,
      gross,
      net: gross - received,
      putts: values.putts,
      sand: values.sand,
    };
  });
}

export interface Seating {
  settings: Settings;
  /** In the game's order. */
  players: Player[];
  /** Playing handicaps by player id; all 0 in a gross game. */
  handicaps: Record<string, number>;
}

export function gameCardOf(record: RoundRecord, game: Game, { settings, players, handicaps }: Seating): GameCard {
  const calls = (game.calls ?? []).filter(
    ({ isOn, kind, playerId }) =>
      isOn && settings.players.includes(playerId) && (kind !== 'press' || game.pressesAllowed),
  );
  const columns = players.map((player) => entriesOf(record, player, handicaps[player.id] ?? 0, calls));
  const stays = columns.map((column) => column.map(({ state }) => state !== 'absent').lastIndexOf(true));

  const holes = record.round.holes.map((hole, position): GameHole => {
    const entries = columns.flatMap((column) => column[position] ?? []);
    const isAwaited = entries.some(({ state }) => state === 'awaited');
    const played = isAwaited ? [] : entries.filter(({ state }) => state === 'played');
    return {
      hole,
      entries,
      played,
      isComplete: played.length === entries.length,
      isAfterLeaving: position > Math.min(...stays),
      calls: calls.filter((call) => call.hole === hole),
    };
  });
  return {
    settings,
    stake: unitStake(game),
    holes,
    starters: settings.players.filter((_, seat) => columns[seat]?.some(({ state }) => state === 'played')),
    isOver: columns.every((column) => column.every(({ state }) => state !== 'awaited')),
    names: namerOf(record.players),
    amount: (cents) => formatAmount(cents, game),
  };
}
