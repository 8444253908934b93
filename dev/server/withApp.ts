// `npm run dev`: the seeded server, and Expo serving the app's dev entry.
import { spawn } from 'node:child_process';
import { runEntry } from '@parlark/server/operatorError';
import cors from 'cors';
import type { RequestHandler } from 'express';
import getPort, { portNumbers } from 'get-port';
import { startSeededServer } from './seededServer';

const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, so that every screen still opens after the browser goes offline.
  EXPO_NO_METRO_LAZY: '1',
  BROWSER: 'none',
};

await runEntry(async () => {
  const appPort = await getPort({ port: portNumbers(8081, 8181) });
  const appUrl = `http://localhost:${appPort}`;

  const allowApp = cors({
    origin: [appUrl, `http://127.0.0.1:${appPort}`],
    exposedHeaders: ['Server-Time'],
    maxAge: 3600,
  });
  const sendPagesToApp: RequestHandler = (request, response, next) => {
    if (request.path === '/') response.redirect(appUrl);
    else next();
  };
  const server = await startSeededServer({ PUBLIC_URL: appUrl }, { ahead: [allowApp, sendPagesToApp] });

  const expo = spawn('expo', ['start', 'dev', '--web', '--localhost', '--port', String(appPort)], {
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...EXPO_SETTINGS, ...process.env, EXPO_PUBLIC_SERVER_URL: `http://localhost:${server.port}` },
  });
  expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
  process.on('exit', () => expo.kill());
  console.log(`Open Parlark at ${appUrl}`);
});
