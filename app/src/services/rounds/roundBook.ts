// The one way in to a golfer's rounds. A change is a write in the outbox, and nothing else, until the server confirms it.
import { requirePlayer, roundNotFound } from '@parlark/rules/round/access';
import { BLANK_VALUES } from '@parlark/rules/round/merge';
import type { NewRound } from '@parlark/rules/round/start';
import type { Cell, RoundRecord, ScoreChanges, ScoreValues } from '@parlark/rules/round/types';
import type { StoreApi } from 'zustand/vanilla';
import { createSerially } from '../../utils/serially';
import type { Api } from '../api/client';
import type { AccountStorage } from '../storage/accountStorage';
import type { Device } from '../sync/device';
import type { Outbox } from '../sync/outbox';
import type { QueuedWrite, SentWrite, Write } from '../sync/writes';
import { openConfirmedRounds, type ConfirmedRounds } from './confirmedRounds';
import { applyWrite } from './pendingWrites';
import { fetchRounds, pullRounds } from './pullRounds';
import { createShownRounds, type RoundsState } from './shownRounds';

/** A function sees the hole as every earlier tap left it, however fast they came. */
export type CellEdit = Cell & { changes: ScoreChanges | ((current: ScoreValues) => ScoreChanges) };

export type RoundWrite = Write & { roundId: string };

export interface RoundBook {
  state: StoreApi<RoundsState>;
  /** Brings a round's whole record into `state`, from the device or else the server. */
  open(roundId: string): Promise<RoundRecord>;
  /** The request must carry the course's name, and each player's name and tee, so that it can be played offline. */
  start(request: NewRound): Promise<void>;
  score(roundId: string, edits: CellEdit[]): Promise<void>;
  /** Queues any other change. Rejects, and queues nothing, when the rules refuse it. */
  change(write: RoundWrite): Promise<void>;
  /** Catches up with the server on every round, or on one. */
  pull(roundId?: string): Promise<void>;
  adopt: ConfirmedRounds['adopt'];
  adoptScores: ConfirmedRounds['adoptScores'];
  close(): void;
}

interface BookParts {
  userId: string;
  api: Api;
  storage: AccountStorage;
  outbox: Outbox;
  device: Device;
  onError: (error: unknown) => void;
}

const roundIdsOf = (writes: readonly QueuedWrite[]): string[] => writes.flatMap(({ roundId }) => roundId ?? []);

function scoreWrite({ round, players, scores }: RoundRecord, edits: CellEdit[], device: Device): RoundWrite {
  const stamped = edits.map(({ playerId, hole, changes }) => {
    const current = scores.find((score) => score.playerId === playerId && score.hole === hole);
    const editedAt = device.timeOfEdit(Object.values(current?.stamps ?? {}));
    const values = typeof changes === 'function' ? changes(current ?? BLANK_VALUES) : changes;
    return { ...values, playerId, hole, editedAt, seq: device.nextSeq() };
  });
  const [only, second] = edits;
  const subject =
    only && !second ? `${requirePlayer(players, only.playerId).name}’s score on hole ${only.hole}` : 'Scores';
  return {
    route: 'PUT /rounds/:id/scores',
    input: { params: { id: round.id }, body: { deviceId: device.id, scores: stamped } },
    label: `${subject} at ${round.courseName}`,
    roundId: round.id,
  };
}

/** A write to a round is answered with its scores, with the whole round, or with `ok` once the golfer is out of it. */
async function keepReply(confirmed: ConfirmedRounds, sent: SentWrite): Promise<void> {
  if (sent.roundId === undefined) return;
  if (sent.route === 'PUT /rounds/:id/scores')
    return confirmed.adoptScores(sent.roundId, sent.reply.scores, sent.reply.changed ? sent.reply.revision : null);
  const reply = sent.reply as RoundRecord | { ok: true };
  return 'ok' in reply ? confirmed.remove(sent.roundId) : confirmed.adopt(reply);
}

export async function openRoundBook({ userId, api, storage, outbox, device, onError }: BookParts): Promise<RoundBook> {
  const shown = createShownRounds(userId);
  const confirmed = await openConfirmedRounds(storage, userId, { onChange: redraw, onError });
  const serially = createSerially();
  const pullParts = { api, storage, confirmed };
  const recordOf = (roundId: string): RoundRecord | undefined => shown.state.getState().records[roundId];

  function redraw(roundIds: string[]): void {
    shown.redraw(new Set(roundIds), confirmed, outbox.queue.getState().writes);
  }

  async function open(roundId: string): Promise<RoundRecord> {
    if (!recordOf(roundId)) await confirmed.load(roundId);
    if (!recordOf(roundId) && !confirmed.records.has(roundId)) await fetchRounds(pullParts, [roundId]);
    const record = recordOf(roundId);
    if (!record) throw roundNotFound();
    return record;
  }

  async function queue(write: RoundWrite, record: RoundRecord | undefined): Promise<void> {
    applyWrite(record, write, { userId, at: device.timeOfEdit() });
    await outbox.add(write);
  }

  const queuedIds = roundIdsOf(outbox.queue.getState().writes);
  const inPlayIds = [...confirmed.digests.values()]
    .filter(({ status }) => status === 'in_progress')
    .map(({ id }) => id);
  const loadedIds = new Set([...queuedIds, ...inPlayIds]);
  await Promise.all([...loadedIds].map((id) => confirmed.load(id)));
  redraw([...confirmed.digests.keys(), ...queuedIds]);

  outbox.onSent((sent) => keepReply(confirmed, sent));
  outbox.queue.subscribe(({ writes }, before) => {
    const roundIds = roundIdsOf([...before.writes, ...writes]);
    redraw(roundIds);
    for (const id of roundIds) {
      if (!loadedIds.has(id)) confirmed.load(id).catch(onError);
      loadedIds.add(id);
    }
  });

  return {
    state: shown.state,
    open,
    start(body) {
      const label = `Your round at ${body.courseName}`;
      const ids = { roundId: body.id, creates: body.id, needs: body.courseId ? [body.courseId] : [] };
      return serially(() => queue({ route: 'POST /rounds', input: { body }, label, ...ids }, undefined));
    },
    score: (roundId, edits) =>
      serially(async () => {
        const record = await open(roundId);
        await queue(scoreWrite(record, edits, device), record);
      }),
    change: (write) => serially(async () => queue(write, await open(write.roundId))),
    pull: (roundId) => (roundId === undefined ? pullRounds(pullParts) : fetchRounds(pullParts, [roundId])),
    adopt: confirmed.adopt,
    adoptScores: confirmed.adoptScores,
    close: confirmed.close,
  };
}
