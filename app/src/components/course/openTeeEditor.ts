// A link's params can hold only strings, so the opener's callback waits here while the tee editor is open.
import type { TeeFigures } from '@parlark/rules/course/types';
import { go } from '../../navigation/go';
import type { CourseParams } from '../../screens/course/screens';

type SaveListener = (teeId: string, figures: TeeFigures) => void;

let saveListener: SaveListener | null = null;

export function openTeeEditor(params: CourseParams['TeeEditor'], onSaved: SaveListener): void {
  saveListener = onSaved;
  go.to('TeeEditor', params);
}

export function reportSavedTee(teeId: string, figures: TeeFigures): void {
  saveListener?.(teeId, figures);
}

export function clearSaveListener(): void {
  saveListener = null;
}
