import { useEffect, useEffectEvent } from 'react';
import { navigationRef } from '../navigation/go';

function getCurrentRouteKey(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
}

/** Calls `onChange` when the screen that was current at mount no longer is. It works outside the navigator too. */
export function useOnScreenChange(onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const initialKey = getCurrentRouteKey();
    return navigationRef.addListener('state', () => {
      if (getCurrentRouteKey() !== initialKey) handleChange();
    });
  }, []);
}
