import { ACTOR, PARS, aRound, aTee } from '@parlark/test/golf';
import { expect, test } from 'vitest';
import { span } from '../numbers';
import { leaveNameless } from './nameless';
import { atTodaysHandicap, likelyTee, missingFigures, planRepeating, requestFor } from './plan';
import { routingOverNines, routingsOf } from './routing';

const courseTee = (id, figures) => ({ id, par: 72, confirmed: true, ...aTee(figures) });
const golfer = { id: 'A', userId: ACTOR.userId, name: 'A', teeId: null, handicapIndex: 10 };

function request(plan, tees = [courseTee('white')], now = 0) {
  const course = { id: 'course', name: 'Test Links', timeZone: 'America/Chicago' };
  const whole = { routing: null, firstHole: null, players: [golfer], games: [], ...plan };
  return requestFor(whole, { course, tees }, { roundId: 'round', gender: 'male', now });
}

test("known fault: an evening round takes the course's date", () => {
  expect(request({}, undefined, Date.parse('2026-06-01T19:30:00-05:00')).date).toBe('2026-06-01');
});

test('play wraps round from the starting hole, within the nine when only nine are played', () => {
  const back = routingsOf(18).find(({ name }) => name === 'Back 9');
  expect(request({ firstHole: 17 }).holes).toEqual([17, 18, ...span(1, 16)]);
  expect(request({ routing: back, firstHole: 17 }).holes).toEqual([17, 18, ...span(10, 16)]);
  expect(request({ routing: back, firstHole: 3 }).holes).toEqual(span(10, 18));
});

test('a nine played twice fills both halves of the card and doubles its rating', () => {
  const { players, groundHoles } = request({ routing: routingsOf(9)[1] }, [
    courseTee('nine', { pars: PARS.slice(0, 9), rating: 34.6 }),
  ]);
  expect(groundHoles).toEqual([...span(1, 9), ...span(1, 9)]);
  expect(players[0].tee).toMatchObject({ rating: 69.2, slope: 113 });
});

test("any two nines of a club make one card, rated from the nines' own figures", () => {
  const nines = [35.1, 36, 34.3].map((rating, at) => ({ rating, slope: 120 + at * 5 }));
  const club = courseTee('club', { pars: [...PARS, ...Array(9).fill(3)], nines, rating: null, slope: null });
  const { tee } = request({ routing: routingOverNines(2, 0) }, [club]).players[0];
  expect(tee.holes.map(({ par }) => par)).toEqual([...Array(9).fill(3), ...PARS.slice(0, 9)]);
  expect(tee).toMatchObject({ rating: 69.4, slope: 125 });
});

test('a new golfer is offered the middle tee of those rated for them', () => {
  const tees = [
    ...['black', 'blue', 'white'].map((id) => courseTee(id)),
    courseTee('red', { gender: 'female' }),
    courseTee('measured', { gender: null, rating: null }),
  ];
  expect(['male', 'female'].map((gender) => likelyTee(tees, gender).id)).toEqual(['blue', 'red']);
});

test('a tee says which of its figures are missing for the holes in play', () => {
  const halfKnown = aTee({ rating: null, slope: null, strokeIndexes: span(1, 9) });
  expect(missingFigures(halfKnown, span(1, 9))).toEqual(['rating', 'slope']);
  expect(missingFigures(halfKnown, span(1, 18))).toEqual(['rating', 'slope', 'stroke indexes']);
  expect(missingFigures(aTee(), span(1, 18))).toEqual([]);
});

test('playing again keeps the group and holes, and puts whoever sets it up first', () => {
  const plan = planRepeating(
    aRound({ A: {}, Guest: {}, B: { userId: 'b' } }, { holes: [17, 18, ...span(10, 16)] }),
    'b',
  );
  expect(plan.players.map(({ name }) => name)).toEqual(['B', 'A', 'Guest']);
  expect(request(plan).holes).toEqual(span(10, 18));
});

test('playing again takes a friend’s handicap of today, and leaves out a deleted account', () => {
  const last = aRound({
    A: {},
    B: { userId: 'b', handicapIndex: 18 },
    Guest: { handicapIndex: 9 },
    C: { userId: 'c' },
  });
  const { players } = planRepeating(leaveNameless(last, { ...ACTOR, userId: 'c' }), ACTOR.userId);
  const today = players.map((player) => atTodaysHandicap(player, [{ id: 'b', estimate: 15.2 }]));
  expect(today.map(({ handicapIndex }) => handicapIndex)).toEqual([null, 15.2, 9]);
});
