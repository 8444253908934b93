import type { Response } from 'express';
import { HttpError } from '../http/errors';

export const UPLOADS_AT_ONCE = { perAccount: 8, perProcess: 24 };

/** A large body is held in memory until it is answered, so a rate alone would let a burst of them exhaust a process. */
export function createUploadGate(): (who: string, response: Response) => void {
  const underWay = new Map<Response, string>();
  return (who, response) => {
    const own = [...underWay.values()].filter((sender) => sender === who);
    if (underWay.size >= UPLOADS_AT_ONCE.perProcess || own.length >= UPLOADS_AT_ONCE.perAccount) {
      throw new HttpError(503, 'busy', 'Many uploads are under way. Try again in a moment.', { 'Retry-After': '15' });
    }
    // A client that left while it was being checked has closed already, and would keep its place for good.
    if (response.closed) return;
    underWay.set(response, who);
    response.once('close', () => underWay.delete(response));
  };
}
