import type { Background, Context } from '../context';

export function realtimeBackground(_context: Context): Background {
  return {};
}
