export interface Range {
  min: number;
  max: number;
}

/** Bounds that forms and the server both hold input to. */
export const LIMITS = {
  strokes: { min: 1, max: 15 },
  putts: { min: 0, max: 15 },
  penalties: { min: 0, max: 15 },
  sand: { min: 0, max: 15 },
  par: { min: 3, max: 7 },
  strokeIndex: { min: 1, max: 18 },
  holeMetres: { min: 10, max: 1100 },
  rating: { min: 20, max: 90 },
  slope: { min: 55, max: 155 },
  handicapIndex: { min: -20, max: 54 },
  courseHandicap: { min: -60, max: 120 },
  shotsPerCard: { min: 0, max: 400 },
  shotSeq: { min: 0, max: 1_000_000 },
  shotPenalties: { min: 0, max: 2 },
  shotToPinMetres: { min: 0, max: 1500 },
  puttMetres: { min: 0.1, max: 60 },
  clubMetres: { min: 10, max: 400 },
  players: { min: 1, max: 8 },
  gamesPerRound: { min: 0, max: 12 },
  stakeCents: { min: 0, max: 1_000_000 },
  callsPerRequest: { min: 1, max: 100 },
  paidMarksPerRequest: { min: 1, max: 500 },
  editsPerRequest: { min: 0, max: 500 },
  watchEditsPerRequest: { min: 0, max: 100 },
  roundsPerRequest: { min: 1, max: 50 },
  nameLength: { min: 1, max: 60 },
  courseNameLength: { min: 1, max: 200 },
  noteLength: { min: 0, max: 2000 },
  passwordLength: { min: 8, max: 128 },
} as const satisfies Record<string, Range>;

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
