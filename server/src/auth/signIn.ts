import type { SignedIn, authRoutes } from '@parlark/contract/auth';
import { UNNAMED } from '@parlark/rules/golfer';
import { LIMITS } from '@parlark/rules/limits';
import { invalidField } from '@parlark/rules/refusal';
import Bowser from 'bowser';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import { profileOf } from '../account/profile';
import { users, type UserRow } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Checked } from '../http/handlers';
import { addressTaken, askToConfirmAddress } from './address';
import { redeemCode } from './codes';
import { forgiveGuesses, hashNewPassword, withPassword } from './passwords';
import { endSessions, openSession } from './sessions';
import { sessions } from './tables';

type Asked<Name extends keyof typeof authRoutes> = Checked<(typeof authRoutes)[Name]>;

const LONGEST_USER_AGENT = 300;

function browserNameOf({ headers }: Request): string {
  const { browser, os } = Bowser.parse(headers['user-agent']?.slice(0, LONGEST_USER_AGENT) || 'unknown');
  return [browser.name, os.name].filter(Boolean).join(' on ').slice(0, LIMITS.nameLength.max) || 'Unknown device';
}

async function admit(
  db: Database,
  row: UserRow,
  { body, request }: { body: { deviceName?: string }; request: Request },
): Promise<SignedIn> {
  const deviceName = body.deviceName ?? browserNameOf(request);
  return { token: await openSession(db, { userId: row.id, scope: 'full', deviceName }), user: profileOf(row) };
}

export async function signUp(context: Context, asked: Asked<'POST /auth/signup'>): Promise<SignedIn> {
  const { email, password, displayName = UNNAMED } = asked.body;
  const values = { email, displayName, passwordHash: await hashNewPassword(password, email) };
  const [row] = await context.db.insert(users).values(values).onConflictDoNothing().returning();
  if (!row) throw addressTaken();
  await askToConfirmAddress(context, email);
  return admit(context.db, row, asked);
}

export async function signInByPassword(context: Context, asked: Asked<'POST /auth/login'>): Promise<SignedIn> {
  const signedIn = await withPassword(context, asked.body, (tx, row) => admit(tx, row, asked));
  if (!signedIn) throw new HttpError(401, 'wrong_credentials', 'That e-mail address and password do not match.');
  return signedIn;
}

export async function signInByCode(context: Context, asked: Asked<'POST /auth/code/verify'>): Promise<SignedIn> {
  const { email, code, password } = asked.body;
  const passwordHash = password === undefined ? undefined : await hashNewPassword(password, email);
  const proven = { emailConfirmed: true, passwordHash };

  const signedIn = await redeemCode(context.db, { email, purpose: 'signIn', code }, async (tx) => {
    // Whoever chose an unconfirmed account's password may not own the address, so it opens only with a new one.
    const [row] = await tx
      .insert(users)
      .values({ email, displayName: UNNAMED, ...proven })
      .onConflictDoUpdate({
        target: users.email,
        set: proven,
        setWhere: passwordHash ? undefined : eq(users.emailConfirmed, true),
      })
      .returning();
    if (!row) throw invalidField('password', 'This address was never confirmed, so choose a new password.');
    if (passwordHash) await endSessions(tx, eq(sessions.userId, row.id));
    return admit(tx, row, asked);
  });
  await forgiveGuesses(context, email);
  return signedIn;
}
