import { createStore } from 'zustand/vanilla';

interface LiveState {
  isConnected: boolean;
  /** The chat that the golfer is looking at, whose messages need no notification. */
  openThreadId: string | null;
}

export const liveState = createStore<LiveState>(() => ({ isConnected: false, openThreadId: null }));
