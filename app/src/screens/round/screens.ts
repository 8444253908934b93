import type { ScreenTable } from '../../navigation/screenTable';

export interface RoundParams {
  RoundList: undefined;
  RoundSetup: { courseId?: string; repeat?: string } | undefined;
  Card: { roundId: string };
  RoundSummary: { roundId: string };
}

export const roundScreens: ScreenTable<RoundParams> = {
  RoundList: {
    path: 'my/rounds',
    title: 'Rounds',
    footer: 'lists',
    load: async () => (await import('./RoundListScreen')).RoundListScreen,
  },
  RoundSetup: {
    path: 'play',
    title: 'New round',
    load: async () => (await import('./RoundSetupScreen')).RoundSetupScreen,
  },
  Card: { path: 'round/:roundId/card', title: 'Card', load: async () => (await import('./CardScreen')).CardScreen },
  RoundSummary: {
    path: 'round/:roundId',
    title: 'Round',
    footer: 'lists',
    load: async () => (await import('./RoundSummaryScreen')).RoundSummaryScreen,
  },
};
