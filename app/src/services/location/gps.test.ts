import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { findPosition } from './findPosition';
import { STALE_MS, createGps } from './gps';

const FIX = { lat: 52, lng: -1, accuracy: 4 };

function setUp() {
  const watches = new Set();
  const watch = vi.fn((listener) => {
    watches.add(listener);
    return () => watches.delete(listener);
  });
  const gps = createGps({ watch });
  return {
    gps,
    watch,
    watches,
    now: () => gps.reading.getState(),
    send: (fix) => [...watches].forEach(({ onFix }) => onFix(fix)),
    fail: (problem) => [...watches].forEach(({ onProblem }) => onProblem(problem)),
  };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('everyone shares one watch, which ends with the last of them', () => {
  const { gps, watch, watches } = setUp();
  const [first, second] = [gps.hold(), gps.hold()];
  first();
  expect([watch.mock.calls.length, watches.size]).toEqual([1, 1]);
  second();
  expect([watches.size, vi.getTimerCount()]).toEqual([0, 0]);
});

test('it rests in the pocket, and wakes at once without the fix from before', () => {
  const { gps, watches, now, send } = setUp();
  gps.hold();
  send(FIX);
  gps.setInFront(false);
  expect(watches.size).toBe(0);
  gps.setInFront(true);
  expect([watches.size, now()]).toEqual([1, { status: 'searching', fix: null }]);
});

test('a fix outlasts a moment without signal, is asked for again, and is dropped when stale', () => {
  const { gps, watch, now, send, fail } = setUp();
  gps.hold();
  send(FIX);
  fail('unavailable');
  vi.advanceTimersByTime(STALE_MS - 1);
  expect([now().fix, watch.mock.calls.length]).toEqual([FIX, 2]);
  vi.advanceTimersByTime(1);
  expect(now()).toEqual({ status: 'searching', fix: null });
});

test('a refusal hides the fix and is not asked about again until the app returns', () => {
  const { gps, watch, now, send, fail } = setUp();
  gps.hold();
  send(FIX);
  fail('denied');
  vi.advanceTimersByTime(600_000);
  expect([now(), watch.mock.calls.length]).toEqual([{ status: 'denied', fix: null }, 1]);
  gps.setInFront(true);
  send(FIX);
  expect(now().fix).toBe(FIX);
});

test('a one-off position waits for the accuracy asked for, then lets the GPS go', async () => {
  const { gps, watches, send } = setUp();
  const finding = findPosition(gps, 10);
  send({ ...FIX, accuracy: 60 });
  send(FIX);
  expect(await finding).toBe(FIX);
  expect([watches.size, vi.getTimerCount()]).toEqual([0, 0]);
});

test('a one-off position says why there is none', async () => {
  const { gps, fail } = setUp();
  const refused = findPosition(gps);
  fail('denied');
  await expect(refused).rejects.toMatchObject({ problem: 'denied' });
  const silent = findPosition(gps);
  vi.advanceTimersByTime(20_000);
  await expect(silent).rejects.toMatchObject({ problem: 'unavailable' });
});
