export const POSTING_MODES = ['succeed', 'fail', 'refuse'] as const;

/** What `/dev/platforms` answers. A PUT of `{ mode }` throws the switch. */
export interface PlatformSwitchState {
  mode: (typeof POSTING_MODES)[number];
  failedTries: number;
  accepted: number;
}
