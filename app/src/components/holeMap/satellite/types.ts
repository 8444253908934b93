import type { Point } from '@parlark/rules/distance/point';

export interface SatelliteProps {
  apiKey: string;
  centre: Point;
  zoom: number;
  heading: number;
  onTilesLoaded: () => void;
  onFailure: () => void;
}
