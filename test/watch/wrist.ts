// Wears a watch core: its own process, folder and clock, with a signal that a test can take away.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test as base } from '../support/browser';
import { startPatchySignal } from '../standIns/patchySignal';
import { BUILT, CORES } from './cores';

/** The cores leave out a field that is null, so an expected null matches one that is missing. */
export const withBlanks = (actual, expected) => ({
  ...Object.fromEntries(Object.keys(expected ?? {}).map((field) => [field, null])),
  ...actual,
});

function createWrist([program, ...words]) {
  let running, lines;

  async function ask(name, fields = {}) {
    running.stdin.write(`${JSON.stringify({ ...fields, name, clock: wrist.clock() })}\n`);
    for (;;) {
      const { value, done } = await lines.next();
      if (done) throw new Error(`The watch stopped during “${name}”.`);
      const { toPhone, face, courses } = JSON.parse(value);
      if (face) return { ...face, courses };
      running.stdin.write(`${(await wrist.phone?.(toPhone)) ?? ''}\n`);
    }
  }

  const wrist = {
    folder: '',
    clock: Date.now,
    /** Answers the watch's requests, while a phone is in range. */
    phone: null,
    do: ask,

    open() {
      if (!running) {
        running = spawn(program, words, { stdio: ['pipe', 'pipe', 'inherit'] });
        lines = createInterface(running.stdout)[Symbol.asyncIterator]();
      }
      return ask('open', { text: wrist.folder });
    },

    /** As a flat battery does, with no chance to save. */
    async die() {
      if (running?.kill('SIGKILL')) await once(running, 'exit');
      running = undefined;
    },

    standAt: ({ lat, lng, accuracy = 4 }) =>
      ask('locate', { fix: { point: { lat, lng }, accuracy, at: wrist.clock() } }),

    async score(strokes, putts) {
      const opened = await ask('beginScore');
      await ask('stepStrokes', { step: strokes - opened.strokes });
      if (putts !== undefined) await ask('stepPutts', { step: putts - (await ask('stepPutts', { step: 1 })).putts });
      return ask('saveScore');
    },
  };
  return wrist;
}

export const test = base.extend({
  core: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide, { project }) => {
      const wrist = createWrist(CORES[project.name].command);
      await provide(wrist);
      await wrist.die();
    },
    { scope: 'worker' },
  ],

  /** A watch on which Parlark has just been installed. */
  async wrist({ core }, provide) {
    Object.assign(core, { folder: mkdtempSync(join(BUILT, 'wrist-')), clock: Date.now, phone: null });
    await core.open();
    await provide(core);
    rmSync(core.folder, { recursive: true });
  },

  async signal({ server }, provide) {
    const signal = await startPatchySignal(server.url);
    await provide(signal);
    await signal.close();
  },
});
