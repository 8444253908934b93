import type { Mail, Mailer } from '@parlark/server/mail/mailer';
import express from 'express';
import type { StandIn } from './types';

const MOST_KEPT = 200;

/** Keeps mail instead of sending it. `GET /dev/inbox` lists it, newest first. */
export function createInbox(): StandIn<Mailer> {
  let mails: Mail[] = [];
  return {
    service: {
      send(mail) {
        mails = [mail, ...mails].slice(0, MOST_KEPT);
        return Promise.resolve();
      },
    },
    controls: express.Router().get('/inbox', (_request, response) => void response.json({ mails })),
  };
}
