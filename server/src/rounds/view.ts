import type { RoundView } from '@parlark/contract/roundShapes';
import { findOwnCard, requireOwnCard, roundNotFound } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { Database } from '../database/connect';
import { findHandicap } from '../handicap/queries';
import { findRecords } from './queries';
import { viewOf } from './viewOf';

/** A member's views, with what each round comes to in their handicap record. */
async function viewsOfRounds(db: Database, records: RoundRecord[], userId: string): Promise<RoundView[]> {
  const anyFinished = records.some(({ players }) => requireOwnCard(players, userId).status !== 'in_progress');
  const figures = anyFinished ? await findHandicap(db, userId, 'figures') : [];
  return records.map((record) => viewOf(record, userId, figures));
}

/** Omits the ids in `roundIds` that do not exist, or in which `userId` has no card. */
export async function findRoundViews(db: Database, roundIds: readonly string[], userId: string): Promise<RoundView[]> {
  const visible = (await findRecords(db, roundIds)).filter(({ players }) => findOwnCard(players, userId));
  return viewsOfRounds(db, visible, userId);
}

export async function viewOfRound(db: Database, record: RoundRecord | undefined, userId: string): Promise<RoundView> {
  const [view] = await viewsOfRounds(db, record ? [record] : [], userId);
  if (!view) throw roundNotFound();
  return view;
}
