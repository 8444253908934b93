import type { Background, Context } from '../context';

export function accountBackground(_context: Context): Background {
  return {};
}
