import { planeAt } from '../distance/plane';
import { isWithin, LIMITS } from '../limits';
import { mean, median, sum } from '../numbers';
import type { PlayedRound } from '../round/played';
import { CLUB_IDS, type ClubId } from './clubs';
import { endOf, isAroundGreen, lengthOf, startOf } from './played';
import type { Shot } from './types';

export interface FullShot extends Pick<Shot, 'id' | 'hole' | 'isMishit'>, Pick<PlayedRound, 'date' | 'courseName'> {
  roundId: string;
  metres: number;
  /** Metres right of the line to its aim, or negative to the left; null on a hole with no map. */
  offLine: number | null;
}

export interface ClubFigures {
  average: number;
  median: number;
  /** The standard deviation: about two shots in three finish within this of the average. */
  spread: number;
  /** From this club's median down to the next club's; null for the shortest. */
  gap: number | null;
}

export interface ClubLine {
  club: ClubId;
  /** The shots behind the figures, which mishits are not. */
  count: number;
  /** In metres. Null when every shot is a mishit. */
  figures: ClubFigures | null;
  /** Newest first, mishits included. */
  shots: FullShot[];
}

/** Swings change, so only a club's latest shots speak for it. */
export const SHOTS_A_CLUB = 50;

/** Where the card has more strokes to the green than were marked, one of the hole's lengths spans two shots. */
function lacksAShot({ holes, shots }: PlayedRound, row: number): boolean {
  const { strokes = null, putts = null, penalties } = holes.find(({ hole }) => hole === row) ?? {};
  const marked = shots.filter(({ hole }) => hole === row);
  const struck = marked.findIndex(({ lie }) => lie === 'green');
  if (strokes === null || putts === null || struck < 0) return false;
  return strokes - putts - Math.max(penalties ?? 0, sum(marked.map((shot) => shot.penalties))) > struck;
}

/** Chips, bunker shots and punch-outs say nothing of how far a club goes. */
function fullShotOf(shot: Shot, { id: roundId, date, courseName }: PlayedRound): FullShot | null {
  const { id, hole, isMishit, lie, ground } = shot;
  const [metres, end] = [lengthOf(shot), endOf(shot)];
  if (
    metres === null ||
    !isWithin(metres, LIMITS.clubMetres) ||
    lie === 'sand' ||
    lie === 'recovery' ||
    isAroundGreen(ground)
  )
    return null;
  const offLine = ground && end && planeAt(startOf(shot), ground.aim).toXY(end).x;
  return { id, hole, isMishit, roundId, date, courseName, metres, offLine };
}

function lineOf(club: ClubId, shots: FullShot[]): ClubLine {
  const lengths = shots.filter(({ isMishit }) => !isMishit).map(({ metres }) => metres);
  const average = mean(lengths);
  const spread = Math.sqrt(mean(lengths.map((metres) => (metres - average) ** 2)));
  const figures = lengths.length === 0 ? null : { average, median: median(lengths), spread, gap: null };
  return { club, count: lengths.length, figures, shots };
}

/** How far each club goes, longest first. */
export function clubTable(career: readonly PlayedRound[]): ClubLine[] {
  const byClub = new Map(CLUB_IDS.filter((club) => club !== 'putter').map((club): [ClubId, FullShot[]] => [club, []]));
  for (const round of [...career].reverse()) {
    for (const shot of [...round.shots].reverse()) {
      const kept = shot.club && byClub.get(shot.club);
      const full = kept && kept.length < SHOTS_A_CLUB && fullShotOf(shot, round);
      if (full && !lacksAShot(round, shot.hole)) kept.push(full);
    }
  }
  const lines = [...byClub]
    .flatMap(([club, shots]) => (shots.length > 0 ? lineOf(club, shots) : []))
    .sort((a, b) => (b.figures?.median ?? 0) - (a.figures?.median ?? 0));
  lines.forEach(({ figures }, at) => {
    const shorter = lines[at + 1]?.figures;
    if (figures && shorter) figures.gap = figures.median - shorter.median;
  });
  return lines;
}

const USEFUL_GAP_METRES = { min: 4, max: 25 };

/** Null for a gap between two clubs that needs no remark. */
export function gapVerdict(metres: number): 'overlap' | 'wide' | null {
  if (metres < USEFUL_GAP_METRES.min) return 'overlap';
  return metres > USEFUL_GAP_METRES.max ? 'wide' : null;
}
