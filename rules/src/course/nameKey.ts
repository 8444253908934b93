const FILLER = new Set(['the', 'at', 'and', 'golf', 'club', 'country', 'course', 'gc', 'cc', 'klub', 'golfklub']);

/** The words that tell one course from another, as written. */
export function tellingWords(name: string): string[] {
  const words = name.normalize().split(/[^\p{L}\p{M}\p{N}'’]+/u).filter(Boolean);
  const telling = words.filter((word) => !FILLER.has(word.toLowerCase()));
  return telling.length > 0 ? telling : words;
}

/** Equal for "Torrey Pines GC (South)" and "Torrey Pines ~ South Course". */
export function nameKey(name: string): string {
  return tellingWords(name.normalize('NFD').replace(/[\p{M}'’]/gu, '').toLowerCase()).sort().join(' ');
}
