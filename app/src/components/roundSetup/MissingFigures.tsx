import { listOf } from '@parlark/rules/format';
import { missingFigures } from '@parlark/rules/round/plan';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import { NoticePanel } from '../common/NoticePanel';

/** Says what the golfer's tee lacks, and offers to take it from the paper card. The round can go ahead without. */
export function MissingFigures({ record: { round, players } }: { record: RoundRecord }): ReactNode {
  const [own, { courseId }] = [players[0], round];
  const missing = own ? missingFigures(own.tee, round.holes) : [];
  if (!own || courseId === null || missing.length === 0) return null;
  const typeThem = (): void => go.to('TeeEditor', { courseId, teeId: own.teeId ?? undefined });
  return (
    <NoticePanel action={{ label: 'Type them from the card', onPress: typeThem }}>
      This tee has no {listOf(missing, 'or')} yet.
      {missing.includes('rating') && ' You can play it unrated, which counts for your stats but not your handicap.'}
    </NoticePanel>
  );
}
