import { LIMITS } from '@parlark/rules/limits';
import type { Api } from '../api/client';
import type { AccountStorage } from '../storage/accountStorage';
import type { ConfirmedRounds } from './confirmedRounds';

interface PullParts {
  api: Api;
  storage: AccountStorage;
  confirmed: ConfirmedRounds;
}

/** Takes turns with the outbox, so that a reply from before a deletion cannot arrive after it. */
export function fetchRounds({ api, storage, confirmed }: PullParts, ids: string[]): Promise<void> {
  return storage.exclusive('sync', async () => {
    const { rounds } = await api('GET /rounds/batch', { query: { ids: ids.join(',') } });
    await confirmed.adopt(...rounds);
    for (const id of ids) if (!rounds.some(({ round }) => round.id === id)) await confirmed.remove(id);
  });
}

/** Compares revisions with the server and fetches what differs, which also mends anything missed or damaged. */
export async function pullRounds(parts: PullParts): Promise<void> {
  const { digests } = parts.confirmed;
  const { rounds } = await parts.api('GET /rounds', {});
  const listed = new Set(rounds.map(({ id }) => id));
  const differing = [
    ...[...digests.keys()].filter((id) => !listed.has(id)),
    ...rounds.filter(({ id, revision }) => revision > (digests.get(id)?.revision ?? 0)).map(({ id }) => id),
  ];
  while (differing.length > 0) await fetchRounds(parts, differing.splice(0, LIMITS.roundsPerRequest.max));
}
