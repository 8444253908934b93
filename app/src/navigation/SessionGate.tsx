import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useState, type ComponentProps, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';
import { reportFailure } from '../components/common/feedback';
import { Failure } from '../components/common/Loaded';
import { NoticeBar } from '../components/common/NoticeBar';
import { QuestionDialog } from '../components/common/QuestionDialog';
import { AccountContext, useAccount, useServices, useSession } from '../contexts/appContexts';
import { useKeepInSync } from '../hooks/upkeep/useKeepInSync';
import { useLiveUpdates } from '../hooks/upkeep/useLiveUpdates';
import { useStoreUpdates } from '../hooks/upkeep/useStoreUpdates';
import { useWatchLink } from '../hooks/upkeep/useWatchLink';
import { createQueryClient } from '../services/api/queryClient';
import { Navigator } from './Navigator';
import { createWaitingLink, type WaitingLink } from './waitingLink';

/** What runs for as long as a golfer is signed in, whichever screen is open. */
function Upkeep(): null {
  useKeepInSync();
  useLiveUpdates();
  useStoreUpdates();
  useWatchLink();
  return null;
}

/** Sheets are drawn by this host, so that they can reach the account and its queries. */
function Screens(props: ComponentProps<typeof Navigator>): ReactNode {
  return (
    <>
      <Portal.Host>
        <Navigator {...props} />
        <QuestionDialog />
      </Portal.Host>
      <NoticeBar hasFooter={props.audience === 'golfer'} />
    </>
  );
}

function SignedInScreens({ waitingLink }: { waitingLink: WaitingLink }): ReactNode {
  const audience = useStore(useAccount().profile.state, ({ gender }) => (gender === null ? 'newcomer' : 'golfer'));
  return <Screens key={audience} audience={audience} waitingLink={waitingLink} />;
}

export function SessionGate(): ReactNode {
  const session = useSession();
  const state = useStore(session.state);
  const [visitorQueries] = useState(createQueryClient);
  const { store } = useServices();
  const [waitingLink] = useState(() => createWaitingLink(store, reportFailure));
  // After a deferred render, React paints before it runs effects such as the first requests and the socket connection.
  const isOpening = useDeferredValue(state.status === 'opening');

  if (isOpening) return null;
  if (state.status === 'failed') return <Failure error={state.error} refetch={() => session.resume()} />;
  if (!state.account) {
    return (
      <QueryClientProvider client={visitorQueries}>
        <Screens audience="visitor" waitingLink={waitingLink} />
      </QueryClientProvider>
    );
  }
  return (
    <AccountContext key={state.account.token} value={state.account}>
      <QueryClientProvider client={state.account.queries.client}>
        <Upkeep />
        <SignedInScreens waitingLink={waitingLink} />
      </QueryClientProvider>
    </AccountContext>
  );
}
