import { describe, expect, test } from 'vitest';
import { WORKED_CARD, aPlayedRound, allHoles } from '../../../test/support/cards';
import { PARS, aTee } from '../../../test/support/golf';
import { span } from '../numbers';
import { compareWith, handicapScoringLike, leadOf } from './benchmarks';
import { courseRecords, personalBests } from './career';
import { whereToImprove } from './improve';

const thrice = (card, request) => span(1, 3).map(() => aPlayedRound(card, request));

describe('benchmarks', () => {
  const find = (handicap, id) => compareWith(handicap, [aPlayedRound(WORKED_CARD)]).find((row) => row.id === id);

  test('are read between bands, and name their publisher', () => {
    expect(find(12.5, 'puttsPerRound')).toMatchObject({
      value: 31,
      benchmark: expect.closeTo(34.35),
      publisher: 'Break X Golf',
      band: 12.5,
    });
    expect(find(15, 'doublesOrWorse')).toMatchObject({ benchmark: expect.closeTo(4.75), publisher: 'Arccos' });
  });

  test('stop at the ends of a table, and say where', () => {
    expect(find(30, 'par3Average')).toMatchObject({ benchmark: 4, band: 20 });
    expect(find(-2, 'girPct')).toMatchObject({ benchmark: 56.8, band: 0 });
  });

  test('a lead is positive whichever way is better', () => {
    expect(leadOf(find(10, 'puttsPerRound'))).toBeCloseTo(2.9 / 5.7);
    expect(leadOf(find(0, 'upAndDownPct'))).toBeCloseTo(-10 / 29.7);
  });

  test('a golfer with no handicap is placed by their scores', () => {
    expect([handicapScoringLike([aPlayedRound(WORKED_CARD)]), handicapScoringLike([])]).toEqual([5, null]);
  });
});

describe('where to improve', () => {
  test('says how many more rounds it needs, which totals do not supply', () => {
    const rounds = [aPlayedRound(WORKED_CARD), aPlayedRound([], { adjustedGross: 90 })];
    expect(whereToImprove(rounds)).toMatchObject({ roundsNeeded: 2, leaks: [] });
  });

  test('prices the worked card against scratch', () => {
    // Without penalties and third putts, greens missed cost 6/10 a hole and greens hit −3/8.
    const approach = (0.568 - 8 / 18) * 18 * (6 / 10 + 3 / 8);
    const { against, leaks } = whereToImprove(thrice(WORKED_CARD));
    expect(against).toBe(0);
    expect(leaks.map(({ stat, strokes }) => [stat, strokes])).toEqual([
      ['girPct', expect.closeTo(approach)],
      ['penaltiesPerRound', expect.closeTo(2 - 0.65)],
      ['upAndDownPct', expect.closeTo((0.5 - 0.4) * 10)],
    ]);
    expect(leaks[0].sentence).toBe('You hit 44% of greens in regulation, which costs you 2.2 strokes a round.');
  });

  test('blames the putter of a golfer who hits every green and three-putts it', () => {
    expect(whereToImprove(thrice(allHoles(1, { putts: 3, fairway: 'hit' }))).leaks.map(({ title }) => title)).toEqual([
      'Lag putting',
    ]);
  });

  test('goes by par when cards hold only strokes', () => {
    const { isBySkill, leaks } = whereToImprove(thrice(PARS.map((par) => (par === 3 ? 6 : par))));
    expect([isBySkill, leaks[0].title]).toEqual([false, 'Par 3s']);
    expect(leaks[0].strokes).toBeCloseTo((6 - 3.2) * 4);
  });
});

test('personal bests ignore short courses and pick-ups, and stay with the first to set them', () => {
  const [first, repeat] = thrice(WORKED_CARD);
  const pitchAndPutt = aPlayedRound(Array(18).fill(4), { card: { tee: aTee({ pars: Array(18).fill(3) }) } });
  const pickedUp = aPlayedRound(PARS.map((par, at) => (at % 4 === 3 ? par + 1 : par)).with(0, 'X'), {
    card: { courseHandicap: 0 },
  });
  const bests = personalBests([pitchAndPutt, first, pickedUp, repeat]);
  expect(bests.map(({ label, value }) => [label, value])).toEqual([
    ['Lowest 18 holes', 79],
    ['Fewest putts', 31],
    ['Most birdies or better', 3],
    ['Most greens', 8],
    ['Most fairways', 7],
    ['Longest run at par or better', 4],
  ]);
  expect(bests.every(({ round }) => round === first)).toBe(true);
});

test('hardest holes go by the ground, so a nine played twice counts each hole twice', () => {
  const nine = PARS.slice(0, 9);
  const request = { groundHoles: [...span(1, 9), ...span(1, 9)], card: { tee: aTee({ pars: [...nine, ...nine] }) } };
  const rounds = [
    aPlayedRound([...nine.with(1, 7), ...nine.with(1, 5).with(4, 5)], request),
    ...thrice(WORKED_CARD, { courseId: 'other' }),
  ];
  const [mostPlayed, twiceRound] = courseRecords(rounds);
  expect(mostPlayed).toMatchObject({ rounds: 3, roundsNeeded: 0 });
  expect(mostPlayed.holes.slice(0, 2).map(({ number }) => number)).toEqual([13, 4]);
  expect(twiceRound.roundsNeeded).toBe(2);
  expect(twiceRound.holes[0]).toEqual({ number: 2, par: 4, toPar: 2 });
});
