import type { RoundRecord } from '@parlark/rules/round/types';
import type { ComponentType, ReactNode } from 'react';
import { useRound } from '../../hooks/round/useRounds';
import { Backstage } from '../common/Backstage';
import { Loaded } from '../common/Loaded';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';

interface Props {
  roundId: string;
  title: string;
  Screen: ComponentType<{ record: RoundRecord }>;
}

/** Opens a round for a screen, with a way back while it loads or when it cannot. */
export function WithRound({ roundId, title, Screen }: Props): ReactNode {
  const round = useRound(roundId);
  if (round.data) {
    return (
      <Backstage key={roundId}>
        <Screen record={round.data} />
      </Backstage>
    );
  }
  return (
    <Page header={<PageHeader title={title} />}>
      <Loaded from={round}>{() => null}</Loaded>
    </Page>
  );
}
