import type { ScreenTable } from '../../navigation/screenTable';

export interface CourseParams {
  CourseSearch: undefined;
  Course: { courseId: string };
  TeeEditor: { courseId: string; teeId?: string };
  NumberHoles: { courseId: string };
  Downloads: undefined;
}

export const courseScreens: ScreenTable<CourseParams> = {
  CourseSearch: { path: 'find-course', title: 'Courses', footer: 'lists' },
  Course: { path: 'course/:courseId', title: 'Course', footer: 'lists' },
  TeeEditor: { path: 'course/:courseId/tee', title: 'Tee', footer: 'lists' },
  NumberHoles: { path: 'course/:courseId/numbers', title: 'Number the holes', footer: 'lists' },
  Downloads: { path: 'my/downloads', title: 'Downloads', footer: 'lists' },
};
