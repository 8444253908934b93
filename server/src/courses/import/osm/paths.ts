import type { Point } from '@parlark/rules/distance/point';
import Pbf from 'pbf';
import type { ElementSource } from './elements';
import { IdSet } from './idSet';

const MISSING = -(2 ** 31);
const UNITS_PER_DEGREE = 1e7;

/** Nodes that the file lacks are left out. */
interface Part {
  points: Point[];
  isWhole: boolean;
}

/** Lists of node ids, and later those nodes' positions, in about fifteen bytes a node. */
export class Paths {
  private readonly packed = new Pbf();
  private readonly nodes = new IdSet();
  private lats = new Int32Array(0);
  private lngs = new Int32Array(0);

  /** Takes the parts of one feature, and returns the handle by which to read them back. */
  add(parts: readonly (readonly number[])[]): number {
    const handle = this.packed.pos;
    this.packed.writeVarint(parts.length);
    for (const refs of parts) {
      this.packed.writeVarint(refs.length);
      refs.forEach((ref, at) => {
        this.packed.writeSVarint(ref - (refs[at - 1] ?? 0));
        this.nodes.add(ref);
      });
    }
    return handle;
  }

  /** Comes after the last `add`. */
  async locate(source: ElementSource): Promise<void> {
    this.lats = new Int32Array(this.nodes.size).fill(MISSING);
    this.lngs = new Int32Array(this.nodes.size);
    await source((element) => {
      if (element.type !== 'node') return;
      const slot = this.nodes.slotOf(element.id);
      if (slot < 0) return;
      this.lats[slot] = Math.round(element.lat * UNITS_PER_DEGREE);
      this.lngs[slot] = Math.round(element.lon * UNITS_PER_DEGREE);
    });
  }

  read(handle: number): Part[] {
    this.packed.pos = handle;
    return Array.from({ length: this.packed.readVarint() }, () => this.readPart());
  }

  private readPart(): Part {
    const count = this.packed.readVarint();
    const points: Point[] = [];
    for (let at = 0, ref = 0; at < count; at++) {
      const slot = this.nodes.slotOf((ref += this.packed.readSVarint()));
      const [lat = MISSING, lng = 0] = [this.lats[slot], this.lngs[slot]];
      if (lat !== MISSING) points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
    }
    return { points, isWhole: points.length === count };
  }
}
