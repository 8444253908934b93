import type { SignedInDevice } from '@parlark/contract/auth';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { formatDayOf } from '../../utils/clockTime';
import { askToConfirm } from '../common/feedback';
import { IconAction } from '../common/IconAction';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

export function PairedWatches({ watches }: { watches: SignedInDevice[] }): ReactNode {
  const { api } = useAccount();
  const unpair = useAction(
    async ({ id, name }: SignedInDevice) => {
      const isConfirmed = await askToConfirm({
        title: `Unpair ${name}?`,
        message: 'It will be signed out. Scores it has not sent stay on it until you pair it again.',
        confirmLabel: 'Unpair',
      });
      if (isConfirmed) await api('DELETE /me/devices/:id', { params: { id } });
    },
    { refreshes: ['GET /me/devices'] },
  );

  return (
    <Panel flush>
      {watches.map((watch) => (
        <MenuRow
          key={watch.id}
          icon="watch"
          title={watch.name}
          detail={`Paired: ${formatDayOf(watch.createdAt)}`}
          end={
            <IconAction icon="link-variant-off" label={`Unpair ${watch.name}`} onPress={() => unpair.mutate(watch)} />
          }
        />
      ))}
    </Panel>
  );
}
