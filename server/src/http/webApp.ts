import path from 'node:path';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Files under these folders carry a hash of their content in their name. */
const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the exported web app. Any page that a browser asks for gets the app, which reads the path itself. */
export function serveWebApp(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, file) {
        const isHashed = HASHED_FOLDERS.some((name) => file.startsWith(path.join(folder, name, path.sep)));
        response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return express
    .Router()
    .use(files)
    .get('/{*page}', (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
