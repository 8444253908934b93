import type { ProStanding } from '@parlark/rules/pro';
import type { RoundRecord } from '@parlark/rules/round/types';
import { requirePro } from '../subscriptions/requirePro';

export function requireGamesPaidFor({ round, games }: RoundRecord, owner: ProStanding): void {
  if (games.length > 1) requirePro(owner, 'games', round.startedAt);
}
