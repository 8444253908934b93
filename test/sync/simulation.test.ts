import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { runSchedule } from './simulation';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.concurrent.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'fault schedule %i ends in agreement, with no saved edit lost',
  async (seed) => {
    const { saved, ...faults } = await runSchedule(server, seed);
    expect(saved).toBeGreaterThan(0);
    expect(faults).toEqual({ lost: 0, unsent: 0, disagreeing: 0 });
  },
);
