import type { XY } from '@parlark/rules/distance/plane';
import type { Box } from '@parlark/rules/distance/shapes';
import { useState } from 'react';
import { heldWithin, pinning, toGround, type Camera, type Size } from './camera';

export interface CameraControl {
  camera: Camera;
  /** Whether the golfer has zoomed away from the usual framing. */
  isZoomed: boolean;
  zoomBy: (factor: number, focus: XY) => void;
  panBy: (shift: XY) => void;
  /** Null returns to the usual framing. */
  moveTo: (camera: Camera | null) => void;
}

interface Limits {
  /** The middle of the screen stays over this ground. */
  ground: Box;
  /** The scale that shows everything. */
  widest: number;
}

const CLOSEST = 30;

export function useCamera(usual: Camera, { width, height }: Size, { ground, widest }: Limits): CameraControl {
  const [chosen, moveTo] = useState<Camera | null>(null);
  const middle = { x: width / 2, y: height / 2 };
  const held = (camera: Camera): Camera => pinning(heldWithin(toGround(camera, middle), ground), middle, camera.scale);

  return {
    camera: chosen ?? usual,
    isZoomed: chosen !== null,
    moveTo,
    panBy: ({ x, y }) => moveTo((last) => last && held({ ...last, x: last.x + x, y: last.y + y })),
    zoomBy: (factor, focus) =>
      moveTo((last) => {
        const from = last ?? usual;
        const scale = Math.min(CLOSEST, from.scale * factor);
        if (scale > widest) return held(pinning(toGround(from, focus), focus, scale));
        return usual.scale > widest * 1.1 ? last : null;
      }),
  };
}
