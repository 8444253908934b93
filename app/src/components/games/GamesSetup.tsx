import type { Game } from '@parlark/rules/games/types';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function GamesSetup(_props: { record: RoundRecord; onChange: (games: Game[]) => void }): ReactNode {
  return null;
}
