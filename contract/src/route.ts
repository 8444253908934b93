import type { PaidFeature } from '@parlark/rules/pro';
import type { z } from 'zod';

export interface RateLimit {
  requests: number;
  seconds: number;
}

export interface RouteSpec {
  summary: string;
  /** A signed-in golfer unless stated. `play` also admits a watch's token; `public` needs none. */
  access?: 'public' | 'play';
  paid?: PaidFeature;
  /** Counted for each account, or for each network address on a public route. */
  rate?: RateLimit;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is raw bytes, not JSON. */
  upload?: true;
  maxBodyBytes?: number;
  reply: z.ZodType;
}

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

/** Routes by method and path. The key is all that a client needs at run time. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, RouteSpec>;

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type InputOf<Spec> = { [Key in Part & keyof Spec]: z.input<Spec[Key]> } & (Spec extends { upload: true }
  ? { body: Blob }
  : unknown);

/** What a handler gets, after validation. */
export type ParsedOf<Spec> = { [Key in Part & keyof Spec]: z.output<Spec[Key]> } & (Spec extends { upload: true }
  ? { body: Uint8Array }
  : unknown);

export type ReplyOf<Spec extends RouteSpec> = z.output<Spec['reply']>;
