import type { ScreenTable } from '../../navigation/screenTable';

export interface WatchParams {
  Watch: undefined;
}

export const watchScreens: ScreenTable<WatchParams> = {
  Watch: { path: 'my/watch', title: 'Watch', footer: 'me' },
};
