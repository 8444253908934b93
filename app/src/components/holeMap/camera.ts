// How a hole's plane, in metres with y up, is laid on the screen, in points with y down.
import type { XY } from '@parlark/rules/distance/plane';
import { partWay, type Box } from '@parlark/rules/distance/shapes';
import { clamp } from '@parlark/rules/numbers';

export interface Camera {
  /** Where the plane's origin is on the screen. */
  x: number;
  y: number;
  /** Points to the metre. */
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

export function toScreen(camera: Camera, { x, y }: XY): XY {
  return { x: camera.x + x * camera.scale, y: camera.y - y * camera.scale };
}

export function toGround(camera: Camera, { x, y }: XY): XY {
  return { x: (x - camera.x) / camera.scale, y: (camera.y - y) / camera.scale };
}

export function middleOf({ min, max }: Box): XY {
  return partWay(min, max, 0.5);
}

export function heldWithin({ x, y }: XY, { min, max }: Box): XY {
  return { x: clamp(x, min.x, max.x), y: clamp(y, min.y, max.y) };
}

/** The camera that puts a spot of ground at a place on the screen. */
export function pinning(ground: XY, screen: XY, scale: number): Camera {
  return { x: screen.x - ground.x * scale, y: screen.y + ground.y * scale, scale };
}

/** The closest camera, up to `maxScale`, that shows all of `ground` in the middle of `frame`. */
export function fitting(ground: Box, frame: Box, maxScale: number): Camera {
  const fit = (axis: keyof XY): number =>
    Math.max(1, frame.max[axis] - frame.min[axis]) / (ground.max[axis] - ground.min[axis]);
  return pinning(middleOf(ground), middleOf(frame), Math.min(fit('x'), fit('y'), maxScale));
}

/** For an SVG group whose children are drawn in the plane's own metres. */
export function svgTransform({ x, y, scale }: Camera): string {
  return `matrix(${scale} 0 0 ${-scale} ${x} ${y})`;
}
