import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { SharedBoard } from '../../components/leaderboard/SharedBoard';
import { useSession } from '../../contexts/appContexts';

export function SharedLeaderboardScreen({ token }: { token: string }): ReactNode {
  const { publicApi } = useSession();
  return (
    <Page header={<PageHeader isTop title="Parlark leaderboard" />}>
      <SharedBoard id={token} load={() => publicApi('GET /leaderboards/:token', { params: { token } })} />
    </Page>
  );
}
