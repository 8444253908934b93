import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '../../app/src/components/common/AppText';
import { Loaded } from '../../app/src/components/common/Loaded';
import { Panel } from '../../app/src/components/common/Panel';
import { useServices } from '../../app/src/contexts/appContexts';

const MOST_SHOWN = 3;

/** The latest mail that the dev server would have sent. A code is in its subject. */
export function Inbox(): ReactNode {
  const { serverUrl } = useServices();
  const inbox = useQuery({
    queryKey: ['inbox'],
    queryFn: async () =>
      (await (await fetch(`${serverUrl}/dev/inbox`)).json()) as { mails: { to: string; subject: string }[] },
    refetchInterval: 2000,
  });
  return (
    <>
      <AppText type="label">Inbox</AppText>
      <Loaded from={inbox}>
        {({ mails }) => (
          <Panel tone="tile">
            {mails.length === 0 && <AppText type="detail">No mail yet. Sign-in codes arrive here.</AppText>}
            {mails.slice(0, MOST_SHOWN).map(({ to, subject }) => (
              <AppText key={to + subject} selectable type="label">
                {subject}
                <AppText type="detail" tone="onSurfaceVariant">{`\nTo ${to}`}</AppText>
              </AppText>
            ))}
          </Panel>
        )}
      </Loaded>
    </>
  );
}
