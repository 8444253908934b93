import { randomUUID } from 'node:crypto';
import { requestFor } from '@parlark/rules/round/plan';
import { linkWatch } from '../../app/src/services/watch/watchLink';
import { watchThrough } from '../../app/src/services/watch/watchModule';
import { runApp } from './phone';

/** The app's real link to a watch, over a stand-in for its native module. `ask` speaks as the watch. */
export async function runLinkedApp(golfer, transport, serverUrl, options) {
  const app = await runApp(golfer, transport, options);
  const [published, errors, waiting] = [[], [], new Map()];
  let listener;
  const watch = watchThrough({
    publish: async (text) => void published.push(text),
    reply: async (id, text) => waiting.get(id)(text),
    addListener(_event, added) {
      listener = added;
      return { remove: () => (listener = undefined) };
    },
  });
  const onError = (error) => errors.push(error);
  const unlink = linkWatch({ account: app, watch, serverUrl, onWake: () => () => {}, onError });
  return {
    ...app,
    published,
    errors,
    ask: (text) =>
      new Promise((resolve) => {
        const id = randomUUID();
        waiting.set(id, resolve);
        listener({ id, text });
      }),

    /** Downloads the course and tees off, as the setup screen does. */
    async teeOff({ course }, guests = []) {
      const detail = await app.courses.refresh(course.id);
      const players = [{ userId: golfer.id, name: 'Sam' }, ...guests.map((name) => ({ userId: null, name }))].map(
        (player) => ({ id: randomUUID(), teeId: null, handicapIndex: null, ...player }),
      );
      const plan = { courseId: course.id, routing: null, firstHole: null, players, games: [] };
      const request = requestFor(plan, detail, { roundId: randomUUID(), gender: 'male', now: Date.now() });
      await app.rounds.start(request);
      const score = (hole, changes) => app.rounds.score(request.id, [{ playerId: players[0].id, hole, changes }]);
      return { id: request.id, players, score };
    },

    close() {
      unlink();
      app.close();
    },
  };
}

/** Makes a watch's edits to one round, for tests that need no compiled core. */
export function editsOn(roundId = randomUUID(), at = Date.now()) {
  let seq = 0;
  const edit = (kind, fields) => ({ kind, id: randomUUID(), roundId, at: at - 1000 + ++seq, seq, ...fields });
  return {
    roundId,
    start: ({ id, tees: [tee], routings: [{ holes, groundHoles }] }) =>
      edit('start', { courseId: id, teeId: tee.id, holes, groundHoles }),
    score: (hole, strokes, putts) => edit('score', { hole, strokes, putts }),
    shot: (hole, start, club) => edit('shot', { hole, start, club }),
    finish: () => edit('finish'),
  };
}

export const A_WATCH = { deviceId: 'wrist-01', deviceName: 'Apple Watch' };

export const strokesIn = ({ scores }) => scores.toSorted((a, b) => a.hole - b.hole).map(({ strokes }) => strokes);
