import { scorePrompts } from '@parlark/rules/games/prompts';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { useCalls } from '../../hooks/useCalls';
import { PromptList } from './PromptChips';

interface Props {
  record: RoundRecord;
  hole: number;
  playerId: string;
}

export function ScoreSheetCalls({ record, hole, playerId }: Props): ReactNode {
  const { callable, make } = useCalls(record);
  return <PromptList prompts={scorePrompts(record, hole, playerId, callable)} make={make} />;
}
