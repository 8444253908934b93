// One file, because each file compiles and loads the whole app again for each platform.
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { watchPositionAsync } from 'expo-location';
import { setItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { go, navigationRef } from '../../app/src/navigation/go';
import { screens } from '../../app/src/navigation/screens';
import { createApi } from '../../app/src/services/api/client';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/common/testLogins';
import { createMemoryServer } from '../standIns/memoryServer';
import { looseText, seededTransport, signIn, tap } from './phone';

const login = { email: TEST_LOGINS.pro.email, password: TEST_PASSWORD };
const HUNDRED_YARDS_OF_LATITUDE = 91.44 / 111_195;

async function apiAfter(route, transport) {
  const { token, user } = await createApi(transport)(route, { body: login });
  return { api: createApi(transport, { token }), user };
}

test('a golfer signs in, reads a yardage over the satellite map, and scores while the server is down', async () => {
  const seeded = await apiAfter('POST /auth/login', seededTransport);
  const { homeCourseId } = seeded.user;
  const course = await seeded.api('GET /courses/:id', { params: { id: homeCourseId } });
  const server = createMemoryServer({ courses: [course] });
  const { api } = await apiAfter('POST /auth/signup', server.transport);
  await api('PUT /me', { body: { gender: 'male', homeCourseId } });

  const account = await signIn(login, { transport: server.transport, mapsKey: 'test-key' });
  expect(setItemAsync.mock.lastCall).toContain(account.token);
  await tap('Start round');
  await screen.findByText('Tee off');
  server.misbehave({ fails: true });
  await tap('Tee off');

  await waitFor(() => expect(watchPositionAsync).toHaveBeenCalled());
  const { lat, lng } = course.holes[0].greenCentre;
  const coords = { latitude: lat - HUNDRED_YARDS_OF_LATITUDE, longitude: lng, accuracy: 4 };
  act(() => watchPositionAsync.mock.lastCall[1]({ timestamp: Date.now(), coords }));
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  act(() =>
    screen.root
      .findAll(({ props }) => props.onLayout)
      .forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })),
  );
  expect(await screen.findByTestId('green-centre')).toHaveTextContent('100');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({ provider: 'google', mapType: 'satellite' }),
  );

  await tap('Score');
  await tap(/^5, /);
  await tap('2', 'radio');
  await screen.findByRole('radio', { name: '2', checked: true });
  expect(screen.getByText('Hole 2')).toBeOnTheScreen();
  expect(account.outbox.queue.getState().writes).toHaveLength(3);

  server.misbehave({});
  await act(account.sync);
  const { rounds } = await api('GET /rounds', {});
  expect((await api('GET /rounds/:id', { params: rounds[0] })).scores).toMatchObject([
    { hole: 1, strokes: 5, putts: 2 },
  ]);
});

test("every screen draws a Pro golfer's season", async () => {
  const account = await signIn(login, { transport: seededTransport });
  await act(account.sync);
  const round = account.rounds.state
    .getState()
    .finished.find(({ group }) => group.length === 2 && group.every(({ userId }) => userId));
  const golferId = round.group.find(({ userId }) => userId !== account.userId).userId;
  const thread = await account.api('POST /threads', { body: { id: round.id, memberIds: [golferId] } });
  const message = { id: round.playerId, text: 'Well played', roundId: round.id };
  await account.api('POST /threads/:id/messages', { params: thread, body: message });
  const ids = { roundId: round.id, courseId: round.courseId, golferId, threadId: thread.id, messageId: message.id };

  for (const [name, { audience }] of Object.entries(screens)) {
    if (audience) continue;
    await act(async () => go.fromHome(name, { ...ids, group: 'putting', club: 'Driver' }));
    await waitFor(() => expect(account.queries.client.isFetching()).toBe(0));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    const hasFailed = screen.queryAllByText(/^(That didn’t load|Nothing here)$/).length > 0;
    expect([navigationRef.getCurrentRoute().name, hasFailed, looseText()]).toEqual([name, false, []]);
  }
});

test('known fault: the app syncs when it returns to the foreground', async () => {
  const account = await signIn(login, { transport: seededTransport });
  await act(account.sync);
  const flush = jest.spyOn(account.outbox, 'flush');

  act(() =>
    AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
  );

  await waitFor(() => expect(flush).toHaveBeenCalled());
});

test('a denied camera offers manual entry', async () => {
  await signIn(login, { transport: seededTransport });
  await act(async () => go.to('ScorecardPhoto'));
  await screen.findByText('Change course');
  await tap('Take photo');
  await tap('Enter scores by hand');
  expect(await screen.findByLabelText('Adjusted gross score')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a phone pairs the watch that asks, and after unpairing only when the golfer says so', async () => {
  const watch = { presence: async () => 'installed', publish: async () => {}, serve: jest.fn(() => () => {}) };
  const request = JSON.stringify({ deviceId: 'wrist', deviceName: 'Apple Watch', edits: [] });
  const ask = async () => JSON.parse(await act(() => watch.serve.mock.lastCall[0](request)));

  // Both platforms run at once on one server, so each has its own golfer.
  const ownLogin = { email: `${Platform.OS}-watch@parlark.test`, password: TEST_PASSWORD };
  const { token } = await createApi(seededTransport)('POST /auth/signup', { body: ownLogin });
  await createApi(seededTransport, { token })('PUT /me', { body: { gender: 'male' } });
  await signIn(ownLogin, { transport: seededTransport, watch });
  act(() => go.to('Watch'));
  await screen.findByText('Ready to pair');
  await waitFor(() => expect(watch.serve).toHaveBeenCalled());
  expect(await ask()).toHaveProperty('pairing.token');

  await tap('Unpair Apple Watch');
  await tap('Unpair');
  await screen.findByText('Ready to pair');
  expect(await ask()).toMatchObject({ error: { code: 'signed_out' } });

  await tap('Pair watch');
  await screen.findByText('Now open Parlark on your watch.');
  expect(await ask()).toHaveProperty('pairing.token');
  await screen.findByText('Apple Watch');
});
