// The Danish Golf Union's shapes. Handicaps and ratings travel multiplied by 10,000, and times as 20250622T145700.
import { courseHandicap } from '@parlark/rules/handicap/strokes';
import { LIMITS } from '@parlark/rules/limits';
import { roundHalfUp, sum } from '@parlark/rules/numbers';
import type { OfficialTee } from '@parlark/rules/official/types';
import { z } from 'zod';
import type { OfficialScore } from '../platform';

const SCALE = 10_000;
const [PICKED_UP, NOT_PLAYED] = [0, -1];
const GENERAL_PLAY = 1;

const scaled = z.coerce.number().transform((value) => value / SCALE);
const stampOf = (isoTime: string): string => isoTime.slice(0, 19).replace(/[-:]/g, '');

/** The guide names no time zone, and noon falls on the right day in any that it could mean. */
const noonOf = (date: string): string => stampOf(`${date}T12:00:00`);

export const golferReply = z.object({
  Handicap: z.union([z.literal(['', null]).transform(() => null), scaled]).default(null),
  HandicapStatus: z.coerce.number(),
  Memberships: z.array(z.object({ UnionID: z.string() })),
});

export const clubsReply = z.array(z.object({ ID: z.string(), Name: z.string(), City: z.string().nullish() }));

export const coursesReply = z.array(
  z.object({
    TemplateID: z.string(),
    Name: z.string(),
    ActivationDate: z.string(),
    Version: z.number(),
    IsHcpQualifying: z.boolean(),
    Tees: z.array(
      z.object({
        ID: z.string(),
        Name: z.string(),
        Gender: z.coerce.number(),
        CourseRating: scaled,
        SlopeRating: z.coerce.number(),
        IsNineHole: z.boolean(),
        Holes: z.array(z.object({ Par: z.number() })),
      }),
    ),
  }),
);

/** A club lists every version of each course; the one that counts is the latest in force on the day. */
export function teesInForce(versions: z.output<typeof coursesReply>, date: string): OfficialTee[] {
  const inForce = versions
    .filter(({ ActivationDate }) => ActivationDate <= noonOf(date))
    .sort((a, b) => a.ActivationDate.localeCompare(b.ActivationDate) || a.Version - b.Version);
  const latest = [...new Map(inForce.map((course) => [course.TemplateID, course])).values()];
  return latest
    .filter(({ IsHcpQualifying }) => IsHcpQualifying)
    .flatMap((course) =>
      course.Tees.map((tee) => ({
        id: `${course.TemplateID}:${tee.ID}`,
        name: tee.Name,
        layout: course.Name,
        gender: tee.Gender === 1 ? 'female' : 'male',
        nine: tee.IsNineHole ? 0 : null,
        rating: tee.CourseRating,
        slope: tee.SlopeRating,
        par: sum(tee.Holes.map(({ Par }) => Par)) || null,
      })),
    );
}

export function scorecardOf(memberId: string, score: OfficialScore): object {
  const { tee, marker } = score;
  const [CourseID, TeeID] = tee.id.split(':');
  const holes = score.holes ?? [];
  // A member with no index yet plays off the highest there is.
  const index = score.index ?? LIMITS.handicapIndex.max;
  const rated = tee.par === null ? null : { ...tee, par: tee.par };
  return {
    CreateDateTime: stampOf(new Date().toISOString()),
    // Partners share a round's id, and each card needs its own.
    ExternalID: `${memberId}-${score.roundId}`,
    HCP: String(Math.round(index * SCALE)),
    CourseHandicap: roundHalfUp(courseHandicap(index, holes.length, rated)),
    Course: { CourseID, ClubID: score.courseId, TeeID },
    Marker: { FullName: marker?.name, UnionID: marker?.memberId },
    Result: {
      Strokes: holes.map(({ strokes, pickedUp }) => (pickedUp ? PICKED_UP : (strokes ?? NOT_PLAYED))),
      IsQualifying: true,
    },
    Round: { HolesPlayed: holes.length, RoundType: GENERAL_PLAY, StartTime: noonOf(score.date) },
    Player: { UnionID: memberId },
  };
}
