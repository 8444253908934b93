import { z } from 'zod';
import { HttpError } from '../http/errors';
import { parseSettings, type Environment } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

type SmtpError = Error & { code?: string; responseCode?: number };

const SENDER_ADVICE = 'set it to the sender, such as Parlark <hello@example.com>';

const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@mail.example.com:465' }),
  MAIL_FROM: z.string(SENDER_ADVICE).includes('@', SENDER_ADVICE),
});

/** Short, so that the golfer hears of a dead mail server before the app gives up on the request. */
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

const noMail: Mailer = {
  send: () => Promise.reject(new HttpError(503, 'unavailable', 'This server is not set up to send e-mail.')),
};

export function createMailer(environment: Environment): Mailer {
  if (!environment.SMTP_URL) return noMail;
  const { SMTP_URL: url, MAIL_FROM: from } = parseSettings(mailSettings, environment);
  const requireTLS = !THIS_MACHINE.includes(new URL(url).hostname);
  return {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({ url, requireTLS, ...TIMEOUTS }, { from });
      await transport.sendMail(mail).catch(({ code, responseCode, message }: SmtpError) => {
        // Only a socket error's message is safe to log. A mail server's refusal quotes the address.
        throw new Error(`SMTP failed: ${code} ${code === 'ESOCKET' ? message : (responseCode ?? '')}`);
      });
    },
  };
}
