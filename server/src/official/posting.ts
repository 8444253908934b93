import { postCard } from '@parlark/rules/round/lifecycle';
import type { Actor, RoundRecord } from '@parlark/rules/round/types';
import type { Database } from '../database/connect';

export function postAndQueue(_tx: Database, record: RoundRecord, actor: Actor): Promise<RoundRecord> {
  return Promise.resolve(postCard(record, actor, false));
}
