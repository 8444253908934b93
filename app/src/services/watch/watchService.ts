import { requireOptionalNativeModule } from 'expo';
import type { WatchService } from './types';
import { watchThrough, type WatchModule } from './watchModule';

export function createWatchService(): WatchService | null {
  const link = requireOptionalNativeModule<WatchModule>('ParlarkWatchLink');
  return link && watchThrough(link);
}
