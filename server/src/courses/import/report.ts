const LINES = {
  added: 'courses added',
  known: 'entries for a course already in the catalogue',
  mapped: 'course maps read',
  holes: 'holes on those maps',
  tees: 'tees with a rating and slope',
  reversed: 'hole lines drawn from green to tee, and turned round',
  notACourse: 'left out: driving ranges, mini golf, single holes and the like',
  otherFile: 'left out: JSON files in folders that hold no map or list',
  closed: 'left out: closed',
  nameless: 'left out: neither a name nor a map',
  noPosition: 'left out: no position',
  partialMap: 'left out: maps with under half the holes of the one already imported',
  spareHole: 'left out: spare holes on a card',
  noName: 'unknown: names of mapped courses, unless a list gives them',
  noHoleCount: 'unknown: hole counts of mapped courses',
  noNumber: 'unknown: hole numbers',
  noGreen: 'unknown: greens of hole lines',
  noLine: 'unknown: lines of play to greens',
  noPar: 'unknown: pars',
  noStrokeIndex: 'unknown: stroke indexes',
  noRating: 'unknown: ratings of tees',
};

export type ImportReport = Partial<Record<keyof typeof LINES, number>>;

export type Tally = (line: keyof typeof LINES, count?: number) => void;

export function formatReport(report: ImportReport): string {
  return Object.entries(LINES)
    .map(([line, label]) => ({ label, line, count: report[line as keyof typeof LINES] ?? 0 }))
    .filter(({ line, count }) => count > 0 || line === 'added')
    .map(({ label, count }) => `${count.toLocaleString('en').padStart(9)}  ${label}`)
    .join('\n');
}

/** A file cannot be read. The message names the cause, and the importer adds the file. */
export class BrokenFile extends Error {}

export class NotCourseData extends BrokenFile {}

/** Runs a library's reader, whose complaints are about the file. */
export function reading<Result>(format: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof BrokenFile
      ? error
      : new BrokenFile(`It is not valid ${format}: ${(error as Error).message}`);
  }
}
