const BUCKET_SPAN = 2 ** 22;

interface Bucket {
  /** Each id less the bucket's lowest possible one. */
  offsets: Uint32Array;
  count: number;
  firstSlot: number;
}

/** Millions of OpenStreetMap ids at four bytes each, where a Set takes about fifty. */
export class IdSet {
  private readonly buckets = new Map<number, Bucket>();
  private isSorted = true;
  size = 0;

  add(id: number): void {
    const key = Math.floor(id / BUCKET_SPAN);
    const bucket = this.buckets.get(key) ?? { offsets: new Uint32Array(0), count: 0, firstSlot: 0 };
    if (bucket.count === bucket.offsets.length) {
      const grown = new Uint32Array(16 + Math.ceil(bucket.count * 1.25));
      grown.set(bucket.offsets);
      bucket.offsets = grown;
      this.buckets.set(key, bucket);
    }
    bucket.offsets[bucket.count++] = id - key * BUCKET_SPAN;
    this.size++;
    this.isSorted = false;
  }

  private sort(): void {
    let slots = 0;
    for (const bucket of this.buckets.values()) {
      bucket.offsets.subarray(0, bucket.count).sort();
      bucket.firstSlot = slots;
      slots += bucket.count;
    }
    this.isSorted = true;
  }

  /** Below `size`, or -1 for an id that is not there. It holds until the next `add`. */
  slotOf(id: number): number {
    if (!this.isSorted) this.sort();
    const key = Math.floor(id / BUCKET_SPAN);
    const bucket = this.buckets.get(key);
    if (!bucket) return -1;
    const { offsets, count, firstSlot } = bucket;
    const wanted = id - key * BUCKET_SPAN;
    let low = 0;
    for (let high = count; low < high;) {
      const middle = (low + high) >>> 1;
      if ((offsets[middle] ?? wanted) < wanted) low = middle + 1;
      else high = middle;
    }
    return low < count && offsets[low] === wanted ? firstSlot + low : -1;
  }

  has(id: number): boolean {
    return this.slotOf(id) >= 0;
  }
}
