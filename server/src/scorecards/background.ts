import type { Background, Context } from '../context';

export function scorecardBackground(_context: Context): Background {
  return {};
}
