import { useEffect } from 'react';
import { useAccount, useServices } from '../contexts/appContexts';

const RETRY_MS = 20_000;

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
    const retries = setInterval(() => {
      const { error, isSyncing } = account.syncState.getState();
      if (error && !isSyncing) void account.sync();
    }, RETRY_MS);
    return () => {
      stopListening();
      clearInterval(retries);
    };
  }, [account, onWake]);
}
