// An in-memory server: the main routes, checked by the contract and answered by the rules, with no database.
import { routes } from '@parlark/contract/routes';
import { Refusal } from '@parlark/rules/refusal';
import { HttpError, describeFailure, parseOrRefuse } from '@parlark/server/http/errors';
import { OfflineError } from '../../app/src/services/api/errors';
import { createMemoryHandlers } from './memoryHandlers';

export function createMemoryServer({ courses = [] } = {}) {
  const state = { courses, users: new Map(), sessions: new Map(), codes: new Map(), rounds: new Map() };
  const handlers = createMemoryHandlers(state);
  let trouble = {};

  function answer({ method, path, token, body }) {
    const [pathname, search] = path.split('?');
    const patternOf = (name) => new RegExp(`^${name.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const name = Object.keys(handlers).find((candidate) => patternOf(candidate).test(`${method} ${pathname}`));
    if (!name) throw new Refusal('not_found', 'There is no such route.');

    const spec = routes[name];
    const user = state.users.get(state.sessions.get(token))?.user;
    if (!user && state.sessions.has(token))
      throw new HttpError(401, 'account_deleted', 'This account has been deleted.');
    if (!user && spec.access !== 'public') throw new HttpError(401, 'signed_out', 'Sign in to continue.');
    const params = patternOf(name).exec(`${method} ${pathname}`).groups;
    const given = Object.entries({ params, query: Object.fromEntries(new URLSearchParams(search)), body });
    const parts = given.map(([part, value]) => [part, spec[part] && parseOrRefuse(spec[part], { ...value })]);
    return JSON.parse(JSON.stringify(handlers[name]({ ...Object.fromEntries(parts), user, token })));
  }

  return {
    codeMailedTo: (email) => state.codes.get(email),
    /** `{ delayMs }`, `{ fails: true }` for no answer, `{ refuses: { status, code, message } }`, or `{}` to behave. */
    misbehave: (how) => void (trouble = how),
    async transport(request) {
      const { delayMs, fails, refuses } = trouble;
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, request.timeoutMs)));
      if (fails || delayMs > request.timeoutMs) throw new OfflineError();
      try {
        if (refuses) throw new HttpError(refuses.status, refuses.code, refuses.message);
        return { status: 200, body: answer(request), serverTime: Date.now() };
      } catch (error) {
        const failure = describeFailure(error);
        if (!failure) throw error;
        return { status: failure.status, body: { error: failure.error }, serverTime: null };
      }
    },
  };
}
