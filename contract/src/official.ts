import { GENDERS } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import {
  HANDICAP_SYSTEMS,
  LINK_STATUSES,
  type HandicapLink,
  type OfficialCourse,
  type OfficialTee,
} from '@parlark/rules/official/types';
import { z } from 'zod';
import { byId, isoDate, isoTime, point, text } from './common';
import { roundView } from './roundShapes';
import type { RouteTable } from './route';

const system = z.enum(HANDICAP_SYSTEMS);
const memberId = text({ min: 1, max: 20 });
const platformId = z.string().regex(/^[\w:-]{1,120}$/, 'Must be an id that the platform gave.');
const marker = z.object({ name: text(LIMITS.nameLength), memberId });

export const handicapLink = z.object({
  system,
  memberId,
  status: z.enum(LINK_STATUSES),
  index: z.number().nullable(),
  lastSyncAt: isoTime.nullable(),
  problem: z.string().nullable(),
  approvalUrl: z.string().nullable(),
}) satisfies z.ZodType<HandicapLink>;

const linkReply = z.object({
  link: handicapLink.nullable(),
  available: z.array(system).describe('The platforms that this server is set up for'),
});

const course = z.object({
  id: platformId,
  name: z.string(),
  place: z.string().nullable(),
  point: point.nullable(),
}) satisfies z.ZodType<OfficialCourse>;

const tee = z.object({
  id: platformId,
  name: z.string(),
  layout: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  nine: z.int().nullable(),
  rating: z.number(),
  slope: z.number(),
  par: z.int().nullable(),
}) satisfies z.ZodType<OfficialTee>;

const postingAnswers = z.object({
  tee: z.object({ courseId: platformId, teeId: platformId }).optional(),
  marker: marker.optional(),
  arrived: z.boolean().optional().describe('Whether an unconfirmed score is on the official record'),
});

export type PostingAnswers = z.infer<typeof postingAnswers>;

/** Each of these calls the platform. */
const rate = { requests: 30, seconds: 60 };

export const officialRoutes = {
  'GET /official/link': { summary: "The caller's link to an official handicap platform", reply: linkReply },
  'PUT /official/link': {
    summary: 'Start linking a member id; the golfer then approves it with the platform',
    rate: { requests: 10, seconds: 3600 },
    body: z.object({ system, memberId, returnTo: z.enum(['web', 'app']).default('web') }),
    reply: linkReply,
  },
  'POST /official/link/approval': {
    summary: "Hand in what the platform's approval page sent back",
    rate,
    body: z.object({ code: text({ min: 1, max: 2000 }).nullable(), state: text({ min: 1, max: 200 }) }),
    reply: linkReply,
  },
  'POST /official/link/sync': { summary: 'Ask the platform for the state and index now', rate, reply: linkReply },
  'DELETE /official/link': { summary: 'Revoke the link', rate, reply: linkReply },
  'GET /official/courses': {
    summary: "Search the linked platform's courses by name",
    rate,
    query: z.object({ q: text(LIMITS.courseNameLength) }),
    reply: z.object({ courses: z.array(course) }),
  },
  'GET /official/tees': {
    summary: "A platform course's tees on a date",
    rate,
    query: z.object({ courseId: platformId, date: isoDate }),
    reply: z.object({ tees: z.array(tee) }),
  },
  'GET /official/markers': { summary: "The caller's latest markers", reply: z.object({ markers: z.array(marker) }) },
  'POST /rounds/:id/post/answers': {
    summary: 'Answer what a post is waiting for, and carry on with it',
    rate,
    params: byId,
    body: postingAnswers,
    reply: roundView,
  },
} satisfies RouteTable;
