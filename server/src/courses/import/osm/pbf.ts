import { createReadStream, statSync } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { BrokenFile } from '../report';
import { READINGS, type ElementSource, type OsmElement } from './elements';

const PROGRESS_EVERY_MS = 5000;

/** The parser throws where a stream should report, which would end the process. */
class PbfDecoder extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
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
      done(new BrokenFile('It is cut short, or is not .osm.pbf. Download it again.', { cause }));
    }
  }
}

export function pbfElements(path: string, onProgress: (step: string) => void): ElementSource {
  const { size } = statSync(path);
  let reading = 0;
  let reportedAt = performance.now();

  return (visit) => {
    reading++;
    const file = createReadStream(path);
    return pipeline(file, new PbfDecoder({}, { readableHighWaterMark: 1 }), async (blocks) => {
      for await (const block of blocks as AsyncIterable<Partial<OsmElement>[]>) {
        // The file's header comes as an element with no type.
        for (const element of block) if (element.type) visit(element as OsmElement);
        if (performance.now() - reportedAt < PROGRESS_EVERY_MS) continue;
        reportedAt = performance.now();
        onProgress(`pass ${reading} of ${READINGS}, ${Math.floor((100 * file.bytesRead) / size)}%`);
      }
    });
  };
}
