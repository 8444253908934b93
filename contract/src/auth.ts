import { LIMITS } from '@parlark/rules/limits';
import { z } from 'zod';
import { user } from './account';
import { done, text } from './common';
import type { RouteTable } from './route';

const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid e-mail address.'));

const { min, max } = LIMITS.passwordLength;
const newPassword = z
  .string('Choose a password.')
  .min(min, `Use at least ${min} characters.`)
  .max(max, `Use at most ${max} characters.`);

const signedIn = z.object({ token: z.string(), user });

export const authRoutes = {
  'POST /auth/signup': {
    summary: 'Create an account and sign in',
    access: 'public',
    body: z.object({ email, password: newPassword, displayName: text(LIMITS.nameLength).optional() }),
    reply: signedIn,
  },
  'POST /auth/login': {
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email, password: z.string('Enter your password.').min(1, 'Enter your password.').max(max) }),
    reply: signedIn,
  },
  'POST /auth/logout': { summary: 'End this sign-in', access: 'play', reply: done },
} satisfies RouteTable;
