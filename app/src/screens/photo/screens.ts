import type { ScreenTable } from '../../navigation/screenTable';

export interface PhotoParams {
  ScorecardPhoto: { courseId?: string } | undefined;
}

export const photoScreens: ScreenTable<PhotoParams> = {
  ScorecardPhoto: { path: 'post-score/photo', title: 'Scorecard photo', footer: 'home' },
};
