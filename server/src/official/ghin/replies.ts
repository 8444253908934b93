// The parts of GHIN's replies that we read. It drops keys where others send null, and often quotes its numbers.
import { z } from 'zod';

const anId = z.union([z.string(), z.number()]).transform(String);
const figure = z.union([z.number(), z.string().min(1).transform(Number).pipe(z.number())]);
const maybeFigure = figure.nullable().catch(null);

/** An array that drops its invalid rows, so that one incomplete course or tee does not hide the others. */
function keepValidRows<Row>(row: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.array(row.nullable().catch(null)).transform((rows) => rows.filter((parsed) => parsed !== null));
}

/** "+1.2" is better than scratch and "19.1M" was set by a committee. "NH", "WD" and 999 all mean none. */
export function readIndex(shown: string | number | null | undefined): number | null {
  const [, sign, digits] = /^([+-]?)(\d{1,2}(?:\.\d)?)[A-Z]?$/.exec(String(shown).trim()) ?? [];
  if (digits === undefined) return null;
  return sign ? 0 - Number(digits) : Number(digits);
}

export const loginReply = z.object({ token: z.string() });

export const errorsReply = z.object({ errors: z.record(z.string(), z.array(z.string())) });

export const accessesReply = z.object({
  golfers: z
    .array(z.object({ golfer: z.object({ id: anId }), user_access: z.object({ gpa_status: z.string().nullish() }) }))
    .default([]),
});

export const golfersReply = z.object({
  golfers: z.array(
    z.object({
      ghin: anId,
      handicap_index: z.union([z.string(), z.number()]).nullish(),
      is_home_club: z.boolean().nullish(),
    }),
  ),
});

export const coursesReply = z.object({
  courses: keepValidRows(
    z.object({
      CourseID: anId,
      FullName: z.string(),
      City: z.string().nullish(),
      State: z.string().nullish(),
      GeoLocationLatitude: maybeFigure,
      GeoLocationLongitude: maybeFigure,
    }),
  ),
});

export const courseReply = z.object({
  TeeSets: keepValidRows(
    z.object({
      TeeSetRatingId: anId,
      TeeSetRatingName: z.string(),
      Gender: z.string().nullish(),
      TotalPar: maybeFigure,
      Ratings: z.array(z.object({ RatingType: z.string(), CourseRating: maybeFigure, SlopeRating: maybeFigure })),
    }),
  ),
});

export const postedReply = z.object({ score: z.object({ id: anId }) });

const listedScore = z.object({
  id: anId,
  played_at: z.string(),
  course_id: anId.nullish(),
  number_of_holes: figure,
  adjusted_gross_score: figure,
  hole_details: z.array(z.object({ hole_number: figure, raw_score: maybeFigure })).nullish(),
});

export type ListedScore = z.infer<typeof listedScore>;

export const scoresReply = z.object({ scores: z.array(listedScore) });
