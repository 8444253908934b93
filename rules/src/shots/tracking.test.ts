import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ACTOR, aRound } from '../../../test/support/golf';
import { aMappedHole, at as spotAt, patch } from '../../../test/support/ground';
import { metresBetween } from '../distance/point';
import { span } from '../numbers';
import { clubFor, likelyClub, withTrackedDistances } from './advice';
import { clubsInBag } from './clubs';
import { clubTable } from './clubTable';
import { groundReader } from './ground';
import { alreadyMarked, insertShot, markAtBall, movedTo, teeOf } from './marking';
import { applyShotEdits } from './merge';
import { lengthOf, playedShots } from './played';

/** So many metres up the hole, and to the right of its line. */
const up = (north, east = 0) => spotAt(east, north);
const STRAIGHT_HOLE = aMappedHole({
  green: patch(-12, 385, 12, 415),
  line: [up(0), up(230), up(400)],
  fairways: [patch(-15, 150, 15, 380)],
  hazards: [{ type: 'bunker', name: 'Bunker', points: patch(15, 385, 25, 400) }],
});
const STRAIGHT_COURSE = {
  course: up(0),
  holes: [STRAIGHT_HOLE],
  scenery: [{ type: 'wood', points: patch(-90, 100, -40, 300) }],
};

const groundAt = (point) => groundReader(STRAIGHT_COURSE)(1, point);
const second = (count) => new Date(Date.parse(ACTOR.at) + count * 1000).toISOString();
const LATER = { ...ACTOR, at: second(3600) };
const shotsOf = (record) => playedShots(record.players[0].shots);
const send = (record, deviceId, at, edits, actor = LATER) =>
  applyShotEdits(record, { deviceId, shots: edits.map((edit) => ({ hole: 1, editedAt: second(at), ...edit })) }, actor);

/** A golfer on the straight hole, from a tee 20 m up it. */
function onTheHole() {
  let [record, clock] = [aRound({ A: { scores: [4] } }), 0];
  const tracked = () => ({
    hole: 1,
    par: 4,
    metres: 380,
    shots: shotsOf(record),
    bag: clubsInBag(null),
    layout: STRAIGHT_HOLE,
    groundAt,
    newId: () => `shot-${++clock}`,
  });
  const save = (edits) => (record = send(record, 'phone', ++clock, edits));
  const tap = (...spots) => spots.forEach((spot) => save(markAtBall(tracked(), spot)));
  const told = () => shotsOf(record).map((shot) => [shot.lie, shot.club, lengthOf(shot) && Math.round(lengthOf(shot))]);
  return { tracked, save, tap, told, record: () => record };
}

describe('the lie is read from the course', () => {
  test.each([
    ['tee', up(10)],
    ['fairway', up(250)],
    ['rough', up(250, 25)],
    ['recovery', up(250, -60)],
    ['sand', up(390, 20)],
    ['fairway', up(400, -13)],
    ['green', up(390)],
  ])('%s', (lie, spot) => expect(groundAt(spot).lie).toBe(lie));

  test('and left unknown where there is nothing to read', () => {
    const bare = { ...STRAIGHT_COURSE, holes: [{ ...STRAIGHT_HOLE, fairways: [] }] };
    expect(groundReader(bare)(1, up(250))).toMatchObject({ lie: null, toPinMetres: 150, toGreenMetres: 135 });
    expect([groundAt(up(-5000)), groundReader(bare)(2, up(0))]).toEqual([null, null]);
  });
});

describe('marking', () => {
  test('one tap at each ball, and each shot ends where the next begins', () => {
    const hole = onTheHole();
    hole.tap(up(20), up(260), up(390, 20), up(398));
    expect(hole.told()).toEqual([
      ['tee', 'driver', 240],
      ['fairway', '7i', 132],
      ['sand', 'sw', 22],
      ['green', 'putter', null],
    ]);
  });

  test('a first tap in the fairway supplies the drive, from the card’s tee', () => {
    const hole = onTheHole();
    expect(metresBetween(teeOf(hole.tracked()), up(20))).toBeLessThan(2);
    hole.tap(up(260));
    expect(hole.told().map(([lie]) => lie)).toEqual(['tee', 'fairway']);
  });

  test('a first tap on the green does not pass for a 378 m drive', () => {
    const hole = onTheHole();
    hole.tap(up(398));
    expect(hole.told()[0]).toEqual(['tee', 'driver', null]);
  });

  test('a second tap on the spot or on the green marks nothing, except to tee up again', () => {
    const hole = onTheHole();
    hole.tap(up(20));
    const drive = alreadyMarked(hole.tracked(), up(21));
    hole.save([{ id: drive.id, penalties: 1 }]);
    expect(alreadyMarked(hole.tracked(), up(21))).toBeUndefined();
    hole.tap(up(21), up(390));
    expect(hole.told().slice(0, 2)).toEqual([
      ['tee', 'driver', null],
      ['tee', 'driver', 369],
    ]);
    expect(alreadyMarked(hole.tracked(), up(399)).lie).toBe('green');
  });

  test('a forgotten shot goes in between, and is measured once dragged into place', () => {
    const hole = onTheHole();
    hole.tap(up(20), up(400));
    hole.save(insertShot(hole.tracked(), 1));
    expect(hole.told().map(([, , metres]) => metres)).toEqual([null, null, null]);
    const added = hole.tracked().shots[1];
    hole.save([{ id: added.id, ...movedTo(hole.tracked(), added, up(220, -50)) }]);
    expect(hole.told().map(([lie, , metres]) => [lie, metres])).toEqual([
      ['tee', 206],
      ['recovery', 187],
      ['green', null],
    ]);
  });

  test('known fault: with every shot deleted, one can still be added and the score stays', () => {
    const hole = onTheHole();
    hole.tap(up(20), up(260));
    hole.save(hole.tracked().shots.map(({ id }) => ({ id, deleted: true })));
    expect(hole.told()).toEqual([]);
    for (const position of span(0, 2)) hole.save(insertShot(hole.tracked(), position));
    expect(hole.told().map(([lie]) => lie)).toEqual(['tee', 'fairway', 'green']);
    expect(hole.record().scores[0].strokes).toBe(4);
  });
});

