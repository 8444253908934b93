import { createReadStream, statSync } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { BrokenFile } from '../report';
import { READINGS, TYPE_ORDER, type ElementSource, type OsmElement } from './elements';

const PROGRESS_EVERY_MS = 5000;
const TRUNCATED_MESSAGE = 'It is cut short, or is not .osm.pbf. Download it again.';

/** The parser throws where a stream should report, which would end the process. */
class PbfDecoder extends OSMTransform {
  private isFirstChunk = true;

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    // A file opens with a small 32-bit header length. The parser would buffer for a huge one in quadratic time.
    if (this.isFirstChunk && chunk[0] !== 0) return next(new BrokenFile(TRUNCATED_MESSAGE));
    this.isFirstChunk = false;
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(new BrokenFile(`It is not valid .osm.pbf: ${(error as Error).message}`));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (cause) {
      done(new BrokenFile(TRUNCATED_MESSAGE, { cause }));
    }
  }
}

/** Concatenated extracts are out of order, and once sorted have each shared element twice in a row. */
function createOrderedVisitor(visit: (element: OsmElement) => void): (element: OsmElement) => void {
  let previous: OsmElement | undefined;
  return (element) => {
    if (element.type === previous?.type) {
      if (element.id === previous.id) return;
    } else if (previous && TYPE_ORDER[element.type] < TYPE_ORDER[previous.type]) {
      throw new BrokenFile(`It has a ${element.type} after a ${previous.type}. Put it in order with osmium sort.`);
    }
    previous = element;
    visit(element);
  };
}

export function pbfElements(path: string, onProgress: (step: string) => void): ElementSource {
  const { size } = statSync(path);
  let reading = 0;
  let reportedAt = performance.now();

  return (visit) => {
    reading++;
    const file = createReadStream(path);
    const visitInOrder = createOrderedVisitor(visit);
    const decoder = new PbfDecoder({}, { readableHighWaterMark: 1 });
    return pipeline(file, decoder, async () => {
      // The default iterator would replace an error thrown in this loop with an AbortError.
      const blocks = decoder.iterator({ destroyOnReturn: false });
      for await (const block of blocks as AsyncIterable<Partial<OsmElement>[]>) {
        // The file's header comes as an element with no type.
        for (const element of block) if (element.type) visitInOrder(element as OsmElement);
        if (performance.now() - reportedAt < PROGRESS_EVERY_MS) continue;
        reportedAt = performance.now();
        onProgress(`pass ${reading} of ${READINGS}, ${Math.floor((100 * file.bytesRead) / size)}%`);
      }
    });
  };
}
