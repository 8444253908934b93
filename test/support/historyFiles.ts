// Made-up exports in other apps' formats.
import { PARS, STROKE_INDEXES } from './golf';

const BOGEYS = PARS.map((par) => par + 1);

const json = (name, value) => ({ name, text: JSON.stringify(value) });

export const csv = (name, ...lines) => ({ name, text: lines.flat().join('\n') });

export function birdiesExport(club) {
  const round = (time, strokes, holeStrokes) => ({
    timestamp: Date.parse(time),
    clubId: { id: 'c' },
    strokes,
    holeStrokes,
  });
  const rounds = [
    round('2025-06-02T01:30:00Z', 90, BOGEYS),
    round('2025-06-08T18:00:00Z', 104, [6, 5, ...Array(16).fill(0)]),
    round('2025-06-15T18:00:00Z', 45, BOGEYS.slice(0, 9)),
    round('2025-06-22T18:00:00Z', 0, Array(18).fill(0)),
    { ...round('', '95', Array(18).fill(0)), timestamp: Date.parse('2025-06-29T18:00:00Z') / 1000 },
  ];
  const friendData = { friends: [{ name: 'Private Friend' }] };
  const clubData = { playedClubs: [{ clubId: 'c', name: club }] };
  return [json('18Birdies_archive.json', { myData: { activityData: { rounds }, clubData, friendData } })];
}

export function garminExport(course) {
  const holes = BOGEYS.map((strokes, at) => ({ number: at + 1, strokes, putts: 2, fairwayShotOutcome: 'LEFT' }));
  const card = { courseSnapshotId: 77, teeBox: 'Gold', teeBoxRating: 70, teeBoxSlope: 113 };
  const cards = [
    { ...card, startTime: '2025-05-01T09:00:00Z', strokes: 90, holesCompleted: 18, holes },
    {
      ...card,
      startTime: '2025-05-02T09:00:00Z',
      strokes: 45,
      holesCompleted: 9,
      holes: [{ number: 1 }, ...holes.slice(9)],
    },
    { ...card, startTime: '2025-05-03T09:00:00Z', strokes: 90, holesCompleted: 18, holes, excludeFromStats: true },
  ];
  return [json('Golf-SCORECARD.json', { data: cards }), json('Golf-COURSE.json', { data: [{ 77: course }] })];
}

export function hole19Export(course) {
  const scores = BOGEYS.map((strokes, at) => ({
    hole: { sequence: at + 1, si: STROKE_INDEXES[at], par: PARS[at] },
    total_of_strokes: at === 0 ? 0 : strokes,
    total_of_putts: 0,
    fairway_hit: null,
    scratched: at === 0,
  }));
  const round = {
    started_at: '2025-04-05 08:10:00 UTC',
    course: { name: course },
    tee: { name: 'White tees' },
    scores,
  };
  return [json('hole19.json', { rounds: [{ ...round, multiplayers: [{ name: 'Private Friend' }] }] })];
}

export function golfPadExport(course) {
  const round = (player, gross) => `${player},2025-07-04,09:10,${course},18,Yellow,69.5,120,14,stroke play,18,${gross}`;
  const holes = (player, over) =>
    PARS.map((par, at) => `${player},2025-07-04,${course},Yellow,${at + 1},${par},${par + over},2,0,0,hit`);
  return [
    csv(
      'Rounds.csv',
      'player name, date,start time,course name,course holes,tee name,rating,slope,course handicap,scoring format,completed holes,gross score',
      [round('Samuel', 108), round('Private Friend', 72), round('Samuel', 90)],
    ),
    csv(
      'Holes.csv',
      'player name,date,course name,tee name,hole number,hole par,total strokes,putts,penalties,sand shots,fairway',
      holes('Samuel', 1),
      holes('Private Friend', 0),
      holes('Samuel', 2),
    ),
  ];
}
