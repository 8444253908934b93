import { withPlayer } from '../round/lifecycle';
import type { Player, RoundRecord } from '../round/types';

export type OfficialState = NonNullable<Player['official']>;

/** A card stays completed until the platform has accepted it. */
export function withOfficialState(record: RoundRecord, card: Player, official: OfficialState): RoundRecord {
  return withPlayer(record, { ...card, official, status: official.state === 'accepted' ? 'posted' : 'completed' });
}
