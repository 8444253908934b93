import type { HistoryPlace, HistoryRequest, HistorySummary } from '@parlark/contract/history';
import { localDate } from '@parlark/rules/calendar';
import { placeOf } from '@parlark/rules/course/labels';
import type { User } from '@parlark/rules/golfer';
import { replayHandicap } from '@parlark/rules/handicap/replay';
import { playedRoundOf, type PlayedRound } from '@parlark/rules/round/played';
import type { RoundRecord } from '@parlark/rules/round/types';
import type { Database } from '../database/connect';
import { EARLIEST_ZONE } from '../rounds/create';
import { findPlayedRounds } from '../rounds/playedRounds';
import { readEach } from './brought';
import { buildRecord } from './build';
import { checkRound } from './check';
import { readFiles } from './formats/readFiles';
import { findPlaces, placeKeyOf, type Place } from './places';
import { sortOut, type Arrival } from './sortOut';

export interface ImportPlan {
  summary: HistorySummary;
  added: RoundRecord[];
  rerated: RoundRecord[];
}

const isRated = ({ record }: Arrival): boolean => record.players[0]?.tee.rating !== null;

/** Those with something missing come first. */
function describePlaces(arrivals: Arrival[]): HistoryPlace[] {
  const described = new Map<string, HistoryPlace>();
  for (const arrival of arrivals) {
    if (!arrival.place) continue;
    const { key, courseName, teeName, course, tee } = arrival.place;
    const { rounds = 0, unrated = 0 } = described.get(key) ?? {};
    described.set(key, {
      key,
      courseName,
      teeName: tee?.name ?? teeName,
      rounds: rounds + 1,
      unrated: unrated + Number(!isRated(arrival)),
      course: course && { id: course.id, name: course.name, place: placeOf(course) },
      teeId: tee?.id ?? null,
    });
  }
  return [...described.values()].sort((a, b) => b.unrated - a.unrated || b.rounds - a.rounds);
}

function estimateWith(played: readonly PlayedRound[], records: RoundRecord[]): number | null {
  const arriving = records.flatMap((record) => record.players.map((card) => playedRoundOf(record, card)));
  return replayHandicap([...new Map([...played, ...arriving].map((round) => [round.id, round])).values()]).estimate;
}

/** Works out what an import would do, and changes nothing. Throws a `Question` where the golfer must decide. */
export async function planImport(db: Database, request: HistoryRequest, user: User): Promise<ImportPlan> {
  const brought = readFiles(request.files, { ...request, displayName: user.displayName });
  const checked = readEach(
    brought.rounds,
    ({ where }) => where,
    (round) => ({ ...checkRound(round), fileIndex: round.fileIndex }),
  );
  const played = await findPlayedRounds(db, user.id);
  const places = await findPlaces(db, checked.rounds, { user, played, choices: request.choices });

  const occasion = { user, timeZone: request.timeZone, today: localDate(Date.now(), EARLIEST_ZONE) };
  const built = readEach(
    checked.rounds,
    ({ where }) => where,
    (round) => {
      const place = places.get(placeKeyOf(round)) as Place;
      return { record: buildRecord(round, place, occasion), place, fileIndex: round.fileIndex };
    },
  );
  // The first copy of a round is kept, and our own export's is the most complete.
  const arrivals = [...brought.records, ...built.rounds];
  const { fresh, unrated } = await sortOut(db, arrivals, played, user);

  const added = fresh.map(({ record }) => record);
  const rerated = unrated.filter(isRated).map(({ record }) => record);
  const dates = added.map(({ round }) => round.date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const summary = {
    source: brought.source,
    added: added.length,
    repeated: arrivals.length - added.length,
    rerated: rerated.length,
    dates: first && last ? { first, last } : null,
    estimate: estimateWith(played, [...added, ...rerated]),
    places: describePlaces([...fresh, ...unrated]),
    skipped: [...brought.skipped, ...checked.skipped, ...built.skipped],
  };
  return { summary, added, rerated };
}
