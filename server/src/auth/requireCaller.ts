import { Refusal } from '@parlark/rules/refusal';
import { HttpError } from '../http/errors';
import type { Caller } from './sessions';

/** For routes and rooms alike. A watch's token opens only what is part of playing a round. */
export function requireCaller(caller: Caller | null, { isPlay }: { isPlay: boolean }): Caller {
  if (!caller) throw new HttpError(401, 'signed_out', 'Sign in to continue.');
  if (caller.scope === 'play' && !isPlay) throw new Refusal('forbidden', 'A watch can only play rounds.');
  return caller;
}
