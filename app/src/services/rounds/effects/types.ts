import type { ParsedOf } from '@parlark/contract/route';
import type { RouteName, routes } from '@parlark/contract/routes';
import type { Actor, RoundRecord } from '@parlark/rules/round/types';

/**
 * What each queued write does to a round until the server confirms it: the same rules function that the server runs.
 * The phone does not run the contract's schemas, so a queued body must spell out what they would fill in.
 */
export type RoundEffects = {
  [Name in RouteName]?: (record: RoundRecord, input: ParsedOf<(typeof routes)[Name]>, actor: Actor) => RoundRecord;
};
