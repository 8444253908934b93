import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DEFAULT_MAX_BODY_BYTES, type RouteSpec } from '@parlark/contract/route';
import { routes, type RouteName } from '@parlark/contract/routes';
import express, { type Request, type RequestHandler, type Router } from 'express';
import { refuseDeletedAccountToken } from '../auth/deletedAccounts';
import { requireCaller } from '../auth/requireCaller';
import { createAuthenticator, type Caller } from '../auth/sessions';
import type { Context } from '../context';
import { networkOf } from '../limits/network';
import { createUploadGate } from '../limits/uploads';
import { requirePro } from '../subscriptions/requirePro';
import { parseOrRefuse } from './errors';
import type { Handlers } from './handlers';

type Method = 'get' | 'post' | 'put' | 'delete';

function bodyReader({ body, upload, maxBodyBytes: limit = DEFAULT_MAX_BODY_BYTES }: RouteSpec): RequestHandler[] {
  if (upload) return [express.raw({ type: () => true, limit })];
  return body ? [express.json({ type: () => true, limit })] : [];
}

/** An empty value, as in `?q=&lat=`, counts as left out. */
function givenQuery({ query }: Request): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

function parseParts(spec: RouteSpec, request: Request): object {
  const body: unknown = request.body;
  return {
    params: spec.params && parseOrRefuse(spec.params, request.params),
    query: spec.query && parseOrRefuse(spec.query, givenQuery(request)),
    body: spec.upload ? (body ?? new Uint8Array()) : spec.body && parseOrRefuse(spec.body, body ?? {}),
  };
}

/** Serves the contract. Sign-in, token scope, Pro, rates, sizes and shapes are checked here for every route. */
export function createApiRouter(context: Context, handlers: Handlers<typeof routes>): RequestHandler {
  const authenticate = createAuthenticator(context);
  const admitUpload = createUploadGate();

  async function admit(spec: RouteSpec, request: Request): Promise<Caller | undefined> {
    if (spec.access === 'public') return undefined;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const authenticated = token ? await authenticate(token) : null;
    if (token && !authenticated) await refuseDeletedAccountToken(context.db, token);
    const caller = requireCaller(authenticated, { isPlay: spec.access === 'play' });
    if (spec.paid) requirePro(caller.user, spec.paid);
    return caller;
  }

  // Express tries a router's paths one by one, so each method has its own.
  const routersByMethod = new Map<string, Router>();
  // Fixed paths go first, so that `/rounds/batch` is not taken for `/rounds/:id`.
  const names = (Object.keys(routes) as RouteName[]).sort((a, b) => a.split(':').length - b.split(':').length);
  for (const name of names) {
    const spec: RouteSpec = routes[name];
    const [method, path] = name.split(' ') as [string, string];
    const handle = handlers[name] as (checked: object) => unknown;

    // The caller is checked before the body is read, so that a stranger cannot make us buffer an upload.
    const guard: RequestHandler = async (request, response, next) => {
      response.locals.route = name;
      response.setHeader('Cache-Control', 'no-store');
      const caller = await admit(spec, request);
      const who = caller?.user.id ?? networkOf(request.ip);
      if (spec.rate) await context.limiter.consume(name, who, spec.rate);
      if (spec.maxBodyBytes) admitUpload(who, response);
      response.locals.caller = caller;
      next();
    };

    const router = routersByMethod.get(method) ?? express.Router();
    routersByMethod.set(method, router);
    router[method.toLowerCase() as Method](path, guard, ...bodyReader(spec), async (request, response) => {
      const caller = response.locals.caller as Caller | undefined;
      const reply = await handle({ ...parseParts(spec, request), request, caller });
      // Devices correct their own clocks by this.
      response.setHeader('Server-Time', Date.now());
      if (reply instanceof Readable) await pipeline(reply, response.type('json'));
      else response.json(reply);
    });
  }

  return (request, response, next) => {
    const router = routersByMethod.get(request.method === 'HEAD' ? 'GET' : request.method);
    if (router) router(request, response, next);
    else next();
  };
}
