export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The sum, or null when any part is unknown. */
export function sumIfKnown(values: readonly (number | null)[]): number | null {
  return values.includes(null) ? null : sum(values as number[]);
}

/** Whole numbers from `first` to `last`, both included. */
export function span(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, offset) => first + offset);
}

/** Golf rounds a half toward +infinity. The margin keeps 4.499999999999999, which is really 4.5, a half. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + 1e-9);
}

export function toTenths(value: number): number {
  return roundHalfUp(value * 10);
}

/** NaN for no values, as is `median`. */
export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

export function median(values: readonly number[]): number {
  const middle = (values.length - 1) / 2;
  return mean([...values].sort((a, b) => a - b).slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Reads a table of rising `[input, value]` rows, in a straight line between rows and level past the ends. */
export function interpolate(table: readonly (readonly [number, number])[], input: number): number {
  const above = table.findIndex(([at]) => at >= input);
  const [[from, low], [to, high]] = [above < 0 ? -1 : Math.max(0, above - 1), above].map((row) => table.at(row)) as [
    [number, number],
    [number, number],
  ];
  return to === from ? high : low + ((high - low) * (input - from)) / (to - from);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}
