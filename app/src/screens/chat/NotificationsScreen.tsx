import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NotificationPrompt } from '../../components/chat/NotificationPrompt';
import { AppText } from '../../components/common/AppText';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { isSwitchedOn, setSwitch } from '../../services/push/switches';
import type { NewsKind } from '../../services/push/types';

function KindSwitch({ kind, ...words }: { kind: NewsKind; title: string; detail: string }): ReactNode {
  const { storage } = useAccount();
  const { data: isOn, refetch } = useQuery({ queryKey: ['switch', kind], queryFn: () => isSwitchedOn(storage, kind) });
  const change = useAction((wanted: boolean) => setSwitch(storage, kind, wanted).then(() => refetch()));
  return <SwitchRow {...words} value={isOn ?? true} onChange={(wanted) => change.mutate(wanted)} />;
}

export function NotificationsScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Notifications" />}>
      <NotificationPrompt explains />
      <Panel flush>
        <KindSwitch kind="invites" title="Invites" detail="Rounds and friend requests" />
        <KindSwitch kind="messages" title="Messages" detail="From friends and groups" />
        <KindSwitch kind="results" title="Results" detail="When the scorer finishes your round" />
      </Panel>
      <AppText type="detail" tone="onSurfaceVariant">
        Parlark raises these itself, on this device, while it is running. Whatever arrives while it is closed or asleep
        is waiting on Home when you come back.
      </AppText>
    </Page>
  );
}
