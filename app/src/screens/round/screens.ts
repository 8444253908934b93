import type { ScreenTable } from '../../navigation/screenTable';

export interface RoundParams {
  RoundList: undefined;
  RoundSetup: { courseId?: string; teeId?: string; repeat?: string } | undefined;
  Card: { roundId: string };
  RoundSummary: { roundId: string };
}

export const roundScreens: ScreenTable<RoundParams> = {
  RoundList: { path: 'my/rounds', title: 'Rounds', footer: 'lists' },
  RoundSetup: { path: 'play', title: 'New round' },
  Card: { path: 'round/:roundId/card', title: 'Card' },
  RoundSummary: { path: 'round/:roundId', title: 'Round', footer: 'lists' },
};
