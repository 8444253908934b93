import type { Units } from '../golfer';
import type { Putt } from './slope';

interface PuttFigure {
  figure: string;
  caption: string;
}

const METRES_PER_INCH = 0.0254;

/** Golfers who play in yards read greens in feet and inches. */
export function formatHeight(metres: number, units: Units): string {
  return units === 'yards' ? `${Math.round(metres / METRES_PER_INCH)} in` : `${Math.round(metres * 100)} cm`;
}

function signed(figure: string, value: number, [negative, none, positive]: [string, string, string]): PuttFigure {
  if (Number.parseFloat(figure) === 0) return { figure, caption: none };
  return { figure, caption: value > 0 ? positive : negative };
}

/** Its length, rise and side slope. */
export function describePutt({ metres, rise, sideSlope }: Putt, units: Units): PuttFigure[] {
  const length = units === 'yards' ? `${Math.round(metres / METRES_PER_INCH / 12)} ft` : `${metres.toFixed(1)} m`;
  return [
    { figure: length, caption: 'To the pin' },
    signed(formatHeight(Math.abs(rise), units), rise, ['Downhill', 'Level', 'Uphill']),
    sideSlope === null
      ? { figure: '–', caption: 'Leaves the green' }
      : signed(`${Math.abs(sideSlope).toFixed(1)}%`, sideSlope, ['Right to left', 'No side slope', 'Left to right']),
  ];
}
