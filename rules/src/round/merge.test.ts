import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdToPresent } from './futureStamps';
import { mergeScores, scoreFromEdit } from './merge';

const merged = (edits) =>
  mergeScores(
    [],
    edits.map((edit) => scoreFromEdit({ playerId: 'A', hole: 1, ...edit })),
  )[0];

const count = fc.option(fc.integer({ min: 1, max: 9 }));
const changes = fc.oneof(
  fc.record({ strokes: count, putts: count }, { requiredKeys: [] }),
  fc.record({ pickedUp: fc.boolean() }),
);
const edits = fc
  .array(fc.tuple(changes, fc.nat(3), fc.constantFrom('a', 'b')), { minLength: 1 })
  .map((list) => list.map(([changes, at, device], seq) => ({ changes, stamp: [at, device, seq] })));

test('neither the order of arrival nor repeats change a hole, which is never both a number and picked up', () => {
  const arrivals = edits.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray([...list, ...list], { minLength: list.length * 2 })),
  );
  const property = fc.property(arrivals, ([made, arrived]) => {
    const score = merged(made);
    expect(merged(arrived)).toEqual(score);
    expect(score.pickedUp && score.strokes !== null).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("the scorer's strokes and the player's earlier putts both survive", () => {
  const score = merged([
    { changes: { strokes: 5 }, stamp: [2, 'scorer', 1] },
    { changes: { strokes: 4, putts: 2 }, stamp: [1, 'player', 1] },
  ]);
  expect(score).toMatchObject({ strokes: 5, putts: 2, sand: null });
});

test('a stamp from the future is held to the present, the same on a later retry', () => {
  const claimed = [9000, 'fast', 1];
  const first = holdToPresent(claimed, [], [], 100);
  expect(first.stamp).toEqual([100, 'fast', 1]);
  expect(holdToPresent(claimed, [[150, 'other', 1]], first.held, 200).stamp).toEqual(first.stamp);
});
