import type { SignedInDevice } from '@parlark/contract/auth';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { askToConfirm } from '../../components/common/feedback';
import { IconAction } from '../../components/common/IconAction';
import { Loaded } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useServer } from '../../hooks/useServer';
import { formatDayOf } from '../../utils/clockTime';

function describeUse({ isCurrent, lastSeenAt }: SignedInDevice): string {
  return isCurrent ? 'This device' : `Last used: ${formatDayOf(lastSeenAt)}`;
}

export function DevicesScreen(): ReactNode {
  const { api } = useAccount();
  const listed = useServer('GET /me/devices', {});
  const signOut = useAction(
    async (device: SignedInDevice | null) => {
      const isConfirmed = await askToConfirm({
        title: `Sign out ${device?.name ?? 'all other devices'}?`,
        message: 'Scores not yet sent from there will wait until you sign in on it again.',
        confirmLabel: 'Sign out',
      });
      if (!isConfirmed) return;
      await (device ? api('DELETE /me/devices/:id', { params: { id: device.id } }) : api('DELETE /me/devices', {}));
    },
    { refreshes: ['GET /me/devices'] },
  );

  return (
    <Page header={<PageHeader title="Signed-in devices" />}>
      <Loaded from={listed}>
        {({ devices }) => (
          <>
            <AppText type="detail" tone="onSurfaceVariant">
              If you don’t know one of these, sign it out and change your password.
            </AppText>
            <Panel flush>
              {devices.map((device) => (
                <MenuRow
                  key={device.id}
                  icon={device.isWatch ? 'watch' : 'cellphone'}
                  title={device.name}
                  detail={describeUse(device)}
                  end={
                    !device.isCurrent && (
                      <IconAction
                        icon="logout"
                        label={`Sign out ${device.name}`}
                        onPress={() => signOut.mutate(device)}
                      />
                    )
                  }
                />
              ))}
            </Panel>
            {devices.length > 1 && (
              <ActionButton kind="outlined" label="Sign out all other devices" onPress={() => signOut.mutate(null)} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
