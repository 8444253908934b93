import { randomBytes, randomInt } from 'node:crypto';
import type { RoundLinks } from '@parlark/contract/groups';
import { CODE_ALPHABET, CODE_LENGTH, INVITE_HOURS } from '@parlark/rules/group/inviteCode';
import { requireOwner, roundNotFound } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connect';
import { findRecords } from '../rounds/queries';
import { changeRound } from '../rounds/save';
import { roundLinks } from './tables';

type LinkChanges = Partial<Omit<typeof roundLinks.$inferInsert, 'roundId'>>;

export const NO_INVITE: LinkChanges = { inviteCode: null, inviteExpiresAt: null };

export function newInvite(): LinkChanges {
  const inviteCode = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return { inviteCode, inviteExpiresAt: new Date(Date.now() + INVITE_HOURS * 3_600_000).toISOString() };
}

export function newViewLink(): LinkChanges {
  return { viewToken: randomBytes(16).toString('hex') };
}

async function findLinks(db: Database, roundId: string): Promise<RoundLinks> {
  const [row] = await db.select().from(roundLinks).where(eq(roundLinks.roundId, roundId));
  const [code, expiresAt] = [row?.inviteCode, row?.inviteExpiresAt];
  const invite = code && expiresAt && expiresAt > new Date().toISOString() ? { code, expiresAt } : null;
  return { invite, viewToken: row?.viewToken ?? null };
}

export async function findOwnLinks(db: Database, roundId: string, userId: string): Promise<RoundLinks> {
  const [record] = await findRecords(db, [roundId]);
  if (!record) throw roundNotFound();
  requireOwner(record, userId);
  return findLinks(db, roundId);
}

export async function saveLinks(db: Database, roundId: string, changes: LinkChanges): Promise<void> {
  await db
    .insert(roundLinks)
    .values({ roundId, ...changes })
    .onConflictDoUpdate({ target: roundLinks.roundId, set: changes });
}

/** Under the round's lock, so that two requests at once agree on one code. */
export async function changeLinks(
  db: Database,
  roundId: string,
  userId: string,
  change: (current: RoundLinks) => LinkChanges | null,
): Promise<RoundLinks> {
  await changeRound(db, roundId, async (record, tx) => {
    requireOwner(record, userId);
    const changes = change(await findLinks(tx, roundId));
    if (changes) await saveLinks(tx, roundId, changes);
    return record;
  });
  return findLinks(db, roundId);
}

async function findLinkedRound(db: Database, which: SQL | undefined): Promise<RoundRecord | undefined> {
  const [link] = await db.select({ roundId: roundLinks.roundId }).from(roundLinks).where(which);
  return link && (await findRecords(db, [link.roundId]))[0];
}

export function findRoundByInvite(db: Database, code: string): Promise<RoundRecord | undefined> {
  const isInForce = gt(roundLinks.inviteExpiresAt, new Date().toISOString());
  return findLinkedRound(db, and(eq(roundLinks.inviteCode, code), isInForce));
}

export function findRoundByViewLink(db: Database, token: string): Promise<RoundRecord | undefined> {
  return findLinkedRound(db, eq(roundLinks.viewToken, token));
}
