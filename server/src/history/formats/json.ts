// The JSON exports: 18Birdies, Garmin, Hole19 and our own.
import { roundView } from '@parlark/contract/roundShapes';
import { invalidField } from '@parlark/rules/refusal';
import { findOwnCard } from '@parlark/rules/round/access';
import { countsOnRecord } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import { z } from 'zod';
import { Unreadable, fairwayFrom, quoted, readEach, type Brought, type BroughtRound, type SentFile } from '../brought';

const list = z.array(z.unknown());
const figure = z.coerce.number('It is not a number.');
const maybeNumber = figure.nullish();
const maybeText = z.string().nullish();
const named = z.object({ name: maybeText }).nullish();
/** In milliseconds this is 1973, so a smaller timestamp is in seconds. */
const LEAST_MILLISECONDS = 1e11;
const TIME_WITHOUT_ZONE = /^(\d{4}-\d\d-\d\d)(?:[T ]([\d:.]+))?$/;

/** A time with no zone is local to the course, so its date is used as written. */
function parseStartTime(text: string): Pick<BroughtRound, 'startedAt' | 'date'> {
  const [, date, time = '12:00'] = TIME_WITHOUT_ZONE.exec(text.trim()) ?? [];
  return { date, startedAt: Date.parse(date ? `${date}T${time}Z` : text) };
}

const startTime = z.union([
  figure.positive().transform((time) => ({ startedAt: time < LEAST_MILLISECONDS ? time * 1000 : time })),
  z.string().transform(parseStartTime),
]);
const holesOf = <Hole>(hole: z.ZodType<Hole>): z.ZodType<Hole[]> => list.max(36).pipe(z.array(hole)).default([]);

const numbered = (_entry: unknown, position: number): string => `Round ${position + 1} in the file`;

const birdiesFile = z.object({
  myData: z.object({
    activityData: z.object({ rounds: list }),
    clubData: z.object({ playedClubs: z.array(z.object({ clubId: z.string(), name: maybeText })) }).optional(),
  }),
});

const birdiesRound = z.object({
  timestamp: startTime,
  clubId: z.object({ id: z.string() }).nullish(),
  strokes: maybeNumber,
  holeStrokes: holesOf(figure),
});

function read18Birdies({ myData }: z.output<typeof birdiesFile>): Brought {
  const clubs = new Map(myData.clubData?.playedClubs.map(({ clubId, name }) => [clubId, name]));
  function read(entry: unknown): BroughtRound {
    const { timestamp, clubId, strokes, holeStrokes } = birdiesRound.parse(entry);
    return {
      ...timestamp,
      courseName: clubs.get(clubId?.id ?? ''),
      total: strokes,
      holeCount: holeStrokes.length,
      holes: holeStrokes.map((onHole, position) => ({ hole: position + 1, strokes: onHole })),
      isEitherNine: holeStrokes.length === 9,
    };
  }
  return { source: '18Birdies', ...readEach(myData.activityData.rounds, numbered, read) };
}

const hole19Round = z.object({
  started_at: startTime,
  course: named,
  tee: named,
  scores: holesOf(
    z.object({
      hole: z.object({ sequence: figure, si: maybeNumber, par: maybeNumber }),
      total_of_strokes: maybeNumber,
      total_of_putts: maybeNumber,
      total_of_sand_shots: maybeNumber,
      total_of_penalties: maybeNumber,
      fairway_hit: maybeText.catch(null),
      scratched: z.boolean().nullish(),
    }),
  ),
});

function readHole19Round(entry: unknown): BroughtRound {
  const { started_at: start, course, tee, scores } = hole19Round.parse(entry);
  const holes = scores.map(({ hole, scratched, ...score }) => ({
    hole: hole.sequence,
    par: hole.par,
    strokeIndex: hole.si,
    strokes: scratched ? null : score.total_of_strokes,
    pickedUp: scratched === true,
    putts: score.total_of_putts,
    sand: score.total_of_sand_shots,
    penalties: score.total_of_penalties,
    fairway: fairwayFrom(score.fairway_hit),
  }));
  return { ...start, courseName: course?.name, teeName: tee?.name, holes };
}

