/** Millions of OpenStreetMap ids at eight bytes each, where a Set takes about fifty. */
export class IdSet {
  private ids = new Float64Array(1024);
  private isSorted = true;
  private count = 0;

  add(id: number): void {
    if (this.count === this.ids.length) {
      const grown = new Float64Array(Math.ceil(this.count * 1.5));
      grown.set(this.ids);
      this.ids = grown;
    }
    this.isSorted &&= id >= (this.ids[this.count - 1] ?? id);
    this.ids[this.count++] = id;
  }

  get size(): number {
    return this.count;
  }

  /** Below `size`, or -1 for an id that is not there. It holds until the next `add`. */
  slotOf(id: number): number {
    if (!this.isSorted) this.ids.subarray(0, this.count).sort();
    this.isSorted = true;
    let low = 0;
    for (let high = this.count; low < high;) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? id) < id) low = middle + 1;
      else high = middle;
    }
    return low < this.count && this.ids[low] === id ? low : -1;
  }

  has(id: number): boolean {
    return this.slotOf(id) >= 0;
  }
}
