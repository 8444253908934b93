import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import type { IconName } from '../common/Icon';

export interface MainAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export const screenAction = createStore<MainAction | null>(() => null);

/** Gives the footer's centre button this screen's one next action. With null it offers to start or resume a round. */
export function useMainAction(action: MainAction | null): void {
  const isFocused = useIsFocused();
  const press = useEffectEvent(() => action?.onPress());
  const [label, icon] = [action?.label, action?.icon];

  useLayoutEffect(() => {
    if (!isFocused || !label || !icon) return;
    const own = { label, icon, onPress: () => press() };
    screenAction.setState(own, true);
    return () => {
      if (screenAction.getState() === own) screenAction.setState(null, true);
    };
  }, [isFocused, label, icon]);
}
