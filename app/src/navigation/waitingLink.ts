// A link opened while signed out, such as an invite, waits on the device until sign-up and profile setup are done.
import { Linking } from 'react-native';
import type { KeyValueStore } from '../services/storage/keyValueStore';
import { openShelf } from '../services/storage/shelf';

export interface WaitingLink {
  /** Whether the app has drawn its first screen, and so has dealt with the link that launched it. */
  hasLaunched(): boolean;
  /** Keeps each link that arrives and is worth coming back to. Returns how to stop. */
  collect(isWorthKeeping: (path: string) => boolean): () => void;
  /** The path that was waiting, once. */
  take(): Promise<string | undefined>;
}

const PATIENCE_MS = 60 * 60 * 1000;

export function createWaitingLink(store: KeyValueStore, onError: (error: unknown) => void): WaitingLink {
  const shelf = openShelf<{ path: string; at: number }>(store, 'links', ['path', 'at']);
  let hasLaunched = false;

  return {
    hasLaunched: () => hasLaunched,

    collect(isWorthKeeping) {
      function keep(url: string | null): void {
        const path = url?.replace(/^(https?:\/\/[^/]+|parlark:\/)/, '');
        if (path && isWorthKeeping(path)) shelf.put('waiting', { path, at: Date.now() }).catch(onError);
      }
      if (!hasLaunched) Linking.getInitialURL().then(keep, onError);
      hasLaunched = true;
      const listening = Linking.addEventListener('url', ({ url }) => keep(url));
      return () => listening.remove();
    },

    async take() {
      const isLaunch = !hasLaunched;
      hasLaunched = true;
      const link = isLaunch ? undefined : await shelf.get('waiting');
      if (!link) return undefined;
      await shelf.remove('waiting');
      return Date.now() - link.at < PATIENCE_MS ? link.path : undefined;
    },
  };
}
