// Believable golf from a seeded generator: each hole is played shot by shot, so its details agree with its score.
import type { TeeHole } from '@parlark/rules/course/types';
import { teeHole } from '@parlark/rules/round/layout';
import { finishRound, postCard } from '@parlark/rules/round/lifecycle';
import { applyEdits } from '@parlark/rules/round/scoring';
import { startRound, type NewRound } from '@parlark/rules/round/start';
import type { RoundRecord, ScoreChanges, ScoreEdit } from '@parlark/rules/round/types';

export type Random = () => number;

function puttsTaken(isFromFar: boolean, handicap: number, random: Random): number {
  const onePutt = isFromFar ? 0.2 - handicap * 0.005 : 0.52 - handicap * 0.011;
  const threePutt = isFromFar ? 0.07 + handicap * 0.007 : 0.02 + handicap * 0.002;
  const roll = random();
  return 2 - Number(roll < onePutt) + Number(roll > 1 - threePutt);
}

function playHole({ par: known, strokeIndex }: TeeHole, form: number, random: Random): ScoreChanges {
  const par = known ?? 4;
  const handicap = form + (9.5 - (strokeIndex ?? 9.5)) * 0.5;
  const happens = (chance: number): number => Number(random() < chance);

  const foundFairway = par === 3 || happens(0.58 - handicap * 0.007) === 1;
  const penalties = happens(foundFairway ? 0.02 : 0.06 + handicap * 0.005);
  const foundGreen = penalties === 0 && happens((0.62 - handicap * 0.019) * (foundFairway ? 1.1 : 0.65)) === 1;
  const sand = foundGreen ? 0 : happens(0.2);
  const recoveries = foundGreen ? 0 : 1 + happens(handicap * 0.012) + happens(handicap * 0.003);
  const putts = puttsTaken(foundGreen, handicap, random);
  const miss = happens(0.62) ? 'right' : 'left';
  return {
    strokes: par - 2 + recoveries + penalties + putts,
    putts,
    fairway: par === 3 ? null : foundFairway ? 'hit' : miss,
    sand,
    penalties,
  };
}

/** Plays a round to the end and posts it. Golfers keep their details; guests have only strokes. */
export function playOut(request: NewRound & { startedAt: string }, ownerId: string, random: Random): RoundRecord {
  const at = request.startedAt;
  const started = startRound(request, { userId: ownerId, at });
  const edits = started.players.flatMap(({ id: playerId, userId, tee, handicapIndex }) => {
    const form = (handicapIndex ?? 18) + (random() - 0.5) * 4;
    return started.round.holes.map((hole): ScoreEdit => {
      const played = playHole(teeHole(tee, hole), form, random);
      return {
        playerId,
        hole,
        changes: userId ? played : { strokes: played.strokes },
        stamp: [Date.parse(at), 'seed', hole],
      };
    });
  });
  const finished = finishRound(applyEdits(started, edits, ownerId), { userId: ownerId, at });
  return started.players.reduce(
    (record, { userId }) => (userId ? postCard(record, { userId, at }, false) : record),
    finished,
  );
}
