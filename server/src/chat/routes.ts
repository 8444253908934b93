import type { chatRoutes } from '@parlark/contract/chat';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export function chatHandlers(_context: Context): Handlers<typeof chatRoutes> {
  return {};
}
