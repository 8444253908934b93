import type { User } from '@parlark/rules/golfer';
import { hasPro } from '@parlark/rules/pro';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/appContexts';

export function useMe(): User {
  return useStore(useAccount().profile.state);
}

/** Known offline too. It only decides what is offered; the server checks every paid action itself. */
export function useIsPro(): boolean {
  return hasPro(useMe(), useAccount().device.now());
}
