import { ownFirst, shortName } from '@parlark/rules/names';
import { cardOf, type Card } from '@parlark/rules/round/card';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useAccount } from '../../contexts/appContexts';

export interface Column extends Card {
  name: string;
}

/** Everyone's card, the golfer's first. On a picture that others will see, the golfer has a name and is not "You". */
export function useColumns(record: RoundRecord, { isForOthers = false } = {}): Column[] {
  const { userId } = useAccount();
  return ownFirst(record.players, userId).map((player) => ({
    ...cardOf(record, player),
    name: shortName(player, record.players, isForOthers ? '' : userId),
  }));
}
