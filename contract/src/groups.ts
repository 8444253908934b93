import { GENDERS } from '@parlark/rules/golfer';
import { CODE_LENGTH, NOT_A_CODE, tidyCode } from '@parlark/rules/group/inviteCode';
import { z } from 'zod';
import { board, totals } from './boardShapes';
import { byId, done, id, isoDate, isoTime, text } from './common';
import { cardRow, newPlayer, roundView } from './roundShapes';
import type { RouteTable } from './route';

const byPlayer = byId.extend({ playerId: id });
const byCode = z.object({ code: z.string().overwrite(tidyCode).length(CODE_LENGTH, NOT_A_CODE) });

const CODE_TRIES = { requests: 60, seconds: 600 };

const links = z.object({
  invite: z.object({ code: z.string(), expiresAt: isoTime }).nullable(),
  viewToken: z.string().nullable(),
});

const invitation = z.object({ hostName: z.string(), courseName: z.string(), date: isoDate });

const joinChoices = invitation.extend({
  roundId: id,
  ownPlayerId: id.nullable().describe("The caller's card, when they are already in the round"),
  claimable: z.array(z.object({ id, name: z.string(), totals })),
  tees: z.array(z.object({ id, name: z.string(), gender: z.enum(GENDERS).nullable() })),
  whyNoNewCard: z.string().nullable(),
});

const mark = z.union([z.int(), z.literal('X')]);

const scoreChange = z.object({
  id: z.int(),
  roundId: id,
  courseName: z.string(),
  editorName: z.string(),
  hole: cardRow,
  from: mark,
  to: mark.nullable(),
});

export type RoundLinks = z.infer<typeof links>;
export type Invitation = z.infer<typeof invitation>;
export type JoinChoices = z.infer<typeof joinChoices>;
export type ScoreChangeView = z.infer<typeof scoreChange>;

export const groupRoutes = {
  'POST /rounds/:id/players': { summary: 'Add a guest or a golfer', params: byId, body: newPlayer, reply: roundView },
  'DELETE /rounds/:id/players/:playerId': {
    summary: "Remove a guest's card, or a golfer's that has no scores",
    params: byPlayer,
    reply: roundView,
  },
  'POST /rounds/:id/players/:playerId/release': {
    summary: "Take a golfer out of the round, keeping their card as a guest's",
    params: byPlayer,
    reply: roundView,
  },
  'PUT /rounds/:id/players/:playerId/scorer': {
    summary: "Let a golfer keep everyone's score, or stop them",
    params: byPlayer,
    body: z.object({ isScorer: z.boolean() }),
    reply: roundView,
  },
  'POST /rounds/:id/players/:playerId/hand-over': {
    summary: 'Pass the round and its scoring to another golfer',
    params: byPlayer,
    reply: roundView,
  },
  'POST /rounds/:id/accept': { summary: 'Accept a card kept for the caller', params: byId, reply: roundView },
  'POST /rounds/:id/decline': { summary: "Decline a card, which becomes a guest's", params: byId, reply: done },

  'GET /rounds/:id/links': { summary: "The round's invite and view-only link", params: byId, reply: links },
  'POST /rounds/:id/invite': { summary: 'Make an invite, unless one is in force', params: byId, reply: links },
  'DELETE /rounds/:id/invite': { summary: 'Revoke the invite', params: byId, reply: links },
  'POST /rounds/:id/view-link': { summary: 'Make a view-only link, unless there is one', params: byId, reply: links },
  'DELETE /rounds/:id/view-link': { summary: 'Revoke the view-only link', params: byId, reply: links },

  'GET /invites/:code': {
    summary: 'Who an invite is from, and for where',
    access: 'public',
    rate: CODE_TRIES,
    params: byCode,
    reply: invitation,
  },
  'GET /invites/:code/choices': {
    summary: 'The cards and tees open to the holder of an invite',
    rate: CODE_TRIES,
    params: byCode,
    reply: joinChoices,
  },
  'POST /invites/:code/join': {
    summary: "Claim the guest's card that has this id, or else start a new card with it",
    rate: CODE_TRIES,
    params: byCode,
    body: z.object({ playerId: id, teeId: id.nullish() }),
    reply: roundView,
  },
  'GET /leaderboards/:token': {
    summary: 'Names and scores, for the holder of a view-only link',
    access: 'public',
    rate: { requests: 1200, seconds: 60 },
    params: z.object({ token: text({ min: 1, max: 64 }) }),
    reply: board,
  },

  'GET /score-changes': {
    summary: "Changes that others made to the caller's scores, newest first",
    reply: z.object({ changes: z.array(scoreChange) }),
  },
  'POST /score-changes/dismiss': {
    summary: 'Forget changes that the caller has seen',
    body: z.object({ ids: z.array(z.int()).max(100) }),
    reply: done,
  },
} satisfies RouteTable;
