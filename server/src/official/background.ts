import type { Background, Context } from '../context';

export function officialBackground(_context: Context): Background {
  return {};
}
