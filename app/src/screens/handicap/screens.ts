import type { ScreenTable } from '../../navigation/screenTable';

export interface HandicapParams {
  Handicap: undefined;
  PostScore: { courseId?: string } | undefined;
  /** With what a platform's approval page sends back. */
  OfficialLink: { code?: string; state?: string } | undefined;
  ImportHistory: undefined;
}

export const handicapScreens: ScreenTable<HandicapParams> = {
  Handicap: { path: 'my/handicap', title: 'Handicap', footer: 'progress' },
  PostScore: { path: 'post-score', title: 'Post score', footer: 'home' },
  OfficialLink: { path: 'my/handicap/link', title: 'Official handicap', footer: 'progress' },
  ImportHistory: { path: 'my/import', title: 'Bring your history', footer: 'me' },
};
