// The vectors that the watch cores are held to must themselves agree with the rules and the contract.
import { randomUUID } from 'node:crypto';
import { watchRoutes, watchSnapshot } from '@parlark/contract/watch';
import { mergeScores, scoreFromEdit } from '@parlark/rules/round/merge';
import { editsOf } from '@parlark/rules/round/scoring';
import { stepsOf } from '@parlark/rules/watch/edits';
import { describe, expect, test } from 'vitest';
import { CONFLICTS, DISTANCES, SCRIPTS, TEE_TIME, WIRE, readingAt, snapshotWith } from './vectors';

const requestOf = (edits) =>
  watchRoutes['POST /watch/sync'].body.parse({
    deviceId: 'watch',
    deviceName: 'Watch',
    edits: edits.map((edit) => ({ ...edit, id: randomUUID() })),
  });

describe.each(DISTANCES)('$name', ({ map, cases }) => {
  test.each(cases)('$name', ({ fix, units, face }) => {
    expect(readingAt(fix, map, 1, units)).toEqual(face);
  });
});

test.each(CONFLICTS)(
  '$name',
  ({ watch: { after, strokes, putts }, phone: { after: phoneAfter, ...changes }, kept }) => {
    const [step] = stepsOf(requestOf([{ ...WIRE.edits[1], hole: 1, at: TEE_TIME + after, strokes, putts }]));
    const fromPhone = {
      playerId: 'sam',
      hole: 1,
      changes: changes.pickedUp ? { pickedUp: true } : changes,
      stamp: [TEE_TIME + phoneAfter, 'phone', 1],
    };
    const [score] = mergeScores([], [...editsOf(step.batchFor('sam')), fromPhone].map(scoreFromEdit));
    expect({ strokes: score.pickedUp ? 'X' : score.strokes, putts: score.putts }).toEqual(kept);
  },
);

test('every snapshot and edit in the vectors fits the contract', () => {
  const told = SCRIPTS.flatMap(({ steps }) => steps).flatMap(({ phone, published }) => phone ?? published ?? []);
  for (const snapshot of told.map(snapshotWith)) expect(watchSnapshot.parse(snapshot)).toEqual(snapshot);
  expect(requestOf(WIRE.edits).edits).toMatchObject(WIRE.edits);
});
