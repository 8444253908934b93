import * as expo from 'expo-location';
import { beforeEach, expect, test, vi } from 'vitest';
import { createLocationService } from './locationService';

vi.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true, status: 'granted' })),
  requestForegroundPermissionsAsync: vi.fn(async () => ({ granted: false, status: 'denied' })),
  hasServicesEnabledAsync: vi.fn(async () => true),
  watchPositionAsync: vi.fn(async () => ({ remove: vi.fn() })),
}));

const settled = () => new Promise((resolve) => setImmediate(resolve));
const aListener = () => ({ onFix: vi.fn(), onProblem: vi.fn() });

beforeEach(() => void vi.resetAllMocks());

test.each([
  ['right', 0, [2, 3]],
  ['a day out', 86_400_000, [3]],
])('the fix that a phone remembers is dropped when its clock is %s', async (_, error, expected) => {
  const listener = aListener();
  createLocationService().watch(listener);
  await settled();
  const deliver = expo.watchPositionAsync.mock.calls[0][1];
  [-180_000, -1000, 0].forEach((age, at) =>
    deliver({ timestamp: Date.now() + error + age, coords: { latitude: at + 1 } }),
  );
  expect(listener.onFix.mock.calls.map(([{ lat }]) => lat)).toEqual(expected);
});

test('a golfer who refuses is asked only once', async () => {
  expo.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  const [service, listener] = [createLocationService(), aListener()];
  service.watch(listener);
  service.watch(listener);
  await settled();
  expect(expo.requestForegroundPermissionsAsync).toHaveBeenCalledOnce();
  expect(listener.onProblem.mock.calls).toEqual([['denied'], ['denied']]);
});

test('a watch stopped while it is still starting leaves the GPS off', async () => {
  createLocationService().watch(aListener())();
  await settled();
  expect((await expo.watchPositionAsync.mock.results[0].value).remove).toHaveBeenCalledOnce();
});
