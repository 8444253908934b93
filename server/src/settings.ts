import { config } from 'dotenv';
import { z } from 'zod';
import { OperatorError } from './operatorError';
import { serverPath } from './paths';

export type Environment = Record<string, string | undefined>;

/** The process's environment over the `.env` file. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  config({ path: serverPath('../.env'), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Checks one group of settings, and names every one that is wrong. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new OperatorError(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
}

const coreSettings = z.object({
  DATABASE_URL: z
    .string('set it to the address of PostgreSQL, such as postgres://user:password@host:5432/parlark')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine((url) => URL.canParse(url), 'is not a valid address; percent-encode any #, / or ? in the password'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  LISTEN_ON: z.string().optional(),
  PUBLIC_URL: z.url('must be the address golfers open, such as https://golf.example.com').optional(),
  TRUSTED_PROXIES: z.coerce.number('must be the number of proxies in front of the server').int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof coreSettings>;

export function readSettings(environment: Environment): Settings {
  return parseSettings(coreSettings, environment);
}
