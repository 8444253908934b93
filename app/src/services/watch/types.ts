/** `installed` is a watch that has Parlark on it, in range or not. */
export type WatchPresence = 'noWatch' | 'notInstalled' | 'installed';

/** Carries text between this phone and its watch. */
export interface WatchService {
  presence(): Promise<WatchPresence>;
  /** Leaves text for the watch to find whenever it next can. The newest replaces the last. */
  publish(text: string): Promise<void>;
  /** Answers the watch's requests until stopped. When `answer` fails, the watch is told to ask elsewhere. */
  serve(answer: (request: string) => Promise<string>, onError: (error: unknown) => void): () => void;
}
