import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function ScoreSheet(_props: {
  record: RoundRecord;
  hole: number;
  playerId?: string;
  onClose: () => void;
  onHoleScored?: () => void;
}): ReactNode {
  return null;
}
