import type { Mailer } from '@parlark/server/mail/mailer';
import type { StandIn } from './types';

export function createInbox(): StandIn<Mailer> {
  return { service: {} };
}
