import type { Course } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';

export function CoursePicker(_props: { onPick: (course: Course) => void; onClose: () => void }): ReactNode {
  return null;
}
