import { hash as digest, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE } from '@parlark/rules/credentials';
import { invalidField } from '@parlark/rules/refusal';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { HttpError } from '../http/errors';
import type { Mail } from '../mail/mailer';
import { mailedCodes } from './tables';

type Purpose = (typeof mailedCodes.$inferSelect)['purpose'];

/** With five tries at each code, these hold a guesser to one chance in 10,000 a day. */
const CODES_TO_ONE_ADDRESS = {
  'codes at once': { requests: 5, seconds: 15 * 60 },
  'codes in a day': { requests: 20, seconds: 24 * 60 * 60 },
};

const WORDING: Record<Purpose, { name: string; use: string; ifNotYou: string }> = {
  signIn: {
    name: 'sign-in code',
    use: 'sign in or set a new password',
    ifNotYou: 'If you did not ask for it, there is nothing to do. Never pass a code on to anyone.',
  },
  confirm: {
    name: 'confirmation code',
    use: 'confirm your e-mail address',
    ifNotYou: 'If you did not sign up, someone mistyped their address. Never pass a code on to anyone.',
  },
};

export function codesSentTo(email: string): SQL {
  return eq(mailedCodes.emailHash, digest('sha256', email));
}

/** Stores a new code in place of the last, and returns the mail that carries it. */
export async function issueCode({ db, limiter }: Context, email: string, purpose: Purpose): Promise<Mail> {
  for (const [action, limit] of Object.entries(CODES_TO_ONE_ADDRESS)) await limiter.consume(action, email, limit);
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const expiresAt = new Date(Date.now() + CODE.minutes * 60_000).toISOString();
  const fresh = { codeHash: await hash(code), tries: 0, expiresAt };
  await db
    .insert(mailedCodes)
    .values({ emailHash: digest('sha256', email), purpose, ...fresh })
    .onConflictDoUpdate({ target: [mailedCodes.emailHash, mailedCodes.purpose], set: fresh });

  const { name, use, ifNotYou } = WORDING[purpose];
  const lines = [
    `Enter this code in Parlark to ${use}:`,
    code,
    `It works once, for ${CODE.minutes} minutes.`,
    ifNotYou,
  ];
  return { to: email, subject: `${code} is your Parlark ${name}`, text: lines.join('\n\n') };
}

export async function mailCode(context: Context, email: string, purpose: Purpose): Promise<void> {
  await context.services.mailer.send(await issueCode(context, email, purpose)).catch((error: unknown) => {
    if (error instanceof HttpError) throw error;
    context.log.error({ error }, 'mailing a code');
    throw new HttpError(503, 'unavailable', 'The e-mail could not be sent. Check the address, or try again shortly.');
  });
}

/** Spends a code and runs `use` in the same transaction, so that the code is still good if `use` refuses. */
export async function redeemCode<Result>(
  db: Database,
  { email, purpose, code }: { email: string; purpose: Purpose; code: string },
  use: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const spent = invalidField('code', 'That code no longer works. Ask for a new one.');
  const latest = and(codesSentTo(email), eq(mailedCodes.purpose, purpose));
  // A try is counted before it is judged, so that guesses sent at the same moment get five between them.
  const [held] = await db
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} + 1` })
    .where(and(latest, lt(mailedCodes.tries, CODE.tries), gt(mailedCodes.expiresAt, new Date().toISOString())))
    .returning();
  if (!held) throw spent;
  if (!(await verify(held.codeHash, code))) throw invalidField('code', 'That isn’t the code in our latest e-mail.');

  const thisCode = and(latest, eq(mailedCodes.codeHash, held.codeHash));
  await db
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} - 1` })
    .where(thisCode);
  return db.transaction(async (tx) => {
    if ((await tx.delete(mailedCodes).where(thisCode)).rowCount === 0) throw spent;
    return use(tx);
  });
}
