import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { rememberSignIn } from './rememberSignIn';
import { startTestServer } from './server';

export { expect };

export const webFolder = (entry) => fileURLToPath(new URL(`../../${entry}/dist`, import.meta.url));

/** Chromium logs these itself for a rejected or offline request. */
const NETWORK_MESSAGE = /Failed to load resource|WebSocket connection|net::ERR_/;

function collectFaults(page, faults) {
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isExpected = NETWORK_MESSAGE.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isExpected) faults.push(message.text());
  });
}

export const test = base.extend({
  /** Which web build is served: `app` for production's, `dev` for the one with stand-ins. */
  entry: ['app', { option: true, scope: 'worker' }],

  server: [
    async ({ entry }, provide) => {
      const server = await startTestServer({ webFolder: webFolder(entry) });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  consoleFaults: [
    async ({ page }, provide) => {
      const faults = [];
      collectFaults(page, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a path on `page`, signed in as the golfer. */
  openAs: ({ page, server }, provide) =>
    provide(async (golfer, path = '/') => {
      await rememberSignIn(page, server.url, golfer);
      await page.goto(path);
    }),

  /** Another phone, signed in as the golfer if there is one, and on another server process if given its origin. */
  openPhone: async ({ browser, server, consoleFaults }, provide) => {
    const contexts = [];
    await provide(async (golfer, path = '/', origin = server.url) => {
      const context = await browser.newContext({ baseURL: origin });
      contexts.push(context);
      const page = await context.newPage();
      collectFaults(page, consoleFaults);
      if (golfer) await rememberSignIn(page, origin, golfer);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Screens behind the current one stay in the page, hidden, so text is looked for among what shows. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const mainAction = (page) => page.getByTestId('main-action');

/** Waits until the app could reload with no signal, then takes the signal away. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export async function expectAccessible(page) {
  // The app has no frames, so axe need not open a second window to combine their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' | ')}`),
  ).toEqual([]);
}
