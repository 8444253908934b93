import type { WatchPresence, WatchService } from './types';

/** The local module in app/modules/watch-link. */
export interface WatchModule {
  presence(): Promise<WatchPresence>;
  publish(text: string): Promise<void>;
  reply(id: string, text: string): Promise<void>;
  addListener(event: 'onRequest', listener: (request: { id: string; text: string }) => void): { remove(): void };
}

export function watchThrough(link: WatchModule): WatchService {
  return {
    presence: () => link.presence(),
    publish: (text) => link.publish(text),
    serve(answer, onError) {
      const listening = link.addListener('onRequest', ({ id, text }) => {
        answer(text)
          .catch((error: unknown) => {
            onError(error);
            return '';
          })
          .then((reply) => link.reply(id, reply))
          .catch(onError);
      });
      return () => listening.remove();
    },
  };
}
