import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { SharedBoard } from '../../components/leaderboard/SharedBoard';
import { useAccount } from '../../contexts/appContexts';

export function SharedCardScreen({ threadId, messageId }: { threadId: string; messageId: string }): ReactNode {
  const { api } = useAccount();
  const params = { id: threadId, messageId };
  return (
    <Page header={<PageHeader title="Scorecard" />}>
      <SharedBoard id={messageId} load={() => api('GET /threads/:id/messages/:messageId/scorecard', { params })} />
    </Page>
  );
}
