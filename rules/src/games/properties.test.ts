import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aGame, aRoundOf } from '../../../test/support/games';
import { ACTOR, changesFor } from '../../../test/support/golf';
import { span, sum } from '../numbers';
import { startingOn } from '../round/layout';
import { finishRound, withPlayer } from '../round/lifecycle';
import { applyEdits } from '../round/scoring';
import { balancesOf } from './balances';
import { makeCalls } from './changes';
import { addUp, paymentsFor } from './money';
import { resultsOf } from './results';
import { teeLineFor } from './teeLine';
import { ANIMALS, GAME_TYPES, POTATO_TRIGGERS, SEGMENTS, VEGAS_FLIPS } from './types';

const RUNS = { seed: 18, numRuns: 60 };
const GROUP_SIZES = { match: [2, 4], vegas: [4], wolf: [3, 4, 5] };
const ROUTINGS = [span(1, 18), startingOn(span(1, 18), 10), span(1, 9), span(10, 18)];

const switches = ['net', 'offLow', 'carry', 'pot', 'modified', 'nassau', 'autoPress', 'noLastHolePress'];
const anyTerms = fc.record({
  ...Object.fromEntries(switches.map((name) => [name, fc.boolean()])),
  stakeCents: fc.integer({ min: 1, max: 999 }),
  allowancePct: fc.constantFrom(100, 90, 50),
  flip: fc.constantFrom(...VEGAS_FLIPS),
  trigger: fc.constantFrom(...POTATO_TRIGGERS),
});

const anyEntry = fc.oneof(
  { weight: 1, arbitrary: fc.constant('X') },
  {
    weight: 9,
    arbitrary: fc.record({ strokes: fc.constantFrom(2, 3, 4, 4, 5, 5, 6, 7, 11), putts: fc.nat(3), sand: fc.nat(1) }),
  },
);

function anyCall(type, ids, holes) {
  const kinds = { wolf: ['wolf', 'wolf', 'wolf'], animals: ['mishap', 'last'], hot_potato: ['potato'] }[type] ?? [];
  const extras = {
    press: { segment: fc.constantFrom(...SEGMENTS) },
    wolf: { pick: fc.constantFrom(...ids, 'lone', 'blind') },
    mishap: { animal: fc.constantFrom('frog', 'gorilla') },
    last: { animal: fc.constantFrom(...ANIMALS) },
  };
  const shared = {
    hole: fc.constantFrom(...holes),
    playerId: fc.constantFrom(...ids),
    isOn: fc.constantFrom(true, true, false),
  };
  const shapes = [...kinds, 'press'].map((kind) => fc.record({ kind: fc.constant(kind), ...shared, ...extras[kind] }));
  return fc.oneof(...shapes).filter(({ pick, playerId }) => pick !== playerId);
}

/** A round, and everything that is done to it: full cards, but for a player who may leave, then corrections and calls. */
function anyOuting(type) {
  const sizes = GROUP_SIZES[type] ?? [2, 3, 4, 8];
  return fc.tuple(fc.constantFrom(...sizes), fc.constantFrom(...ROUTINGS)).chain(([size, holes]) => {
    const ids = [...'ABCDEFGH'].slice(0, size);
    const exactly = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
    const correction = fc.record({
      playerId: fc.constantFrom(...ids.slice(0, -1)),
      hole: fc.constantFrom(...holes),
      entry: anyEntry,
    });
    return fc.record({
      ids: fc.constant(ids),
      holes: fc.constant(holes),
      game: anyTerms.map((terms) => aGame(type, { ...terms, pressesAllowed: true })),
      handicaps: exactly(fc.integer({ min: -60, max: 300 }), size),
      cards: exactly(exactly(anyEntry, holes.length), size),
      leavesAfter: fc.option(fc.nat(holes.length - 1), { freq: 2, nil: holes.length }),
      corrections: fc.array(correction),
      calls: exactly(anyCall(type, ids, holes), type === 'wolf' ? 24 : 6),
      isFinished: fc.boolean(),
      ranks: exactly(fc.nat(1000), 41),
    });
  });
}

function changesOf({ ids, holes, game, cards, leavesAfter, corrections, calls }) {
  const entries = ids.flatMap((playerId, seat) =>
    holes
      .slice(0, playerId === ids.at(-1) ? leavesAfter : undefined)
      .map((hole, at) => ({ playerId, hole, entry: cards[seat][at] })),
  );
  const edits = [...entries, ...corrections].map(
    ({ entry, ...cell }, seq) =>
      (record) =>
        applyEdits(
          record,
          [{ ...cell, changes: changesFor(entry), stamp: [seq >> 2, `phone ${seq % 3}`, seq] }],
          ACTOR.userId,
        ),
  );
  const made = calls.map((call, seq) => (record) => {
    const stamped = { gameId: game.id, call, editedAt: new Date(seq >> 2).toISOString(), seq };
    return makeCalls(record, { deviceId: `phone ${seq % 3}`, calls: [stamped] }, ACTOR);
  });
  return [...edits, ...made];
}

function playOut({ ids, holes, game, handicaps, leavesAfter, isFinished }, changes) {
  const cards = Object.fromEntries(ids.map((id, seat) => [id, { courseHandicap: handicaps[seat] / 10 }]));
  const record = changes.reduce((before, change) => change(before), aRoundOf(game, cards, { holes }));
  if (isFinished) return finishRound(record, ACTOR);
  return leavesAfter < holes.length ? withPlayer(record, { ...record.players.at(-1), status: 'completed' }) : record;
}

describe.each(GAME_TYPES)('%s', (type) => {
  test('moves whole cents that sum to zero at every step, and settles in fewer payments than players', () => {
    let roundsWithMoney = 0;
    const property = fc.property(anyOuting(type), (outing) => {
      const record = playOut(outing, changesOf(outing));
      const [{ steps, status, problem }] = resultsOf(record);
      const amounts = steps.map(({ money = {} }) => Object.values(money));
      expect(problem).toBeNull();
      expect(amounts.filter((cents) => sum(cents) !== 0 || !cents.every(Number.isInteger))).toEqual([]);

      const words = [status, ...steps.map(({ text }) => text), teeLineFor(record, outing.holes[5], 'A')];
      expect(words.join()).not.toMatch(/NaN|Infinity|undefined|null/);

      const payments = paymentsFor(balancesOf(record));
      expect(payments.length).toBeLessThan(outing.ids.length);
      expect(
        addUp(
          payments.map(({ from, to, cents }) => ({ [from]: -cents, [to]: cents })),
          outing.ids,
        ),
      ).toEqual(balancesOf(record));
      roundsWithMoney += Math.sign(payments.length);
    });
    fc.assert(property, RUNS);
    expect(roundsWithMoney).toBeGreaterThan(RUNS.numRuns / 3);
  });

  test('comes out the same in whatever order, and however often, its edits arrive', () => {
    const property = fc.property(anyOuting(type), (outing) => {
      const changes = changesOf(outing);
      const shuffled = [...changes, ...changes.filter((_, at) => at % 5 === 0)]
        .reverse()
        .map((change, at) => ({ change, rank: outing.ranks[at % outing.ranks.length] }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ change }) => change);
      const [inOrder, outOfOrder] = [changes, shuffled].map((order) => resultsOf(playOut(outing, order))[0]);
      expect(outOfOrder.steps).toEqual(inOrder.steps);
      expect(outOfOrder.game).toEqual(inOrder.game);
    });
    fc.assert(property, RUNS);
  });
});
