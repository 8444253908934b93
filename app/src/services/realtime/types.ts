export type RealtimeService = object;
