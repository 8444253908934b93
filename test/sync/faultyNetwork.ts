import { setTimeout as wait } from 'node:timers/promises';
import { OfflineError } from '../../app/src/services/api/errors';

/** Wraps a transport so that requests are dropped, doubled, delayed and reordered, and replies are lost. */
export function createFaultyNetwork(transport, random) {
  const stragglers = [];
  const sendLater = (request) => stragglers.push(wait(random() * 60).then(() => transport(request)));
  const noAnswer = () => Promise.reject(new OfflineError());

  const faults = [
    noAnswer,
    (request) => transport(request).then(noAnswer),
    (request) => (sendLater(request), noAnswer()),
    (request) => (sendLater(request), transport(request)),
    (request) => wait(random() * 20).then(() => transport(request)),
    (request) => transport(request).then((reply) => wait(random() * 20, reply)),
  ];

  const network = {
    faultRate: 0.4,
    send: (request) =>
      (random() < network.faultRate ? faults[Math.floor(random() * faults.length)] : transport)(request),
    async mend() {
      network.faultRate = 0;
      await Promise.all(stragglers);
    },
  };
  return network;
}
