import { defineConfig } from 'vitest/config';

const project = (name, include, testTimeout) => ({ test: { name, include, testTimeout, hookTimeout: testTimeout } });

export default defineConfig({
  test: {
    projects: [
      project(
        'unit',
        [
          '{rules,contract,app,server}/src/**/*.test.ts',
          'dev/**/*.test.ts',
          'test/{api,sync,native,watch}/**/*.test.ts',
        ],
        60_000,
      ),
      project('bundles', ['test/bundles/*.test.ts'], 1_200_000),
      project('real-data', ['test/real-data/**/*.test.ts'], 600_000),
    ],
  },
});
