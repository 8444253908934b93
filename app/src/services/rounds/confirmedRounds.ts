// The device's copies of rounds as the server last confirmed them. Unsent work never lives here, so any of it can be
// dropped and fetched again. Each round has a small digest beside its record, and only digests are read at start.
import { mergeScores } from '@parlark/rules/round/merge';
import { digestOf, type RoundDigest } from '@parlark/rules/round/played';
import type { HoleScore, RoundRecord } from '@parlark/rules/round/types';
import type { AccountStorage } from '../storage/accountStorage';

export interface ConfirmedRounds {
  digests: ReadonlyMap<string, RoundDigest>;
  /** The whole records that are in memory: those asked for with `load`. */
  records: ReadonlyMap<string, RoundRecord>;
  load(roundId: string): Promise<void>;
  adopt(...records: RoundRecord[]): Promise<void>;
  /** `revision` is the one that these scores made; null when they made none, or more of the same change is to come. */
  adoptScores(roundId: string, scores: HoleScore[], revision: number | null): Promise<void>;
  remove(roundId: string): Promise<void>;
  close(): void;
}

type Update = (held: RoundRecord | undefined) => RoundRecord | undefined;

interface Listeners {
  onChange: (roundIds: string[]) => void;
  onError: (error: unknown) => void;
}

/** Replies and events can overtake each other, so scores merge by their stamps and the rest goes by revision. */
function newerOf(held: RoundRecord | undefined, incoming: RoundRecord): RoundRecord {
  const { round, players, games } = held && held.round.revision > incoming.round.revision ? held : incoming;
  const scores = mergeScores(held?.scores ?? [], incoming.scores);
  return { round, players, games, scores: scores.filter(({ playerId }) => players.some(({ id }) => id === playerId)) };
}

function withScores(held: RoundRecord, scores: HoleScore[], revision: number | null): RoundRecord {
  // After a gap the revision stays behind, which makes the next pull fetch what was missed.
  const round = revision === held.round.revision + 1 ? { ...held.round, revision } : held.round;
  return { ...held, round, scores: mergeScores(held.scores, scores) };
}

export async function openConfirmedRounds(
  storage: AccountStorage,
  userId: string,
  { onChange, onError }: Listeners,
): Promise<ConfirmedRounds> {
  const recordShelf = storage.shelf<RoundRecord>('rounds', ['round', 'players', 'scores', 'games']);
  const digestShelf = storage.shelf<RoundDigest>('digests', ['id', 'revision', 'holes', 'totals', 'group']);
  const [digestIds, recordIds] = await Promise.all([digestShelf.ids(), recordShelf.ids()]);
  const digests = await digestShelf.getMany(digestIds);
  const records = new Map<string, RoundRecord>();
  const wanted = new Set<string>();

  function remember(
    roundId: string,
    record: RoundRecord | undefined,
    digest = record && digestOf(record, userId),
  ): void {
    if (digest) digests.set(roundId, digest);
    else digests.delete(roundId);
    if (record && wanted.has(roundId)) records.set(roundId, record);
    else records.delete(roundId);
  }

  /** Starts from storage, not memory, because another tab may have written since. Screens hear of it all at once. */
  function update(changes: [roundId: string, next: Update][]): Promise<void> {
    return storage.exclusive('rounds', async () => {
      const roundIds = changes.map(([roundId]) => roundId);
      const stored = await recordShelf.getMany(roundIds);
      const rounds = changes.flatMap(([id, next]) => {
        const record = next(stored.get(id) ?? records.get(id));
        const digest = record && digestOf(record, userId);
        return digest ? { id, record, digest } : [];
      });
      const changed = rounds.filter(({ id, record }) => record !== stored.get(id));
      await recordShelf.putMany(changed.map(({ id, record }) => [id, record]));
      await digestShelf.putMany(changed.map(({ id, digest }) => [id, digest]));
      for (const { id, record, digest } of rounds) remember(id, record, digest);
      onChange(roundIds);
    });
  }

  const undigested = recordIds.filter((id) => !digests.has(id));
  for (const [id, record] of await recordShelf.getMany(undigested)) remember(id, record);

  storage.whenFull(() => {
    const spare = [...digests.values()].filter(({ id, status }) => status !== 'in_progress' && !wanted.has(id));
    return recordShelf.remove(...spare.map(({ id }) => id));
  });

  return {
    digests,
    records,
    load(roundId) {
      wanted.add(roundId);
      return records.has(roundId) ? Promise.resolve() : update([[roundId, (held) => held]]);
    },
    adopt: (...incoming) => update(incoming.map((record) => [record.round.id, (held) => newerOf(held, record)])),
    adoptScores: (roundId, scores, revision) =>
      update([[roundId, (held) => held && withScores(held, scores, revision)]]),
    remove: (roundId) =>
      storage.exclusive('rounds', async () => {
        await recordShelf.remove(roundId);
        await digestShelf.remove(roundId);
        remember(roundId, undefined);
        onChange([roundId]);
      }),
    close: digestShelf.onOutsideChange((roundId) => {
      const reread = async (): Promise<void> => {
        remember(roundId, await recordShelf.get(roundId));
        onChange([roundId]);
      };
      storage.exclusive('rounds', reread).catch(onError);
    }),
  };
}
