import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function ScoreSheetCalls(_props: { record: RoundRecord; hole: number; playerId: string }): ReactNode {
  return null;
}
