import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

const OBSTACLES = {
  denied: 'Allow them for Parlark in the settings of this phone or browser.',
  unavailable: 'This browser has none. On an iPhone, add Parlark to the Home Screen first.',
};

/** Offers to ask for permission. With `explains` it also says why notifications cannot show. */
export function NotificationPrompt({ explains }: { explains?: boolean }): ReactNode {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({ queryKey: ['push permission'], queryFn: () => push.permission() });
  const register = useAction(() => push.register().then(() => refetch()));
  if (!permission || permission === 'granted' || (permission !== 'unasked' && !explains)) return null;
  return (
    <Panel flush tone="notice">
      {permission === 'unasked' ? (
        <MenuRow
          icon="bell-outline"
          title="Turn on notifications"
          detail="For invites, messages and results"
          onPress={() => register.mutate()}
        />
      ) : (
        <MenuRow icon="bell-off-outline" title="Notifications cannot show" detail={OBSTACLES[permission]} />
      )}
    </Panel>
  );
}
