import type { ScoreChanges } from '@parlark/rules/round/types';

/** Lets a computer's keyboard stand in for the keypad: 1 to 9 are strokes, and X is a pick-up. */
export function onTypedScore(onScore: (changes: ScoreChanges) => void): (key: string) => void {
  return (key) => {
    if (/^[1-9]$/.test(key)) onScore({ strokes: Number(key) });
    if (key.toLowerCase() === 'x') onScore({ pickedUp: true });
  };
}
