import { useEffect } from 'react';
import { notify, reportFailure } from '../../components/common/feedback';
import { useAccount, useServices } from '../../contexts/appContexts';
import { go, navigationRef } from '../../navigation/go';
import type { Destination } from '../../services/push/types';
import { startLiveUpdates } from '../../services/realtime/liveUpdates';

function onOpen(destination: Destination): void {
  if (navigationRef.isReady()) return navigationRef.navigate(destination.screen as string, destination.params);
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    onOpen(destination);
  });
}

function onScoreChanged(sentence: string, roundId: string): void {
  notify(sentence, { label: 'See card', onPress: () => go.to('Card', { roundId }) });
}

/** Keeps rounds, chats and friends live for as long as the golfer is signed in. */
export function useLiveUpdates(): void {
  const account = useAccount();
  const { realtime, push, onWake } = useServices();

  useEffect(() => {
    const live = startLiveUpdates({ account, realtime, push, onScoreChanged, onOpen, onError: reportFailure });
    const stops = [live.stop, onWake(live.wake)];
    return () => stops.forEach((stop) => stop());
  }, [account, realtime, push, onWake]);
}
