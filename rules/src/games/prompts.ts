// The calls that a golfer is offered, each a tap away. A press is judged here, on the scores its maker sees, and then stands.
import type { RoundRecord } from '../round/types';
import type { GameHole } from './gameCard';
import type { Prompt } from './gameRules';
import { BET_NAMES, hasThreeBets } from './match';
import type { GameResult } from './results';
import { gamesOn } from './teeLine';
import { SEGMENTS } from './types';

export interface GamePrompt extends Prompt {
  gameId: string;
}

/** The players for whom a golfer may call, their own card first. */
export type CallableIds = readonly string[];

function offered({ game }: GameResult, prompts: (Prompt | null | undefined)[], callable: CallableIds): GamePrompt[] {
  return prompts.flatMap((prompt) => {
    const answers = prompt?.answers.filter(({ call }) => callable.includes(call.playerId)) ?? [];
    return prompt && answers.length > 0 ? { ...prompt, gameId: game.id, answers } : [];
  });
}

/** The hole after the last one on which anyone in the game has a score. */
function nextTeeOf({ card: { holes, isOver } }: GameResult): GameHole | undefined {
  const isBegun = holes.map(({ entries }) => entries.some(({ state }) => state === 'played'));
  return isOver ? undefined : holes[isBegun.lastIndexOf(true) + 1];
}

function pressPrompts(result: GameResult, gameHole: GameHole, callable: CallableIds): Prompt[] {
  if (!result.game.pressesAllowed || gameHole !== nextTeeOf(result)) return [];
  const { hole, calls } = gameHole;
  const made = calls.filter((call) => call.kind === 'press');
  const open = (result.pressChances?.(gameHole) ?? []).flatMap(({ segment, by }) => {
    const playerId = callable.find((id) => by.includes(id));
    const isTaken = made.some((call) => call.segment === segment);
    return playerId && !isTaken ? ({ kind: 'press', hole, playerId, segment, isOn: false } as const) : [];
  });
  const presses = [...made, ...open].sort((a, b) => SEGMENTS.indexOf(a.segment) - SEGMENTS.indexOf(b.segment));
  const { names } = result.card;
  if (!hasThreeBets(result.card)) {
    return [
      { title: 'Press', detail: result.name, answers: presses.map((call) => ({ label: names(call.playerId), call })) },
    ];
  }
  return [...new Set(presses.map(({ playerId }) => playerId))].map((id) => ({
    title: 'Press',
    detail: `for ${names(id)}`,
    answers: presses
      .filter(({ playerId }) => playerId === id)
      .map((call) => ({ label: BET_NAMES[call.segment], call })),
  }));
}

function onTee(result: GameResult, gameHole: GameHole, callable: CallableIds): GamePrompt[] {
  return offered(result, [result.teePrompt?.(gameHole), ...pressPrompts(result, gameHole, callable)], callable);
}

/** The Wolf's pick, and any presses. */
export function teePrompts(record: RoundRecord, hole: number, callable: CallableIds): GamePrompt[] {
  return gamesOn(record, hole).flatMap(({ result, gameHole }) => onTee(result, gameHole, callable));
}

/** What goes with a hole's scores: animals, the potato, and the Wolf's pick in case it was missed on the tee. */
export function scorePrompts(record: RoundRecord, hole: number, callable: CallableIds): GamePrompt[] {
  return gamesOn(record, hole).flatMap(({ result, gameHole }) =>
    offered(result, result.scorePrompts?.(gameHole) ?? [], callable),
  );
}

/** Holes that have all their scores and still lack a call from the tee. */
export function holesLackingCall(result: GameResult): GameHole[] {
  const isUnanswered = (hole: GameHole): boolean =>
    result.teePrompt?.(hole)?.answers.every(({ call }) => !call.isOn) ?? false;
  return result.card.holes.filter((hole) => hole.isComplete && isUnanswered(hole));
}

/** All that can be called in one game now: picks that were missed, and the calls of the next tee. */
export function openPrompts(result: GameResult, callable: CallableIds): GamePrompt[] {
  const missed = holesLackingCall(result).flatMap((gameHole) =>
    onTee(result, gameHole, callable).map((prompt) => ({ ...prompt, title: `Hole ${gameHole.hole}` })),
  );
  const next = nextTeeOf(result);
  return next ? [...missed, ...onTee(result, next, callable)] : missed;
}
