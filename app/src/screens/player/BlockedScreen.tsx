import type { ReactNode } from 'react';
import { ListPage } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { GolferTile } from '../../components/friends/GolferTile';
import { useContacts } from '../../hooks/friends/useContacts';

export function BlockedScreen(): ReactNode {
  return (
    <ListPage
      header={<PageHeader title="Blocked golfers" />}
      from={useContacts('blocked')}
      keyOf={({ id }) => id}
      renderItem={(golfer) => <GolferTile golfer={golfer} />}
      empty={{
        icon: 'account-cancel',
        title: 'You have blocked nobody',
        detail: 'Block a golfer from their page. They can then no longer find, message or invite you.',
      }}
    />
  );
}
