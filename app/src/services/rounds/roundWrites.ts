// The writes to a round that more than one part of the app makes.
import type { Round } from '@parlark/rules/round/types';
import type { RoundWrite } from './roundBook';

type NamedRound = Pick<Round, 'id' | 'courseName'>;

export function finishingWrite({ id, courseName }: NamedRound, { isForAll }: { isForAll: boolean }): RoundWrite {
  const route = isForAll ? 'POST /rounds/:id/complete' : 'POST /rounds/:id/complete-own';
  return { route, input: { params: { id } }, label: `Finishing your round at ${courseName}`, roundId: id };
}

export function postingWrite({ id, courseName }: NamedRound): RoundWrite {
  const label = `Posting your round at ${courseName}`;
  return { route: 'POST /rounds/:id/post', input: { params: { id } }, label, roundId: id };
}
