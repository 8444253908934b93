import { freePartOf, needsPro } from '@parlark/rules/games/paid';
import type { Write } from './writes';

/** What a round's picks, presses and animals wait for while its paid games stand refused. */
export const paidGamesOf = (roundId: string): string => `${roundId}/paid games`;

/** A write that was refused for want of Pro, as a free write followed by the paid ones; empty when it has no free part. */
export function splitOffPaidParts(write: Write): Write[] {
  if (write.route !== 'POST /rounds') return [];
  const { id, courseName, games = [] } = write.input.body;
  if (!needsPro(games)) return [];
  return [
    { ...write, input: { body: { ...write.input.body, games: freePartOf(games) } } },
    {
      route: 'PUT /rounds/:id/games',
      input: { params: { id }, body: { games } },
      label: `Your Pro games at ${courseName}`,
      roundId: id,
      creates: paidGamesOf(id),
    },
  ];
}
