import type { ScreenTable } from '../../navigation/screenTable';

export interface CourseParams {
  CourseSearch: undefined;
  Course: { courseId: string };
  TeeEditor: { courseId: string; teeId?: string };
  NumberHoles: { courseId: string };
  Downloads: undefined;
}

export const courseScreens: ScreenTable<CourseParams> = {
  CourseSearch: {
    path: 'find-course',
    title: 'Courses',
    footer: 'lists',
    load: async () => (await import('./CourseSearchScreen')).CourseSearchScreen,
  },
  Course: {
    path: 'course/:courseId',
    title: 'Course',
    footer: 'lists',
    load: async () => (await import('./CourseScreen')).CourseScreen,
  },
  TeeEditor: {
    path: 'course/:courseId/tee',
    title: 'Tee',
    footer: 'lists',
    load: async () => (await import('./TeeEditorScreen')).TeeEditorScreen,
  },
  NumberHoles: {
    path: 'course/:courseId/numbers',
    title: 'Number the holes',
    footer: 'lists',
    load: async () => (await import('./NumberHolesScreen')).NumberHolesScreen,
  },
  Downloads: {
    path: 'my/downloads',
    title: 'Downloads',
    footer: 'lists',
    load: async () => (await import('./DownloadsScreen')).DownloadsScreen,
  },
};
