import { missingFigures } from '@parlark/rules/round/plan';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';

/** Says what the golfer's tee lacks, and offers to take it from the paper card. The round can go ahead without. */
export function MissingFigures({ record: { round, players } }: { record: RoundRecord }): ReactNode {
  const [own, { courseId }] = [players[0], round];
  const missing = own ? missingFigures(own.tee, round.holes) : [];
  if (!own || courseId === null || missing.length === 0) return null;
  const listed = [missing.slice(0, -1).join(', '), missing.at(-1)].filter(Boolean).join(' or ');
  return (
    <Panel tone="notice">
      <AppText type="detail" tone="onNotice">
        This tee has no {listed} yet.
        {missing.includes('rating') && ' You can play it unrated, which counts for your stats but not your handicap.'}
      </AppText>
      <ActionButton
        kind="outlined"
        label="Type them from the card"
        onPress={() => go.to('TeeEditor', { courseId, teeId: own.teeId ?? undefined })}
      />
    </Panel>
  );
}
