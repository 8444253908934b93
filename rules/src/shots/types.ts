export const LIES = ['tee', 'fairway', 'rough', 'sand', 'recovery', 'green'] as const;

export interface Shot {
  id: string;
  hole: number;
  seq: number;
  club: string | null;
  startLat: number;
  startLng: number;
  lie: (typeof LIES)[number];
}
