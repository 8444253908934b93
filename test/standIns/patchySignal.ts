import { createServer, request as forward } from 'node:http';
import { serveLocally } from './localServer';

/**
 * Stands between a watch and the server. `state` is `good`, `none`, `losesReplies` (the server acts, and the
 * connection drops before its answer) or `signInPage` (a clubhouse's Wi-Fi answers in its place).
 */
export async function startPatchySignal(serverUrl) {
  const signal = { state: 'good', reachedServer: 0 };
  const listener = createServer((request, response) => {
    if (signal.state === 'none') return response.destroy();
    if (signal.state === 'signInPage') return response.end('<html>Welcome to the clubhouse</html>');
    signal.reachedServer++;
    const { method, headers } = request;
    const onward = forward(serverUrl + request.url, { method, headers }, (reply) => {
      if (signal.state === 'good') return reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      reply.resume();
      response.destroy();
    });
    request.pipe(onward);
  });
  return Object.assign(signal, await serveLocally(listener));
}
