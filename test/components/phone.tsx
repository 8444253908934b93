import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../app/src/App';
import { useSession } from '../../app/src/contexts/appContexts';
import { createRealServices } from '../../app/src/services/realServices';
import { createInProcessRealtime } from '../standIns/inProcessRealtime';
import { createLocalPush } from '../standIns/localPush';

configure({ asyncUtilTimeout: 60_000 });
AppState.currentState = 'active';

const serverUrl = process.env.SEEDED_SERVER_URL;

/** React Native's own fetch needs a phone, so this reaches the seeded server through Node. */
export async function seededTransport({ method, path, token, body }) {
  const reply = await new Promise((resolve, reject) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    httpRequest(serverUrl + path, { method, headers, agent: false }, resolve)
      .on('error', reject)
      .end(JSON.stringify(body));
  });
  return { status: reply.statusCode, body: JSON.parse(await text(reply)), serverTime: Date.now() };
}

let session;
let faults;

function SessionSpy() {
  session = useSession();
}

beforeEach(() => {
  faults = [];
  // Replies arrive when they will, as on a phone, so React's advice to wrap them in act() does not apply.
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => /act\(/.test(parts[0]) || faults.push(parts.join(' ').slice(0, 600)));
});

afterEach(async () => {
  await act(() => session.end('erase'));
  expect(faults).toEqual([]);
});

export const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

/** Launches the whole app and signs in through its form. */
export async function signIn({ email, password }, standIns) {
  const services = {
    ...createRealServices(serverUrl),
    realtime: createInProcessRealtime(),
    push: createLocalPush(),
    ...standIns,
  };
  render(
    <App services={services}>
      <SessionSpy />
    </App>,
  );
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await tap('Sign in');
  await screen.findByText('Last rounds');
  return session.state.getState().account;
}

/** A browser draws text that is outside a Text, where a phone crashes. */
export function looseText(node = screen.toJSON(), isInText = false) {
  if (typeof node === 'string') return isInText ? [] : [node];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) => looseText(child, node.type === 'Text'));
}
