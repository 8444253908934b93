// GolfBox, as it runs the Danish Golf Union's database. It has no call that lists a member's scores.
import { nameKey } from '@parlark/rules/course/nameKey';
import { plainMemberId } from '@parlark/rules/official/platforms';
import { z } from 'zod';
import { parseSettings, type Environment } from '../../settings';
import { PlatformRefusal, PlatformUnreached, type HandicapPlatform, type Member } from '../platform';
import { JSON_HEADERS, isUnauthorised, readReply, sendToPlatform } from '../request';
import { createAuthorisation } from './authorisation';
import { golfBoxSettings } from './settings';
import { clubsReply, coursesReply, golferReply, scorecardOf, teesInForce } from './wire';

/** Inactive, suspended and unallocated. */
const STATUSES_WITHOUT_INDEX = [2, 8, 9];

export function createGolfBox(environment: Environment): HandicapPlatform {
  const settings = parseSettings(golfBoxSettings, environment);
  const { link, redeem, tokenOf } = createAuthorisation(settings);
  const account = Buffer.from(`${settings.GOLFBOX_USERNAME}:${settings.GOLFBOX_PASSWORD}`).toString('base64');

  async function send(member: Member, path: string, body?: object): Promise<Response> {
    const headers = { ...JSON_HEADERS, Authorization: `Basic ${account}`, Token: (await tokenOf(member)) ?? '' };
    const method = body ? 'POST' : 'GET';
    return sendToPlatform(settings.GOLFBOX_API_URL + path, { method, headers, body: JSON.stringify(body) });
  }

  return {
    link,
    redeem,

    async fetchIndex(member) {
      if (!(await tokenOf(member))) return { status: 'pending' };
      const response = await send(member, '/clubs/Golfer_ByAccessToken');
      if (isUnauthorised(response)) {
        // A wrong password of our own gets the same answer, and must not end every golfer's link.
        await readReply(await send(member, '/Clubs'), clubsReply);
        return { status: 'ended', problem: 'GolfBox no longer accepts your approval.' };
      }
      const golfer = await readReply(response, golferReply);
      if (!golfer.Memberships.some(({ UnionID }) => plainMemberId(UnionID) === member.memberId)) {
        return { status: 'ended', problem: `That GolfBox account is not member ${member.memberId}.` };
      }
      const hasIndex = !STATUSES_WITHOUT_INDEX.includes(golfer.HandicapStatus);
      return { status: 'linked', index: hasIndex ? golfer.Handicap : null };
    },

    // Clubs stand in for courses, since a club's courses and their tees come in one call.
    async findCourses(member, name) {
      const words = nameKey(name).split(' ');
      const clubs = await readReply(await send(member, '/Clubs'), clubsReply);
      return clubs
        .map((club) => ({ club, shared: words.filter((word) => nameKey(club.Name).includes(word)).length }))
        .filter(({ shared }) => shared > 0)
        .sort((a, b) => b.shared - a.shared)
        .map(({ club }) => ({ id: club.ID, name: club.Name, place: club.City ?? null, point: null }));
    },

    async findTees(member, clubId, date) {
      const response = await send(member, `/Clubs/${encodeURIComponent(clubId)}/Courses?active=1`);
      return teesInForce(await readReply(response, coursesReply), date);
    },

    async postScore(member, score) {
      const response = await send(member, '/Clubs/Members/ExchangedScorecards', [scorecardOf(member.memberId, score)]);
      if (isUnauthorised(response)) throw new PlatformUnreached(`HTTP ${response.status}`);
      if (response.status === 400) throw new PlatformRefusal('GolfBox could not read this scorecard.');
      await readReply(response, z.unknown());
      return score.roundId;
    },
  };
}