const garminCard = z.object({
  startTime,
  courseSnapshotId: z.union([z.number(), z.string()]).nullish(),
  teeBox: maybeText,
  teeBoxRating: maybeNumber,
  teeBoxSlope: maybeNumber,
  strokes: maybeNumber,
  holesCompleted: maybeNumber,
  excludeFromStats: z.boolean().nullish(),
  holes: holesOf(
    z.object({
      number: figure,
      strokes: maybeNumber,
      putts: maybeNumber,
      penalties: maybeNumber,
      fairwayShotOutcome: maybeText,
    }),
  ),
});

const garminCourse = z.record(z.string().regex(/^\d+$/), z.string());

/** Takes the entries of all of Garmin's files together, and tells them apart by their shape. */
function readGarmin(entries: unknown[]): Brought {
  const cards = entries.filter((entry) => 'startTime' in Object(entry));
  if (cards.length === 0) throw invalidField('files', 'Garmin keeps rounds in Golf-SCORECARD.json. Choose that too.');
  const courses = new Map(entries.flatMap((entry) => Object.entries(garminCourse.safeParse(entry).data ?? {})));
  function read(entry: unknown): BroughtRound {
    const card = garminCard.parse(entry);
    if (card.excludeFromStats) throw new Unreadable('You left it out of your stats in Garmin.');
    return {
      ...card.startTime,
      courseName: courses.get(String(card.courseSnapshotId))?.replace(' ~ ', ', '),
      teeName: card.teeBox,
      rating: card.teeBoxRating,
      slope: card.teeBoxSlope,
      total: card.strokes,
      holeCount: card.holesCompleted,
      holes: card.holes.map(({ number, fairwayShotOutcome, ...counts }) => {
        return { hole: number, fairway: fairwayFrom(fairwayShotOutcome), ...counts };
      }),
    };
  }
  return { source: 'Garmin', ...readEach(cards, numbered, read) };
}

/** Keeps the exporter's own card. Partners, their scores and the games with them are dropped. */
function readOwnRound(entry: unknown): RoundRecord {
  const { round, players, scores } = roundView.parse(entry);
  const own = findOwnCard(players, round.userId);
  if (!own || !countsOnRecord(own)) throw new Unreadable('It was not finished, or not accepted.');
  const byHole = new Map(scores.filter(({ playerId }) => playerId === own.id).map((score) => [score.hole, score]));
  return { round, players: [own], scores: round.holes.flatMap((hole) => byHole.get(hole) ?? []), games: [] };
}

function parsed({ name, text }: SentFile): unknown {
  try {
    return JSON.parse(text.trimStart());
  } catch {
    throw invalidField('files', `${quoted(name)} is damaged or cut short. Export it again.`);
  }
}

export function readJsonFiles(files: SentFile[]): { parts: Brought[]; unrecognized: SentFile[] } {
  const unrecognized: SentFile[] = [];
  const garminEntries: unknown[][] = [];
  const others = files.flatMap((file): Brought | [] => {
    const json = parsed(file);
    const birdies = birdiesFile.safeParse(json).data;
    if (birdies) return read18Birdies(birdies);
    const { format, rounds, data } = Object(json) as Record<string, unknown>;
    if (format === 'parlark-export' && Array.isArray(rounds)) {
      const { rounds: records, skipped } = readEach(rounds, numbered, readOwnRound);
      return { source: 'Parlark', rounds: [], records, skipped };
    }
    if (Array.isArray(rounds)) return { source: 'Hole19', ...readEach(rounds, numbered, readHole19Round) };
    if (Array.isArray(data)) garminEntries.push(data);
    else unrecognized.push(file);
    return [];
  });
  return { parts: garminEntries.length > 0 ? [...others, readGarmin(garminEntries.flat())] : others, unrecognized };
}
