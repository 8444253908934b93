// The USGA's GHIN, under a Golfer Product Access agreement: we log in as the vendor, and the golfer consents by e-mail.
import { tellingWords } from '@parlark/rules/course/words';
import { GENDERS } from '@parlark/rules/golfer';
import type { OfficialCourse, OfficialTee } from '@parlark/rules/official/types';
import { z } from 'zod';
import type { Environment } from '../../settings';
import { PlatformRefusal, type HandicapPlatform } from '../platform';
import { accessesReply, courseReply, coursesReply, golfersReply, postedReply, readIndex, scoresReply } from './replies';
import { isSameScore, scoreRequest } from './scores';
import { createGhinSession, type GhinCall } from './session';

const SIDES: Record<string, { side: string; nine: number | null } | undefined> = {
  Total: { side: 'All18', nine: null },
  Front: { side: 'F9', nine: 0 },
  Back: { side: 'B9', nine: 1 },
};

const FIRST_PAGE = { page: '1', per_page: '100' };

const withQuery = (path: string, query: Record<string, string>): string =>
  `${path}?${new URLSearchParams(query).toString()}`;

async function consentOf(call: GhinCall, memberId: string): Promise<string | null> {
  const path = withQuery('/users/accesses.json', { golfer_id: memberId, ...FIRST_PAGE });
  const { golfers } = await call('GET', path, accessesReply);
  return golfers.find(({ golfer }) => golfer.id === memberId)?.user_access.gpa_status ?? null;
}

/** A golfer has a row for each of their clubs. */
async function findGolfer(call: GhinCall, memberId: string): Promise<{ index: number | null } | undefined> {
  const query = { golfer_id: memberId, ...FIRST_PAGE, sorting_criteria: 'last_name_first_name', order: 'asc' };
  const { golfers } = await call('GET', withQuery('/golfers/search.json', query), golfersReply);
  const rows = golfers.filter(({ ghin }) => ghin === memberId);
  const row = rows.find(({ is_home_club }) => is_home_club) ?? rows[0];
  return row && { index: readIndex(row.handicap_index) };
}

async function searchCourses(call: GhinCall, name: string): Promise<OfficialCourse[]> {
  const { courses } = await call('GET', withQuery('/crsCourseMethods.asmx/SearchCourses.json', { name }), coursesReply);
  return courses.map(({ CourseID, FullName, City, State, GeoLocationLatitude: lat, GeoLocationLongitude: lng }) => ({
    id: CourseID,
    name: FullName,
    place: [City, State].filter(Boolean).join(', ') || null,
    point: lat && lng ? { lat, lng } : null,
  }));
}

async function teesOf(call: GhinCall, courseId: string): Promise<OfficialTee[]> {
  const path = withQuery('/crsCourseMethods.asmx/GetCourseDetails.json', { course_id: courseId });
  return (await call('GET', path, courseReply)).TeeSets.flatMap((teeSet) =>
    teeSet.Ratings.flatMap(({ RatingType, CourseRating: rating, SlopeRating: slope }) => {
      const holes = SIDES[RatingType];
      if (!holes || !rating || !slope) return [];
      return {
        id: `${teeSet.TeeSetRatingId}:${holes.side}`,
        name: teeSet.TeeSetRatingName,
        layout: null,
        gender: GENDERS.find((gender) => gender === teeSet.Gender?.toLowerCase()) ?? null,
        nine: holes.nine,
        rating,
        slope,
        par: holes.nine === null ? teeSet.TotalPar : null,
      };
    }),
  );
}

export function createGhin(environment: Environment): HandicapPlatform {
  const call = createGhinSession(environment);

  async function unlink({ memberId }: { memberId: string }): Promise<void> {
    await call('DELETE', `/users/golfers/${memberId}/revoke_golfer_product_access.json`, z.unknown());
  }

  return {
    async link({ memberId, email }) {
      if (!(await findGolfer(call, memberId))) throw new PlatformRefusal('GHIN has no golfer with this number.');
      // Consent is given to the vendor, not to one of our accounts, so one left over from another must not count.
      if ((await consentOf(call, memberId)) === 'approved') await unlink({ memberId });
      await call('POST', `/users/golfers/${memberId}/request_golfer_product_access.json`, z.unknown(), { email });
      return { approvalUrl: null, secret: null };
    },

    unlink,

    async fetchIndex({ memberId }) {
      const consent = await consentOf(call, memberId);
      if (consent === 'pending') return { status: 'pending' };
      if (consent !== 'approved') return { status: 'ended', problem: 'GHIN does not have your consent for Parlark.' };
      return { status: 'linked', index: (await findGolfer(call, memberId))?.index ?? null };
    },

    // The full name rarely stands letter for letter in GHIN's, so the search widens until something is found.
    async findCourses(_member, name) {
      const words = tellingWords(name);
      for (const phrase of new Set([name, words.slice(0, 2).join(' '), words[0]])) {
        const courses = phrase ? await searchCourses(call, phrase) : [];
        if (courses.length > 0) return courses;
      }
      return [];
    },

    findTees: (_member, courseId) => teesOf(call, courseId),

    async findScores({ memberId }, score) {
      const query = { golfer_id: memberId, from_date_played: score.date, to_date_played: score.date };
      const path = withQuery('/scores.json', { ...query, limit: '100', offset: '0' });
      const { scores } = await call('GET', path, scoresReply);
      return scores.filter((listed) => isSameScore(listed, score)).map(({ id }) => id);
    },

    async postScore({ memberId }, score) {
      const { path, body } = scoreRequest(memberId, score);
      return (await call('POST', path, postedReply, body)).score.id;
    },
  };
}