describe('merging', () => {
  const marked = send(aRound({ A: {} }), 'watch', 1, [
    { id: 'a', start: up(0), club: 'driver' },
    { id: 'b', start: up(200) },
  ]);

  test('each field keeps its latest edit, in any order and however often it arrives', () => {
    const edits = [
      ['phone', 2, [{ id: 'a', club: '3w' }]],
      ['tablet', 3, [{ id: 'a', start: up(10) }]],
      ['tablet', 2, [{ id: 'a', club: '5w', isMishit: true }]],
      ['phone', 4, [{ id: 'b', deleted: true }]],
      ['watch', 5, [{ id: 'b', club: '7i' }]],
      ['watch', 1, [{ id: 'b', start: up(200) }]],
    ];
    const anyOrder = fc.property(fc.shuffledSubarray([...edits, ...edits], { minLength: 12 }), (order) => {
      const merged = order.reduce((record, edit) => send(record, ...edit), marked);
      expect(shotsOf(merged)).toMatchObject([
        { id: 'a', club: '5w', isMishit: true, startLat: up(10).lat, endLat: null },
      ]);
    });
    fc.assert(anyOrder, { seed: 7, numRuns: 50 });
  });

  test('a clock a year fast cannot outrank a later edit, even when its request is repeated', () => {
    const fast = (record, now) =>
      send(record, 'watch', 365 * 86400, [{ id: 'a', club: '3w' }], { ...ACTOR, at: second(now) });
    const corrected = send(fast(marked, 10), 'phone', 20, [{ id: 'a', club: '5w' }]);
    expect(shotsOf(fast(corrected, 30))[0].club).toBe('5w');
  });

  test('refuses a shot with no position, off the card, or past the limit', () => {
    expect(() => send(marked, 'phone', 2, [{ id: 'new', club: '7i' }])).toThrow('needs a position');
    expect(() => send(aRound({ A: {} }, { holes: span(10, 18) }), 'phone', 2, [{ id: 'c', start: up(0) }])).toThrow(
      'not in this round',
    );
    expect(() =>
      send(
        marked,
        'phone',
        2,
        span(1, 399).map((at) => ({ id: `${at}`, start: up(at) })),
      ),
    ).toThrow('at most 400');
  });
});

describe('clubs', () => {
  /** A round of one shot, from 250 m up the hole unless told otherwise. */
  function struck(club, metres, { right = 0, start = up(250), ...changes } = {}) {
    const end = up(metresBetween(up(0), start) + metres, right);
    const edits = [
      { id: 'a', start, ground: groundAt(start), club, lie: 'fairway', ...changes },
      { id: 'b', start: end },
    ];
    return { holes: [], id: 'round', date: '2026-06-01', shots: shotsOf(send(aRound({ A: {} }), 'phone', 1, edits)) };
  }
  const sevens = [130, 134, 147].map((metres) => struck('7i', metres));
  const notFullShots = [
    struck('7i', 90, { penalties: 1 }),
    struck('7i', 50, { lie: 'recovery' }),
    struck('7i', 20, { start: up(375) }),
  ];
  const table = clubTable([
    ...sevens,
    ...notFullShots,
    struck('7i', 40, { isMishit: true }),
    struck('9i', 96, { right: -28 }),
  ]);

  test('have an average, median, spread, count and gap from full shots alone', () => {
    expect(table.map(({ club, count, shots }) => [club, count, shots.length])).toEqual([
      ['7i', 3, 4],
      ['9i', 1, 1],
    ]);
    expect(table[0].figures).toEqual({
      average: expect.closeTo(137),
      median: expect.closeTo(134),
      spread: expect.closeTo(Math.sqrt((49 + 9 + 100) / 3)),
      gap: expect.closeTo(34),
    });
    expect(table[1].shots[0].offLine).toBeCloseTo(-28, 1);
  });

  test('take nothing from a hole where the card shows that a shot was not marked', () => {
    const hole = onTheHole();
    hole.tap(up(20), up(398));
    const scored = (strokes) => clubTable([{ holes: [{ hole: 1, strokes, putts: 2 }], shots: hole.tracked().shots }]);
    expect([scored(4).length, scored(3).length]).toEqual([0, 1]);
  });

  test('go by their latest 50 shots', () => {
    const [line] = clubTable([struck('7i', 60), ...Array(50).fill(struck('7i', 140))]);
    expect([line.count, Math.round(line.figures.average)]).toEqual([50, 140]);
  });

  test('are advised from the golfer’s own distances and nobody else’s', () => {
    const typed = [
      { club: 'driver', metres: 220 },
      { club: '7i', metres: 160 },
      { club: '9i', metres: 112 },
    ];
    const bag = withTrackedDistances(typed, table);
    expect([130, 115, 165, 220].map((metres) => clubFor(bag, metres, false))).toEqual(['7i', '9i', null, null]);
    expect([clubFor(bag, 220, true), clubFor(clubsInBag(null), 140, false)]).toEqual(['driver', null]);
  });

  test('a short hitter is offered more club', () => {
    const shortHitter = clubsInBag(null).with(0, { club: 'driver', metres: 160 });
    expect(likelyClub(shortHitter, 'fairway', groundAt(up(260)), { par: 4, metres: 400 })).toBe('3w');
  });
});
