/** Joins a multipolygon's ways end to end. Ways that never close, as where an extract cuts them off, are dropped. */
export function joinRings(ways: readonly (readonly number[])[]): number[][] {
  const isClosed = (way: readonly number[]): boolean => way.length > 3 && way[0] === way.at(-1);
  const rings = ways.filter(isClosed).map((way) => [...way]);
  const open = ways.filter((way) => !isClosed(way));

  for (let first; (first = open.pop());) {
    let ring = [...first];
    while (!isClosed(ring)) {
      const end = ring.at(-1);
      const at = open.findIndex((way) => way[0] === end || way.at(-1) === end);
      const [next] = at < 0 ? [] : open.splice(at, 1);
      if (!next) break;
      ring = ring.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}
