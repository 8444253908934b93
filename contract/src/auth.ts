import { problemWith } from '@parlark/rules/credentials';
import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { user, userReply } from './account';
import { byId, done, id, isoTime, text } from './common';
import type { RouteTable } from './route';

function typed(problemOf: (value: string) => string | undefined): z.ZodString {
  return z.string(problemOf('')).superRefine((value, context) => {
    const problem = problemOf(value);
    if (problem) context.addIssue(problem);
  });
}

const email = typed(problemWith.email).trim().toLowerCase().pipe(z.email('Enter a valid e-mail address.'));
const password = typed(problemWith.password);
const newPassword = typed(problemWith.newPassword);
const code = typed(problemWith.code).trim();

const signingIn = z.object({
  email,
  deviceName: text(LIMITS.nameLength).optional().describe('Read from the User-Agent header when absent'),
});

const signedIn = z.object({ token: z.string(), user });

const signedInDevice = z.object({
  id,
  name: z.string(),
  isWatch: z.boolean(),
  isCurrent: z.boolean(),
  createdAt: isoTime,
  lastSeenAt: isoTime,
});

export type SignedIn = z.infer<typeof signedIn>;
export type SignedInDevice = z.infer<typeof signedInDevice>;

/** A whole society may sign up over one clubhouse's Wi-Fi. Each e-mail address has far tighter limits of its own. */
const ONE_NETWORK = { requests: 200, seconds: 15 * 60 };

export const authRoutes = {
  'POST /auth/signup': {
    summary: 'Create an account, sign in, and mail a code that confirms the address',
    access: 'public',
    rate: ONE_NETWORK,
    body: signingIn.extend({ password: newPassword, displayName: text(LIMITS.nameLength).optional() }),
    reply: signedIn,
  },
  'POST /auth/login': {
    summary: 'Sign in with a password',
    access: 'public',
    rate: ONE_NETWORK,
    body: signingIn.extend({ password }),
    reply: signedIn,
  },
  'POST /auth/code/request': {
    summary: 'Mail a one-time code, whether or not the address has an account',
    access: 'public',
    rate: ONE_NETWORK,
    body: z.object({ email }),
    reply: done,
  },
  'POST /auth/code/verify': {
    summary: 'Sign in or up with a code. A password given replaces the old one; an unconfirmed account must give one',
    access: 'public',
    rate: ONE_NETWORK,
    body: signingIn.extend({ code, password: newPassword.optional() }),
    reply: signedIn,
  },
  'POST /auth/logout': { summary: 'End this sign-in', access: 'play', reply: done },
  'PUT /me/email': {
    summary: 'Correct an address that has not been confirmed, and mail it a code',
    rate: { requests: 5, seconds: 3600 },
    body: z.object({ email, password }),
    reply: userReply,
  },
  'POST /me/email/code': { summary: 'Mail a new code that confirms the address', reply: done },
  'POST /me/email/confirm': { summary: 'Confirm the address', body: z.object({ code }), reply: userReply },
  'PUT /me/password': {
    summary: 'Change the password, and end every other sign-in',
    body: z.object({ currentPassword: password, password: newPassword }),
    reply: done,
  },
  'POST /me/password/reset': {
    summary: 'Set the password with a sign-in code, and end every other sign-in',
    body: z.object({ code, password: newPassword }),
    reply: userReply,
  },
  'GET /me/devices': {
    summary: 'Where the caller is signed in',
    reply: z.object({ devices: z.array(signedInDevice) }),
  },
  'DELETE /me/devices': { summary: 'End every sign-in but this one', reply: done },
  'DELETE /me/devices/:id': { summary: 'End one sign-in', params: byId, reply: done },
} satisfies RouteTable;
