import type { Readable } from 'node:stream';
import type { ParsedOf, ReplyOf, RouteSpec } from '@parlark/contract/route';
import type { Request } from 'express';
import type { Caller } from '../auth/sessions';

/** A request that has passed its route's checks: sign-in, Pro, rate and shape. */
export type Checked<Spec> = ParsedOf<Spec> & { request: Request } & (Spec extends { access: 'public' }
    ? unknown
    : { caller: Caller });

/** One function for each route of a contract table, returning that route's reply or a stream of its JSON text. */
export type Handlers<Table extends Record<string, RouteSpec>> = {
  [Name in keyof Table]: (
    checked: Checked<Table[Name]>,
  ) => Promise<ReplyOf<Table[Name]> | Readable> | ReplyOf<Table[Name]>;
};
