import { LIMITS } from '../limits';
import { invalidField } from '../refusal';
import { requireHoleByHole, requireOwnCard } from '../round/access';
import { holdToPresent } from '../round/futureStamps';
import { withPlayer } from '../round/lifecycle';
import { compareStamps, isLater, type Stamp } from '../round/stamp';
import type { Actor, RoundRecord } from '../round/types';
import type { Lie, ShotBatch, ShotEdit, ShotValues, StampedShot } from './types';

const BLANK_SHOT: ShotValues = {
  seq: 0,
  club: null,
  chosenLie: null,
  puttMetres: null,
  penalties: 0,
  isMishit: false,
  isGuessed: false,
  deleted: false,
};

const SHOT_FIELDS = Object.keys(BLANK_SHOT) as (keyof ShotValues)[];

const UNPLACED = { startLat: 0, startLng: 0, endLat: null, endLng: null, lie: null, ground: null };

function mergeShot(before: StampedShot, edit: ShotEdit, claimed: Stamp, now: number): StampedShot {
  const { stamp, held } = holdToPresent(claimed, Object.values(before.stamps), before.held, now);
  const shot = { ...before, held, stamps: { ...before.stamps } };
  const values = { ...edit, chosenLie: edit.lie };
  for (const field of SHOT_FIELDS) {
    if (values[field] === undefined || !isLater(stamp, shot.stamps[field])) continue;
    Object.assign(shot, { [field]: values[field] });
    shot.stamps[field] = stamp;
  }
  if (edit.start && isLater(stamp, shot.stamps.start)) {
    Object.assign(shot, { startLat: edit.start.lat, startLng: edit.start.lng, ground: edit.ground ?? null });
    shot.stamps.start = stamp;
  }
  return shot;
}

/** A hole starts on a tee wherever the fix fell. A later ball on a tee box is teed up again only after a penalty. */
function lieOf({ chosenLie, ground }: StampedShot, previous: StampedShot | undefined): Lie | null {
  if (chosenLie) return chosenLie;
  if (!previous) return 'tee';
  return ground?.lie === 'tee' && previous.penalties === 0 ? 'fairway' : (ground?.lie ?? null);
}

/** Puts shots in playing order, and ends each where the next on its hole begins. */
function linked(shots: StampedShot[]): StampedShot[] {
  shots.sort((a, b) => a.hole - b.hole || a.seq - b.seq || (a.id < b.id ? -1 : 1));
  const played = shots
    .filter(({ deleted }) => !deleted)
    .map((shot, at, all) => {
      const [previous, next] = [all[at - 1], all[at + 1]].map((other) =>
        other?.hole === shot.hole ? other : undefined,
      );
      const end = next?.isGuessed ? undefined : next;
      return { ...shot, lie: lieOf(shot, previous), endLat: end?.startLat ?? null, endLng: end?.startLng ?? null };
    });
  return [...played, ...shots.filter(({ deleted }) => deleted)];
}

/** Merges edits into the golfer's own shots: for each field the latest wins. A new shot with no `seq` goes last. */
export function applyShotEdits(record: RoundRecord, { deviceId, shots: edits }: ShotBatch, actor: Actor): RoundRecord {
  const card = requireOwnCard(record.players, actor.userId);
  requireHoleByHole(card);
  const shots = new Map(card.shots.map((shot) => [shot.id, shot]));
  const lastSeq = new Map<number, number>();
  const noteSeq = ({ hole, seq }: StampedShot): unknown => lastSeq.set(hole, Math.max(seq, lastSeq.get(hole) ?? 0));
  card.shots.forEach(noteSeq);

  const stamped = edits.map((edit, position) => {
    const stamp: Stamp = [Date.parse(edit.editedAt), deviceId, edit.editSeq ?? 0];
    return { edit, position, stamp };
  });
  for (const { edit, position, stamp } of stamped.sort((a, b) => compareStamps(a.stamp, b.stamp))) {
    const { id, hole } = edit;
    if (!record.round.holes.includes(hole))
      throw invalidField(`shots.${position}.hole`, `Hole ${hole} is not in this round.`);
    if (!shots.has(id) && !edit.start) throw invalidField(`shots.${position}.start`, 'A new shot needs a position.');
    const before = shots.get(id) ?? {
      id,
      hole,
      ...BLANK_SHOT,
      ...UNPLACED,
      seq: (lastSeq.get(hole) ?? 0) + 1,
      stamps: {},
      held: [],
    };
    const shot = mergeShot(before, edit, stamp, Date.parse(actor.at));
    shots.set(id, shot);
    noteSeq(shot);
  }
  if (shots.size > LIMITS.shotsPerCard.max)
    throw invalidField('shots', `A round holds at most ${LIMITS.shotsPerCard.max} shots, deleted ones included.`);
  return withPlayer(record, { ...card, shots: linked([...shots.values()]) });
}
