import { useEffect } from 'react';
import { useAccount, useServices } from '../../contexts/appContexts';
import { retryFailedSyncs } from '../../services/sync/retryFailedSyncs';

/** Catches up at start, whenever the app wakes or reconnects, and again while that keeps failing. */
export function useKeepInSync(): void {
  const account = useAccount();
  const { onWake } = useServices();

  useEffect(() => {
    void account.sync();
    const stopListening = onWake(() => {
      void account.sync();
      void account.queries.client.invalidateQueries();
    });
    const stopRetrying = retryFailedSyncs(account);
    return () => {
      stopListening();
      stopRetrying();
    };
  }, [account, onWake]);
}
