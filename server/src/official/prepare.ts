import { courseHandicapOn } from '@parlark/rules/handicap/strokes';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import { postableRows } from '@parlark/rules/official/postable';
import type { OfficialState } from '@parlark/rules/official/state';
import type { Marker } from '@parlark/rules/official/types';
import { workingOf } from '@parlark/rules/handicap/working';
import { playedRoundOf } from '@parlark/rules/round/played';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import { eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../database/connect';
import type { HandicapPlatform, OfficialScore } from './platform';
import type { StoredLink } from './queries';
import { findOfficialTee, groundHoleOf } from './tees';

export interface Posting {
  platform: HandicapPlatform;
  link: StoredLink;
  record: RoundRecord;
  card: Player;
  marker: Marker | null;
}

export const refused = (reason: string): OfficialState => ({ state: 'refused', reason });

/** The score that a card is sent as, or what stands in the way. */
export async function prepareScore(db: Database, posting: Posting): Promise<OfficialScore | OfficialState> {
  const { platform, link, record, card, marker } = posting;
  const { round } = record;
  const { name, needsMarker, takesTotals } = PLATFORMS[link.system];
  // Pick-ups are capped by the official index, whatever the card was played off.
  const courseHandicap = link.index === null ? null : courseHandicapOn(link.index, card.tee, round.holes);
  const played = playedRoundOf(record, { ...card, courseHandicap });
  const rows = postableRows(played);
  if (!rows) return refused(`${name} needs a score on every hole of at least one nine.`);
  if (card.totalOnly !== null && !takesTotals) return refused(`${name} takes only hole-by-hole scores.`);
  if (needsMarker && !marker) return { state: 'needs_marker', reason: null };

  const [golfer] = await db.select().from(users).where(eq(users.id, link.userId));
  const gender = golfer?.gender ?? card.tee.gender;
  if (!gender) return refused('Choose men’s or women’s tees in your profile, then post again.');
  const official = await findOfficialTee(db, platform, link, { round, card, rows, gender });
  if (!official) return { state: 'needs_tee', reason: null };

  const isBackNineFirst = rows.length > 9 && groundHoleOf(round, 1) === 10 && groundHoleOf(round, 10) === 1;
  const holes = (isBackNineFirst ? [...rows.slice(9), ...rows.slice(0, 9)] : rows).map((row) => {
    const { gross = null, pickedUp = false } = played.holes.find(({ hole }) => hole === row) ?? {};
    return { strokes: gross, pickedUp };
  });
  const working = workingOf(played, link.index);
  return {
    roundId: round.id,
    date: round.date,
    gender,
    isHomeCourse: round.courseId !== null && round.courseId === golfer?.homeCourseId,
    index: link.index,
    ...official,
    holes: card.totalOnly === null ? holes : null,
    adjustedGross: typeof working === 'string' ? (played.totals.gross ?? 0) : working.adjustedGross,
    marker,
  };
}
