/** The handicap that a golfer starts a round with: their official index while linked, otherwise the estimate. */
export function usePlayingIndex(): number | null {
  return null;
}
