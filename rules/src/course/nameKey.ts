import { plainWords, tellingWords } from './words';

/** Equal for "Torrey Pines GC (South)" and "Torrey Pines ~ South Course". */
export function nameKey(name: string): string {
  const telling = tellingWords(name);
  return [...new Set(telling.length > 0 ? telling : plainWords(name))].sort().join(' ');
}
