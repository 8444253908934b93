import { defineConfig } from 'vitest/config';
import { WORKERS } from './test/support/workers.ts';

const project = (name, include, testTimeout, options) => ({
  test: { name, include, testTimeout, hookTimeout: testTimeout, ...options },
});

export default defineConfig({
  test: {
    maxWorkers: WORKERS,
    projects: [
      project(
        'unit',
        ['{rules,contract,app,server}/src/**/*.test.ts', 'dev/**/*.test.ts', 'test/sync/**/*.test.ts'],
        60_000,
      ),
      // These mock no module, so files can share a process and load the server once.
      project('api', ['test/{api,native,watch}/**/*.test.ts'], 60_000, { isolate: false }),
      project('bundles', ['test/bundles/*.test.ts'], 1_200_000),
      project('real-data', ['test/real-data/**/*.test.ts'], 600_000, { fileParallelism: false }),
    ],
  },
});
