import { describeScoreChange } from '@parlark/rules/group/scoreChange';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useServer } from '../../hooks/useServer';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

/** Who changed the golfer's scores in one round, or else in the round last changed, until they have seen it. */
export function ScoreChangeNotice({ roundId: wanted }: { roundId?: string }): ReactNode {
  const { api } = useAccount();
  const all = useServer('GET /score-changes', {}).data?.changes ?? [];
  const changes = all.filter(({ roundId }) => roundId === (wanted ?? all[0]?.roundId));
  const dismiss = useAction(() => api('POST /score-changes/dismiss', { body: { ids: changes.map(({ id }) => id) } }), {
    refreshes: ['GET /score-changes'],
  });
  if (!changes[0]) return null;
  const { roundId, courseName } = changes[0];
  return (
    <Panel tone="notice">
      <AppText type="title" tone="onNotice">
        Your card at {courseName}
      </AppText>
      {changes.map((change) => (
        <AppText key={change.id} type="detail" tone="onNotice">
          {describeScoreChange(change)}
        </AppText>
      ))}
      <Row wrap>
        <ActionButton kind="outlined" label="That’s right" busy={dismiss.isPending} onPress={dismiss.mutate} />
        <ActionButton kind="quiet" label="Open the card" onPress={() => go.to('Card', { roundId })} />
      </Row>
    </Panel>
  );
}
