import { countOf } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import { go } from '../../navigation/go';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

/** Shows only while work is held on the device, so that a golfer with a signal never thinks about syncing. */
export function SyncNotice(): ReactNode {
  const { outbox } = useAccount();
  const isStalled = useStore(outbox.status, (status) => status.isStalled);
  const refused = useStore(
    outbox.queue,
    ({ writes, damaged }) => writes.filter(({ refusal }) => refusal).length + damaged.length,
  );
  if (refused === 0 && !isStalled) return null;
  const open = (): void => go.to('Unsent');
  return (
    <Panel flush tone={refused > 0 ? 'notice' : 'surface'}>
      {refused > 0 ? (
        <MenuRow icon="alert-circle-outline" title={`${countOf(refused, 'change')} could not be sent`} onPress={open} />
      ) : (
        <MenuRow
          icon="cloud-off-outline"
          title="Saved on this device"
          detail="It syncs when you have a signal."
          onPress={open}
        />
      )}
    </Panel>
  );
}
