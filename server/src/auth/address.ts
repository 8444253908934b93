import type { User } from '@parlark/rules/golfer';
import { Refusal, invalidField } from '@parlark/rules/refusal';
import { and, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { issueCode } from './codes';
import { withPassword } from './passwords';
import type { Caller } from './sessions';

export function addressTaken(): Refusal {
  const message = 'This address already has an account. Sign in to that one instead.';
  return new Refusal('conflict', message, { email: message });
}

/** Slow or failing mail never keeps a golfer off the tee; Home offers a new code. */
export async function askToConfirmAddress(context: Context, email: string): Promise<void> {
  const noteFailure = (error: unknown): void => context.log.warn({ error }, 'mailing a confirmation code');
  const mail = await issueCode(context, email, 'confirm').catch(noteFailure);
  if (mail) context.services.mailer.send(mail).catch(noteFailure);
}

/** A code proves only the address it went to, which may have been corrected since. */
export async function confirmAddress(tx: Database, { user }: Caller): Promise<{ user: User }> {
  const proven = and(eq(users.id, user.id), eq(users.email, user.email));
  const { rowCount } = await tx.update(users).set({ emailConfirmed: true }).where(proven);
  if (rowCount === 0) throw invalidField('code', 'That code was for your old address.');
  return { user: { ...user, emailConfirmed: true } };
}

export async function correctAddress(
  context: Context,
  { user }: Caller,
  { email, password }: { email: string; password: string },
): Promise<{ user: User }> {
  const corrected = await withPassword(context, { email: user.email, password }, async (tx, row) => {
    if (row.emailConfirmed) throw new Refusal('conflict', 'Your address is already confirmed.');
    if (email !== row.email && (await tx.$count(users, eq(users.email, email))) > 0) throw addressTaken();
    await tx.update(users).set({ email }).where(eq(users.id, row.id));
    return { user: { ...user, email } };
  });
  if (!corrected) throw invalidField('password', 'That isn’t your password.');
  await askToConfirmAddress(context, email);
  return corrected;
}
