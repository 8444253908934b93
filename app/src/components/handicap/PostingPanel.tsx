import { requireOwnCard } from '@parlark/rules/round/access';
import { playedRoundOf } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useHandicapRecord } from '../../hooks/handicap/useHandicapRecord';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { PostingStatus } from '../official/PostingStatus';
import { describeCounting } from './describeCounting';
import { RateTeeRow } from './RateTeeRow';
import { WorkingSheet } from './WorkingSheet';

/** A finished round's posting status, and its differential or why it has none. */
export function PostingPanel({ record }: { record: RoundRecord }): ReactNode {
  const round = playedRoundOf(record, requireOwnCard(record.players, useAccount().userId));
  const handicap = useHandicapRecord().data;
  const [isOpen, setIsOpen] = useState(false);
  if (!handicap || round.status === 'in_progress') return <PostingStatus round={round} />;

  const working = handicap.rounds.get(round.id);
  const score =
    handicap.scores.find(({ roundIds }) => roundIds.includes(round.id)) ??
    (typeof working === 'object' ? { parts: [{ round, working }] } : undefined);
  return (
    <>
      <PostingStatus round={round} />
      <Panel flush>
        <MenuRow
          icon="chart-line"
          {...describeCounting(handicap, round.id)}
          onPress={score && (() => setIsOpen(true))}
        />
        {working === 'unrated' && round.courseId && <RateTeeRow record={record} courseId={round.courseId} />}
      </Panel>
      {isOpen && score && <WorkingSheet {...score} onClose={() => setIsOpen(false)} />}
    </>
  );
}
