import { EventEmitter } from 'node:events';
import { serverMessage } from '@parlark/contract/socket';

const channelOf = ({ roundId, threadId }) => roundId ?? threadId ?? 'inbox';

/** The app's realtime interface with no socket. `emit` says what a server would, in the contract's shapes. */
export function createInProcessRealtime() {
  const emitter = new EventEmitter();
  return {
    emit: (room, message) => emitter.emit(channelOf(room), serverMessage.parse(message)),
    isJoined: (room) => emitter.listenerCount(channelOf(room)) > 0,
    connect(_token, listener) {
      const leavers = [];
      return {
        join(room) {
          emitter.on(channelOf(room), listener);
          queueMicrotask(() => listener({ type: 'joined', ...room }));
          leavers.push(() => emitter.off(channelOf(room), listener));
          return leavers.at(-1);
        },
        wake() {},
        close: () => leavers.forEach((leave) => leave()),
      };
    },
  };
}
