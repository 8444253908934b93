export type AdService = object;
