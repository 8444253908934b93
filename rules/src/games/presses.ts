import { latestCall, type GameCard } from './gameCard';
import type { GameRules, Outcome } from './gameRules';
import { addUp } from './money';
import type { Money } from './types';

export function moneyOf({ steps }: Pick<Outcome, 'steps'>, playerIds: readonly string[]): Money {
  return addUp(
    steps.map(({ money }) => money ?? {}),
    playerIds,
  );
}

/** Plays a game with its presses. Outside Match Play, a press is the same game again from its hole to the end. */
export function playWithPresses({ play }: GameRules, card: GameCard): Outcome {
  const main = play(card);
  if (main.pressChances) return main;

  const { players, noLastHolePress } = card.settings;
  const presses = card.holes.flatMap(({ hole, calls }, position) => {
    const call = latestCall(calls, 'press');
    if (!call || position === 0) return [];
    const holes = card.holes.slice(position);
    // Someone who had gone home before the press is no party to its pot.
    const starters = players.filter((id) => holes.some(({ played }) => played.some(({ playerId }) => playerId === id)));
    const { status, steps } = play({ ...card, holes, starters });
    const name = `Press from ${hole}`;
    const opening = { hole, text: `${name}, called by ${card.names(call.playerId)}` };
    return { name, status, steps: [opening, ...steps.map((step) => ({ ...step, text: `${name}: ${step.text}` }))] };
  });

  return {
    ...main,
    steps: [main, ...presses].flatMap(({ steps }) => steps),
    parts: presses.map(({ name, status }) => ({ name, status })),
    pressChances(hole) {
      if (noLastHolePress && hole === card.holes.at(-1)) return [];
      const newest = moneyOf(presses.at(-1) ?? main, players);
      const behind = hole.entries.filter(({ playerId, state }) => state !== 'absent' && (newest[playerId] ?? 0) < 0);
      return behind.map(({ playerId }) => ({ segment: 'overall', by: [playerId] }));
    },
  };
}
