import type { Background, Context } from '../context';

export function subscriptionBackground(_context: Context): Background {
  return {};
}
