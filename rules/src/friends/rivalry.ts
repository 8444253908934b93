import type { TeeFigures } from '../course/types';
import { courseHandicapOn, strokesReceived } from '../handicap/strokes';
import { roundHalfUp, span } from '../numbers';
import { teeForCard, teeHole, usualGroundHoles } from '../round/layout';
import type { RoundDigest } from '../round/played';
import type { Basis } from '../round/standings';
import { CARD_ROWS } from '../round/types';

interface Meeting {
  round: RoundDigest;
  basis: Basis;
  own: number;
  theirs: number;
  result: 'won' | 'lost' | 'halved';
}

/** The rounds in which both golfers played every hole: net where both had a handicap, and otherwise gross. */
export function meetingsWith(rounds: readonly RoundDigest[], rivalId: string): Meeting[] {
  return rounds.flatMap((round): Meeting[] => {
    const rival = round.group.find(({ userId }) => userId === rivalId)?.totals;
    if (!rival || [rival, round.totals].some(({ holesPlayed }) => holesPlayed < round.holes.length)) return [];
    const basis = rival.net !== null && round.totals.net !== null ? 'net' : 'gross';
    const [own, theirs] = [round.totals[basis], rival[basis]];
    if (own === null || theirs === null) return [];
    return [{ round, basis, own, theirs, result: own === theirs ? 'halved' : own < theirs ? 'won' : 'lost' }];
  });
}

interface StrokesGiven {
  /** Whole course handicaps. */
  own: number;
  theirs: number;
  /** Negative when the golfer gets strokes instead. */
  given: number;
  /** Where they fall; empty when the tee has no stroke indexes. */
  holes: { hole: number; strokes: number }[];
}

/** The strokes that one golfer gives another in a match off one tee, at full allowance. */
export function strokesGiven(ownIndex: number, theirIndex: number, courseTee: TeeFigures): StrokesGiven {
  const rows = span(1, Math.min(courseTee.holes.length, CARD_ROWS));
  const tee = teeForCard(courseTee, usualGroundHoles(courseTee.holes.length));
  const playingOff = (index: number): number => roundHalfUp(courseHandicapOn(index, tee, rows));
  const [own, theirs] = [playingOff(ownIndex), playingOff(theirIndex)];
  const indexes = rows.map((row) => teeHole(tee, row).strokeIndex);
  const byRow = indexes.includes(null) ? [] : strokesReceived(Math.abs(theirs - own), indexes);
  const holes = byRow.flatMap((strokes, at) => (strokes > 0 ? { hole: at + 1, strokes } : []));
  return { own, theirs, given: theirs - own, holes };
}
