import { hash, verify } from '@node-rs/argon2';
import { invalidField } from '@parlark/rules/refusal';
import { eq } from 'drizzle-orm';
import { users, type UserRow } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';

const GUESSES = { requests: 10, seconds: 15 * 60 };

export async function hashNewPassword(password: string, email: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const typed = password.toLowerCase();
  if (dictionary['passwords-common'].includes(typed) || typed === email || /^parlark\d*$/.test(typed)) {
    throw invalidField('password', 'That one is too easy to guess. Try a few words together.');
  }
  return hash(password);
}

export function forgiveGuesses({ limiter }: Context, email: string): Promise<void> {
  return limiter.reset('password guesses', email, GUESSES);
}

/** The account that this password opens. An unknown address is counted the same, and takes as long, as a known one. */
async function findByPassword(context: Context, email: string, password: string): Promise<UserRow | null> {
  await context.limiter.consume('password guesses', email, GUESSES);
  const [row] = await context.db.select().from(users).where(eq(users.email, email));
  if (!row?.passwordHash) return hash(password).then(() => null);
  if (!(await verify(row.passwordHash, password))) return null;
  await forgiveGuesses(context, email);
  return row;
}

/** Runs `use` if the password is right, and has not been replaced in the time it took to check. */
export async function withPassword<Result>(
  context: Context,
  { email, password }: { email: string; password: string },
  use: (tx: Database, row: UserRow) => Promise<Result>,
): Promise<Result | null> {
  const checked = await findByPassword(context, email, password);
  if (!checked) return null;
  return context.db.transaction(async (tx) => {
    const [row] = await tx.select().from(users).where(eq(users.id, checked.id)).for('no key update');
    return row?.passwordHash === checked.passwordHash ? use(tx, row) : null;
  });
}
