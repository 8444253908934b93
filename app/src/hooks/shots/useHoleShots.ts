import type { CourseDetail } from '@parlark/rules/course/types';
import type { Point } from '@parlark/rules/distance/point';
import { holeOnGround } from '@parlark/rules/distance/whereabouts';
import { proCoversRound } from '@parlark/rules/pro';
import { requireOwnCard } from '@parlark/rules/round/access';
import { teeHole } from '@parlark/rules/round/layout';
import type { RoundRecord } from '@parlark/rules/round/types';
import { groundReader } from '@parlark/rules/shots/ground';
import type { TrackedHole } from '@parlark/rules/shots/marking';
import { playedShots } from '@parlark/rules/shots/played';
import type { Shot, ShotChanges, ShotEdit, StampedShot } from '@parlark/rules/shots/types';
import { useMemo } from 'react';
import { reportFailure } from '../../components/common/feedback';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useMe } from '../useMe';
import { useBag } from './useBag';
import { useEditShots } from './useEditShots';

export interface HoleInRound {
  record: RoundRecord;
  row: number;
  course: CourseDetail | undefined;
  /** Where the golfer stands; null with no fix, or away from the course. */
  position: Point | null;
}

export interface HoleShots extends TrackedHole {
  /** False once Pro has lapsed, when shots can only be read and deleted. */
  mayTrack: boolean;
  save: (edits: ShotEdit[]) => Promise<void>;
  change: (shot: Shot, changes: ShotChanges) => void;
}

function useShotsOn(row: number, held: StampedShot[]): Shot[] {
  return useMemo(() => playedShots(held).filter(({ hole }) => hole === row), [held, row]);
}

/** The golfer's own shots on one hole, and the means to edit them. */
export function useHoleShots({ record: { round, players }, row, course }: HoleInRound): HoleShots {
  const [{ userId, device }, { newId }, bag, editShots] = [useAccount(), useServices(), useBag(), useEditShots()];
  const { shots: held, tee } = requireOwnCard(players, userId);
  const shots = useShotsOn(row, held);
  const layout = course && holeOnGround(course.holes, round, row);
  const save = (edits: ShotEdit[]): Promise<void> => editShots(round.id, edits).catch(reportFailure);
  return {
    ...teeHole(tee, row),
    hole: row,
    shots,
    bag,
    layout,
    newId,
    groundAt: (point) => (course && layout ? groundReader(course)(layout.number, point) : null),
    mayTrack: proCoversRound(useMe(), round.startedAt, device.now()),
    save,
    change: ({ id, hole }, changes) => void save([{ id, hole, ...changes }]),
  };
}
