import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function onWake(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
