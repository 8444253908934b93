import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { allowPairingAgain } from '../../services/watch/pairing';
import type { WatchPresence } from '../../services/watch/types';
import { ActionButton } from '../common/ActionButton';
import { notify } from '../common/feedback';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';

const NEXT_STEP: Record<WatchPresence | 'browser', { title: string; detail: string }> = {
  browser: {
    title: 'No watch is paired',
    detail: 'Sign in to Parlark on your phone, then open it on your Apple Watch or Wear OS watch.',
  },
  noWatch: { title: 'No watch found', detail: 'Set your watch up with this phone, and keep it close.' },
  notInstalled: { title: 'Add Parlark to your watch', detail: 'Get it from the watch’s app store, then open it.' },
  installed: { title: 'Ready to pair', detail: 'Tap Pair watch, then open Parlark on your watch.' },
};

export function PairingHelp({ hasWatch }: { hasWatch: boolean }): ReactNode {
  const [account, { watch }] = [useAccount(), useServices()];
  const presence = useQuery({
    queryKey: ['watch presence'],
    queryFn: () => watch?.presence() ?? ('browser' as const),
  });
  const pair = useAction(async () => {
    await allowPairingAgain(account);
    notify('Now open Parlark on your watch.');
  });

  return (
    <Loaded from={presence}>
      {(found) => (
        <>
          {!hasWatch && (
            <Panel flush>
              <MenuRow icon="watch" {...NEXT_STEP[found]} />
            </Panel>
          )}
          {found === 'installed' && (
            <ActionButton
              kind={hasWatch ? 'outlined' : 'primary'}
              label={hasWatch ? 'Pair another watch' : 'Pair watch'}
              busy={pair.isPending}
              onPress={() => pair.mutate()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
