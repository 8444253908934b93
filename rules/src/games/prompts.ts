// The calls that a golfer is offered, each a tap away. A press is judged here, on the scores its maker sees, and then stands.
import type { RoundRecord } from '../round/types';
import type { GameHole } from './gameCard';
import type { Prompt } from './gameRules';
import { hasThreeBets } from './match';
import type { GameResult } from './results';
import { gamesOn } from './teeLine';

export interface GamePrompt extends Prompt {
  gameId: string;
}

/** The players for whom a golfer may call, their own card first. */
export type CallableIds = readonly string[];

function offered({ game }: GameResult, prompt: Prompt | null | undefined, callable: CallableIds): GamePrompt[] {
  const answers = prompt?.answers.filter(({ call }) => callable.includes(call.playerId)) ?? [];
  return prompt && answers.length > 0 ? [{ gameId: game.id, title: prompt.title, answers }] : [];
}

/** The hole after the last one on which anyone in the game has a score. */
function nextTeeOf({ card: { holes, isOver } }: GameResult): GameHole | undefined {
  const isBegun = holes.map(({ entries }) => entries.some(({ state }) => state === 'played'));
  return isOver ? undefined : holes[isBegun.lastIndexOf(true) + 1];
}

function pressPrompt(result: GameResult, gameHole: GameHole, callable: CallableIds): Prompt | null {
  if (!result.game.pressesAllowed || gameHole !== nextTeeOf(result)) return null;
  const { hole, calls } = gameHole;
  const made = calls.filter((call) => call.kind === 'press');
  const open = (result.pressChances?.(gameHole) ?? []).flatMap(({ segment, by }) => {
    const playerId = callable.find((id) => by.includes(id));
    const isTaken = made.some((call) => call.segment === segment);
    return playerId && !isTaken ? ({ kind: 'press', hole, playerId, segment, isOn: false } as const) : [];
  });
  const answers = [...made, ...open]
    .sort((a, b) => Number(a.segment === 'overall') - Number(b.segment === 'overall'))
    .map((call) => {
      const bet = hasThreeBets(result.card) ? call.segment : result.name;
      return { label: `${result.card.names(call.playerId)}: press ${bet}`, call };
    });
  return { title: `Presses in ${result.name}`, answers };
}

function onTee(result: GameResult, gameHole: GameHole, callable: CallableIds): GamePrompt[] {
  const prompts = [pressPrompt(result, gameHole, callable), result.teePrompt?.(gameHole)];
  return prompts.flatMap((prompt) => offered(result, prompt, callable));
}

/** Any presses, and the Wolf's pick. */
export function teePrompts(record: RoundRecord, hole: number, callable: CallableIds): GamePrompt[] {
  return gamesOn(record, hole).flatMap(({ result, gameHole }) => onTee(result, gameHole, callable));
}

/** What goes with one player's score: animals, the potato, and the Wolf's pick in case it was missed on the tee. */
export function scorePrompts(record: RoundRecord, hole: number, playerId: string, callable: CallableIds): GamePrompt[] {
  return gamesOn(record, hole).flatMap(({ result, gameHole }) =>
    offered(result, result.scorePrompt?.(gameHole, playerId), callable),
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
  return [...holesLackingCall(result), nextTeeOf(result) ?? []].flat().flatMap((gameHole) =>
    onTee(result, gameHole, callable).map((prompt) => ({
      ...prompt,
      title: `Hole ${gameHole.hole}: ${prompt.title}`,
    })),
  );
}
