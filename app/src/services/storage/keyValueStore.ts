/** The device's durable storage. Every call rejects on failure; none hides one. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<(string | undefined)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Runs `job` while no other job of that name runs, in this browser tab or any other. */
  exclusive<Result>(name: string, job: () => Promise<Result>): Promise<Result>;
  /** Reports keys that another browser tab has written or removed. */
  onOutsideChange(listener: (key: string) => void): () => void;
}
