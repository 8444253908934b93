import type { RoundView } from '@parlark/contract/roundShapes';
import { requireOwnCard, roundNotFound } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { Database } from '../database/connect';
import { findRoundFigures } from '../handicap/queries';
import { viewOf } from './viewOf';

/** A member's views, with what each round comes to in their handicap record. */
export async function viewsOfRounds(db: Database, records: RoundRecord[], userId: string): Promise<RoundView[]> {
  const anyFinished = records.some(({ players }) => requireOwnCard(players, userId).status !== 'in_progress');
  const figures = anyFinished ? await findRoundFigures(db, userId) : undefined;
  return records.map((record) => viewOf(record, userId, figures?.get(record.round.id)));
}

export async function viewOfRound(db: Database, record: RoundRecord | undefined, userId: string): Promise<RoundView> {
  const [view] = await viewsOfRounds(db, record ? [record] : [], userId);
  if (!view) throw roundNotFound();
  return view;
}
