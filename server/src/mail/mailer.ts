import type { Environment } from '../settings';

export type Mailer = object;

export function createMailer(_environment: Environment): Mailer {
  return {};
}
