import type { Account } from '../session/account';

const RETRY_MS = 20_000;

/** Catches up again for as long as that keeps failing. Returns how to stop. */
export function retryFailedSyncs(account: Pick<Account, 'sync' | 'syncState'>): () => void {
  const retries = setInterval(() => {
    const { error, isSyncing } = account.syncState.getState();
    if (error && !isSyncing) void account.sync();
  }, RETRY_MS);
  return () => clearInterval(retries);
}
