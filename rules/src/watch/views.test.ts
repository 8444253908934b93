import { expect, test } from 'vitest';
import { span } from '../numbers';
import { startRound } from '../round/start';
import { roundStartedBy } from './edits';
import { courseForWatch, golferForWatch, roundForWatch } from './views';

const UUID = '00000000-0000-4000-8000-000000000000';
const sam = { id: UUID, displayName: 'Sam', gender: 'male', units: 'yards', bag: null };

const points = (count) => span(1, count).map((at) => ({ lat: -33.123456789 + at / 1e5, lng: -151.123456789 }));

function clubOf(holeCount) {
  const [spot] = points(1);
  const shapes = { green: points(500), line: points(50), greenFront: spot, greenCentre: spot, greenBack: spot };
  const holes = span(1, holeCount).map((number) => ({ number, par: 3 + Math.floor((number - 1) / 9), ...shapes }));
  const tee = { id: 'tee', name: 'White', gender: null, rating: null, slope: null, nines: [], confirmed: true, holes };
  return { course: { id: UUID, name: 'Big Club', timeZone: 'UTC' }, holes, tees: [tee], loops: ['Oak', 'Elm', 'Ash'] };
}

function roundAt(club, routing, officialIndex = null) {
  const request = roundStartedBy(
    { id: UUID, roundId: UUID, at: 0, teeId: 'tee', ...routing },
    club,
    sam,
    officialIndex,
  );
  return startRound(request, { userId: sam.id, at: request.startedAt });
}

test('a watch can start any two nines of a club, with the golfer’s official index', () => {
  const club = clubOf(27);
  const routing = courseForWatch(club, sam).routings.find(({ name }) => name === 'Ash, Oak');
  const record = roundAt(club, routing, 12.4);
  const { holes, map } = roundForWatch(record, club, sam, 0);
  expect([holes[0], holes[9]]).toEqual([
    { hole: 1, ground: 19, par: 5 },
    { hole: 10, ground: 1, par: 3 },
  ]);
  expect(map.greens.map(({ number }) => number)).toEqual([...span(1, 9), ...span(19, 27)]);
  expect(record.players[0].handicapIndex).toBe(12.4);
});

test('a full card with 200 shots at a finely mapped 54-hole club fits in one message to an Apple Watch', () => {
  const club = clubOf(54);
  const record = roundAt(club, courseForWatch(club, sam).routings[0]);
  const stamps = { strokes: [1.8e12], putts: [1.8e12] };
  record.scores = span(1, 18).map((hole) => ({ playerId: UUID, hole, strokes: 11, pickedUp: false, putts: 3, stamps }));
  record.players[0].shots = Array(200).fill({ id: UUID, hole: 18 });
  const snapshot = { golfer: golferForWatch(sam), round: roundForWatch(record, club, sam, 0) };
  expect(JSON.stringify({ ...snapshot, settledIds: Array(100).fill(UUID) }).length).toBeLessThan(64_000);
});
