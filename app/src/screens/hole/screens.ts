import type { ScreenTable } from '../../navigation/screenTable';

export interface HoleParams {
  Hole: { roundId: string; hole?: string };
}

export const holeScreens: ScreenTable<HoleParams> = {
  Hole: { path: 'round/:roundId/hole', title: 'Hole' },
};
