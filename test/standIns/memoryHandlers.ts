import { randomInt, randomUUID } from 'node:crypto';
import { invalidField, Refusal } from '@parlark/rules/refusal';
import { findOwnCard, roundNotFound } from '@parlark/rules/round/access';
import { postCard } from '@parlark/rules/round/lifecycle';
import { digestOf } from '@parlark/rules/round/played';
import { startRound } from '@parlark/rules/round/start';
import { careerOf } from '@parlark/rules/stats/holes';
import { whereToImprove } from '@parlark/rules/stats/improve';
import { forEachStat, reportOn } from '@parlark/rules/stats/report';
import { HttpError } from '@parlark/server/http/errors';
import { viewOf } from '@parlark/server/rounds/viewOf';
import { cardEffects } from '../../app/src/services/rounds/effects/cardEffects';

const ok = { ok: true };

function accountHandlers({ users, sessions, codes }) {
  function register({ email, password, displayName = 'Golfer' }) {
    const profile = {
      homeCourseId: null,
      gender: null,
      units: 'yards',
      handedness: 'right',
      bag: null,
      clubAdvice: true,
    };
    const standing = { emailConfirmed: false, isPro: false, proExpiresAt: null, createdAt: new Date().toISOString() };
    users.set(email, { password, user: { id: randomUUID(), email, displayName, ...profile, ...standing } });
  }

  function signIn({ email }) {
    const token = randomUUID();
    sessions.set(token, email);
    return { token, user: users.get(email).user };
  }

  return {
    'POST /auth/signup'({ body }) {
      if (users.has(body.email)) throw new Refusal('conflict', 'This address already has an account.');
      register(body);
      return signIn(body);
    },
    'POST /auth/login'({ body }) {
      if (users.get(body.email)?.password !== body.password)
        throw new HttpError(401, 'wrong_credentials', 'Wrong password.');
      return signIn(body);
    },
    'POST /auth/code/request': ({ body }) => codes.set(body.email, String(randomInt(100_000, 1_000_000))) && ok,
    'POST /auth/code/verify'({ body }) {
      if (codes.get(body.email) !== body.code) throw invalidField('code', 'That code no longer works.');
      codes.delete(body.email);
      if (!users.has(body.email)) register(body);
      return signIn(body);
    },
    'POST /auth/logout': ({ token }) => sessions.delete(token) && ok,
    'GET /me': ({ user }) => ({ user }),
    'PUT /me': ({ user, body }) => ({ user: Object.assign(user, body) }),
    'DELETE /me': ({ user }) => users.delete(user.email) && ok,
  };
}

function courseHandlers({ courses }) {
  return {
    'GET /courses': ({ query: { q = '' } }) => ({
      courses: courses.map(({ course }) => course).filter(({ name }) => name.toLowerCase().includes(q.toLowerCase())),
    }),
    'GET /courses/:id'({ params }) {
      const found = courses.find(({ course }) => course.id === params.id);
      if (!found) throw new Refusal('not_found', 'There is no such course.');
      return found;
    },
  };
}

function roundHandlers({ courses, rounds }) {
  const actorOf = ({ id }) => ({ userId: id, at: new Date().toISOString() });
  const roundsOf = (user) => [...rounds.values()].filter(({ players }) => findOwnCard(players, user.id));

  function find(id) {
    if (!rounds.has(id)) throw roundNotFound();
    return rounds.get(id);
  }

  function keep({ round, ...rest }) {
    return rounds.set(round.id, { ...rest, round: { ...round, revision: round.revision + 1 } }).get(round.id);
  }

  const change = (effect, asked) => keep(effect(find(asked.params.id), asked, actorOf(asked.user)));
  const changeAndView = (effect) => (asked) => viewOf(change(effect, asked), asked.user.id);

  return {
    ...Object.fromEntries(Object.entries(cardEffects).map(([name, effect]) => [name, changeAndView(effect)])),
    'GET /rounds': ({ user }) => ({ rounds: roundsOf(user).map(({ round: { id, revision } }) => ({ id, revision })) }),
    'GET /rounds/batch': ({ user, query }) => ({
      rounds: roundsOf(user).flatMap((record) => (query.ids.includes(record.round.id) ? viewOf(record, user.id) : [])),
    }),
    'GET /stats'({ user, query }) {
      const { rounds: counted, lines } = reportOn(
        careerOf(roundsOf(user).map((record) => digestOf(record, user.id))),
        query.period,
      );
      const each = (field) => forEachStat((id) => lines[id][field]);
      return {
        rounds: counted.length,
        stats: each('value'),
        holes: each('holes'),
        changes: each('change'),
        improve: whereToImprove(counted),
      };
    },
    'GET /rounds/:id': ({ user, params }) => viewOf(find(params.id), user.id),
    'POST /rounds'({ user, body }) {
      const { course, tees = [] } = courses.find(({ course }) => course.id === body.courseId) ?? {};
      const golfers = new Map([[user.id, { name: user.displayName, handicapIndex: null }]]);
      const known = { courseName: course?.name, tees: new Map(tees.map((tee) => [tee.id, tee])), golfers };
      return viewOf(rounds.get(body.id) ?? keep(startRound(body, actorOf(user), known)), user.id);
    },
    'PUT /rounds/:id/scores'(asked) {
      const { round, scores } = changeAndView(cardEffects['PUT /rounds/:id/scores'])(asked);
      return { revision: round.revision, changed: true, scores };
    },
    'POST /rounds/:id/post': changeAndView((record, _asked, actor) => postCard(record, actor, false)),
    'DELETE /rounds/:id': (asked) => change(cardEffects['DELETE /rounds/:id'], asked) && ok,
  };
}

export function createMemoryHandlers(state) {
  return { ...accountHandlers(state), ...courseHandlers(state), ...roundHandlers(state) };
}
