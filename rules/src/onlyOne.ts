/** The one candidate, or null when there is none or a choice. */
export function onlyOne<Item>([first, second]: readonly Item[]): Item | null {
  return second === undefined ? (first ?? null) : null;
}
