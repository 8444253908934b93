import { formatToPar } from '@parlark/rules/format';
import { shortName } from '@parlark/rules/names';
import type { RoundDigest } from '@parlark/rules/round/played';
import { standingsOf } from '@parlark/rules/round/standings';
import { memo, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useRoundsInPlay } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';
import { AppText } from '../common/AppText';
import { Backstage } from '../common/Backstage';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import type { StateMessageProps } from '../common/StateMessage';
import { Tag } from '../common/Tag';
import { describeRound } from './describeRound';

const PLAYERS_SHOWN = 4;

function noticeOf({ accepted, status, official }: RoundDigest): string | null {
  if (!accepted) return 'Waiting for you to accept';
  if (status === 'in_progress') return 'In play';
  return official && official.state !== 'accepted' ? 'Not yet posted' : null;
}

/** A round in a list. It opens the hole in play, or the summary once the round is finished. */
export const RoundTile = memo(function RoundTile({ round }: { round: RoundDigest }): ReactNode {
  const { userId } = useAccount();
  const { id: roundId, group, totals } = round;
  const notice = noticeOf(round);
  const standings = group.length > 1 ? standingsOf(group, 'gross') : [];
  const shown = standings.filter(({ entry }, at) => at < PLAYERS_SHOWN || entry.userId === userId);
  return (
    <Panel onPress={() => go.to(round.status === 'in_progress' ? 'Hole' : 'RoundSummary', { roundId })}>
      <Row>
        <Fill>
          <AppText type="title" numberOfLines={2}>
            {round.courseName}
          </AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {describeRound(round)}
          </AppText>
        </Fill>
        <AppText type="figureLarge">
          {totals.gross}
          {totals.toPar !== null && (
            <AppText type="detail" tone="onSurfaceVariant">{` ${formatToPar(totals.toPar)}`}</AppText>
          )}
        </AppText>
      </Row>
      {(notice !== null || standings.length > 0) && (
        <Row wrap gap={6}>
          {notice && <Tag kind="notice" label={notice} />}
          {shown.map(({ entry, place }) => (
            <Tag
              key={entry.id}
              kind={place === 1 ? 'leader' : 'solid'}
              label={[shortName(entry, group, userId), entry.totals.gross].filter(Boolean).join(' ')}
            />
          ))}
          {shown.length < standings.length && <Tag label={`${standings.length - shown.length} more`} />}
        </Row>
      )}
    </Panel>
  );
});

/** Apart from the finished rounds, so that scoring a hole redraws only these. */
export function RoundsInPlay(): ReactNode {
  const tiles = useRoundsInPlay()
    .filter(({ accepted }) => accepted)
    .map((round) => <RoundTile key={round.id} round={round} />);
  return <Backstage>{tiles}</Backstage>;
}

export const NO_ROUNDS: StateMessageProps = {
  icon: 'golf',
  title: 'No rounds yet – start or post your first.',
  action: { label: 'Bring rounds from another app', onPress: () => go.to('ImportHistory') },
};
