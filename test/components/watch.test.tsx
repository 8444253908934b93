import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { go } from '../../app/src/navigation/go';
import { createApi } from '../../app/src/services/api/client';
import { TEST_PASSWORD } from '../../dev/common/testLogins';
import { seededTransport, signIn, tap } from './phone';

test('a phone pairs the watch that asks, and after unpairing only when the golfer says so', async () => {
  const watch = { presence: async () => 'installed', publish: async () => {}, serve: jest.fn(() => () => {}) };
  const request = JSON.stringify({ deviceId: 'wrist', deviceName: 'Apple Watch', edits: [] });
  const ask = async () => JSON.parse(await act(() => watch.serve.mock.lastCall[0](request)));

  // Both platforms run at once on one server, so each has its own golfer.
  const login = { email: `${Platform.OS}-watch@parlark.test`, password: TEST_PASSWORD };
  const { token } = await createApi(seededTransport)('POST /auth/signup', { body: login });
  await createApi(seededTransport, { token })('PUT /me', { body: { gender: 'male' } });
  await signIn(login, { transport: seededTransport, watch });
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
