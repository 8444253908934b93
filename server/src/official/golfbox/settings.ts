import { z } from 'zod';

const address = (what: string): z.ZodType<string> =>
  z.url(`must be ${what}`).transform((url) => url.replace(/\/$/, ''));
const issued = (what: string): z.ZodString => z.string(`must be the ${what} that the union issued`);

export const golfBoxSettings = z.object({
  PUBLIC_URL: address('the address golfers open, which GolfBox sends them back to'),
  GOLFBOX_AUTH_URL: address("GolfBox's sign-in address").default('https://auth.golfbox.io'),
  GOLFBOX_API_URL: address("the union's API address, ending in your API set"),
  GOLFBOX_USERNAME: issued('API account'),
  GOLFBOX_PASSWORD: issued('API password'),
  GOLFBOX_CLIENT_ID: issued('client id'),
  GOLFBOX_CLIENT_SECRET: z.string().optional(),
  GOLFBOX_TOKEN_KEY: z.hex('must be 64 hex digits, such as from `openssl rand -hex 32`').length(64),
});

export type GolfBoxSettings = z.output<typeof golfBoxSettings>;
