// Finds each figure on the map a place where it covers no other, nor the green, nor a control.
import type { XY } from '@parlark/rules/distance/plane';
import { overlaps, type Box } from '@parlark/rules/distance/shapes';
import type { LABELS } from '../../theme/mapColors';
import { heldWithin, type Size } from './camera';
import type { Viewport } from './framing';

type LabelKind = keyof typeof LABELS;

export interface Label {
  key: string;
  kind: LabelKind;
  text: string;
  /** What a screen reader says. */
  spoken: string;
  /** Where its middle could go, best first, given its width. */
  places: (width: number) => XY[];
  /** The spots that it could be tied to by a line. */
  subject?: XY[];
}

export interface PlacedLabel extends Label {
  box: Box;
}

export const LABEL_FONT_SIZES: Record<LabelKind, number> = { aim: 18, water: 13, sand: 13, note: 11 };

/** Estimated, since measuring text would cost a second layout for every fix. */
function sizeOf({ kind, text }: Label): Size {
  const fontSize = LABEL_FONT_SIZES[kind];
  const narrow = text.replace(/[^ /·ilr]/g, '').length;
  return {
    width: Math.ceil(fontSize * (0.66 * text.length - 0.36 * narrow + 1.1)),
    height: Math.ceil(fontSize * 1.65),
  };
}

/** Earlier labels choose first. One with no free place is left out, unless it is the distance to aim by. */
export function placeLabels(labels: readonly Label[], keepClear: readonly Box[], viewport: Viewport): PlacedLabel[] {
  const taken = [...keepClear];
  return labels.flatMap((label) => {
    const { width, height } = sizeOf(label);
    const room = { min: { x: 4, y: 4 }, max: { x: viewport.width - width - 4, y: viewport.floor - height } };
    const boxes = label.places(width).map(({ x, y }) => {
      const min = heldWithin({ x: Math.round(x - width / 2), y: Math.round(y - height / 2) }, room);
      return { min, max: { x: min.x + width, y: min.y + height } };
    });
    const free = boxes.find((each) => !taken.some((other) => overlaps(each, other)));
    const box = free ?? (label.kind === 'aim' ? boxes[0] : undefined);
    if (!box) return [];
    taken.push({ min: { x: box.min.x - 2, y: box.min.y - 2 }, max: { x: box.max.x + 2, y: box.max.y + 2 } });
    return { ...label, box };
  });
}
