import { Refusal } from '@parlark/rules/refusal';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Context } from '../context';
import { createHandlers } from '../features';
import { createApiRouter } from './api';
import { answerErrors } from './errors';
import { serveWebApp } from './webApp';

export interface AppOptions {
  /** The exported web app. */
  webFolder?: string;
  /** Middleware that runs ahead of the API. */
  ahead?: RequestHandler;
}

const GOOGLE_MAPS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
];

/** JSON is never rendered as a page, so API replies leave out the headers that only a page needs. */
const apiSecurityHeaders = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { 'default-src': "'none'", 'frame-ancestors': "'none'" },
  }),
];

const pageSecurityHeaders = helmet({
  // Google checks a web Maps key against the page's origin.
  referrerPolicy: { policy: 'strict-origin' },
  contentSecurityPolicy: {
    directives: {
      'script-src': ["'self'", "'wasm-unsafe-eval'", 'https://maps.googleapis.com', 'https://maps.gstatic.com'],
      'img-src': ["'self'", 'data:', 'blob:', ...GOOGLE_MAPS],
      'connect-src': ["'self'", 'data:', 'blob:', ...GOOGLE_MAPS],
      'worker-src': ["'self'", 'blob:'],
      // It would blank the app on plain http, and adds nothing on https, where no http source is allowed.
      'upgrade-insecure-requests': null,
    },
  },
});

/** Logs the route's name, never the address asked for, which may hold a position or an invite code. */
function logRequests(log: Logger): RequestHandler {
  return (_request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () => {
      const route = response.locals.route as string | undefined;
      if (route)
        log.info({ route, status: response.statusCode, ms: Math.round(performance.now() - startedAt) }, 'request');
    });
    next();
  };
}

export function createApp(context: Context, { webFolder, ahead }: AppOptions): Express {
  const app = express().set('trust proxy', context.settings.TRUSTED_PROXIES).set('etag', false).disable('x-powered-by');
  app.use(apiSecurityHeaders, logRequests(context.log), compression());
  if (ahead) app.use(ahead);
  app.use(createApiRouter(context, createHandlers(context)));
  if (webFolder) app.use(pageSecurityHeaders, serveWebApp(webFolder));
  app.use(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  return app.use(answerErrors(context.log));
}
