import { describe, expect, test } from 'vitest';
import { WORKED_CARD, aPlayedRound, allHoles } from '../../../test/support/cards';
import { aTee } from '../../../test/support/golf';
import { span } from '../numbers';
import { STAT_IDS } from './definitions';
import { careerOf } from './holes';
import { historyOf, reportOn } from './report';
import { formatStat } from './units';

const linesOf = (...rounds) => reportOn(careerOf(rounds), 'last20').lines;

describe('every stat of the worked card', () => {
  /** Each is [value, holes behind it], counted from the card by the hole numbers beside it. */
  const ON_PAPER = {
    scoringAverage: [79, 18],
    toPar: [7, 18],
    netToPar: [-3, 18], // off 10
    frontNine: [38, 9],
    backNine: [41, 9],
    par3Average: [12 / 4, 4],
    par4Average: [46 / 10, 10],
    par5Average: [21 / 4, 4],
    eagles: [1, 18], // 8
    birdies: [2, 18], // 3 10
    pars: [7, 18], // 1 5 9 11 14 16 17
    bogeys: [6, 18], // 2 6 7 12 15 18
    doublesOrWorse: [2, 18], // 4 13
    parOrBetterPct: [1000 / 18, 18],
    bounceBackPct: [200 / 7, 7], // 3 and 8, of 3 5 7 8 13 14 16
    fairwayPct: [50, 14], // 1 6 8 10 14 17 18
    missLeftPct: [200 / 14, 14], // 5 12
    missRightPct: [500 / 14, 14], // 2 4 9 13 15
    toParFromFairway: [-1 / 7, 7],
    toParOffFairway: [8 / 7, 7],
    penaltiesPerRound: [2, 18],
    girPct: [800 / 18, 18], // 1 3 6 8 9 11 14 16
    par3GirPct: [75, 4],
    par4GirPct: [40, 10],
    par5GirPct: [25, 4],
    girFromFairwayPct: [400 / 7, 7], // 1 6 8 14
    girOffFairwayPct: [100 / 7, 7], // 9
    scramblingPct: [30, 10], // 5 10 17
    upAndDownPct: [40, 10], // 5 10 15 17
    sandSavePct: [100 / 3, 3], // 5, of 5 7 13
    sandShotsPerRound: [4, 18],
    holeOutsPerRound: [1, 18], // 10
    toParMissedGreen: [9 / 10, 10],
    puttsPerRound: [31, 18],
    puttsPerGir: [15 / 8, 8],
    puttsPerMissedGreen: [16 / 10, 10],
    onePuttPct: [500 / 18, 18], // 3 5 8 15 17
    twoPuttPct: [1000 / 18, 18],
    threePuttPct: [200 / 18, 18], // 6 13
    threePuttsPerRound: [2, 18],
    birdieConversionPct: [25, 8], // 3 8
  };
  const lines = linesOf(aPlayedRound(WORKED_CARD, { card: { courseHandicap: 10 } }));

  test.each(STAT_IDS)('%s', (id) => {
    const [value, holes] = ON_PAPER[id];
    expect(lines[id]).toEqual({ value: expect.closeTo(value, 9), holes, change: null });
  });
});

describe('blank is not zero', () => {
  test('a card of bare strokes has no putting, driving, green or trouble stats', () => {
    const lines = linesOf(aPlayedRound(allHoles(1)));
    for (const id of ['puttsPerRound', 'girPct', 'fairwayPct', 'scramblingPct', 'penaltiesPerRound', 'netToPar'])
      expect(lines[id]).toMatchObject({ value: null, holes: 0 });
  });

  test('nor does it water down another card', () => {
    const lines = linesOf(aPlayedRound(WORKED_CARD), aPlayedRound(allHoles(1)));
    expect([lines.puttsPerRound.value, lines.penaltiesPerRound.value, lines.fairwayPct.value]).toEqual([31, 2, 50]);
  });

  test('one penalty on an otherwise bare card is one a round, not eighteen', () => {
    const card = allHoles(1).with(0, { strokes: 6, penalties: 1 });
    expect(linesOf(aPlayedRound(card)).penaltiesPerRound.value).toBe(1);
  });

  test('a pick-up counts for score at its cap, and not for putting', () => {
    const card = allHoles(0, { putts: 2 }).with(0, { pickedUp: true, putts: 4 });
    const lines = linesOf(aPlayedRound(card, { card: { courseHandicap: 0 } }));
    expect(lines.scoringAverage.value).toBe(74);
    expect(lines.puttsPerRound).toMatchObject({ value: 36, holes: 17 });
  });

  test('more putts than the strokes allow are left out', () => {
    expect(linesOf(aPlayedRound([{ strokes: 3, putts: 3 }])).puttsPerRound.value).toBeNull();
  });

  test('a course with no pars has a score and nothing to par', () => {
    const tee = aTee({ pars: Array(18).fill(null), rating: null, slope: null });
    const lines = linesOf(aPlayedRound(allHoles(1, { putts: 2 }), { card: { tee } }));
    expect([lines.scoringAverage.value, lines.toPar.value, lines.pars.value, lines.girPct.value]).toEqual([
      90,
      null,
      null,
      null,
    ]);
  });
});

test('a nine weighs half as much as an eighteen', () => {
  const nine = aPlayedRound(allHoles(2, { putts: 3 }).slice(0, 9), { holes: span(1, 9) });
  const lines = linesOf(nine, aPlayedRound(allHoles(0, { putts: 2 })));
  expect(lines.scoringAverage).toMatchObject({ value: ((54 + 72) / 27) * 18, holes: 27 });
  expect(lines.puttsPerRound.value).toBe(42);
});

test('a total counts for score alone', () => {
  const lines = linesOf(aPlayedRound([], { adjustedGross: 91, source: 'manual' }), aPlayedRound(WORKED_CARD));
  expect(lines.scoringAverage).toMatchObject({ value: 85, holes: 36 });
  expect([lines.pars.holes, lines.frontNine.value, lines.puttsPerRound.value]).toEqual([18, 38, 31]);
});

test('bounce back follows the order of play, and a blank hole breaks it', () => {
  const fromThe18th = aPlayedRound([5, 3, 5, null, 4], { holes: [18, ...span(1, 17)] });
  expect(linesOf(fromThe18th).bounceBackPct).toMatchObject({ value: 100, holes: 1 });
});

test('only finished cards that the golfer accepted and scored on count', () => {
  const counted = aPlayedRound(allHoles(0));
  const others = [
    aPlayedRound(allHoles(1), { isFinished: false }),
    { ...aPlayedRound(allHoles(1)), accepted: false },
    aPlayedRound([]),
  ];
  expect(careerOf([...others, counted])).toEqual([counted]);
});

describe('periods', () => {
  const on = (date, overPar) => aPlayedRound(allHoles(overPar), { date });
  const career = careerOf([
    ...span(1, 5).map((day) => on(`2026-03-0${day}`, 0)),
    ...span(1, 5).map((day) => on(`2025-03-0${day}`, 1)),
    on('2025-01-01', 2),
  ]);

  test('the last five are measured against the five before', () => {
    expect(reportOn(career, 'last5').lines.scoringAverage).toEqual({ value: 72, holes: 90, change: -18 });
    expect(reportOn(career, 'last20').lines.scoringAverage.change).toBeNull();
  });

  test('a year is measured against the year before', () => {
    expect(reportOn(career, 2026).lines.scoringAverage.change).toBe(72 - (5 * 90 + 108) / 6);
    expect(reportOn(career, 2020).rounds).toEqual([]);
  });

  test('a trend leaves out a round of a few holes', () => {
    expect(historyOf('scoringAverage', [aPlayedRound([9, 9]), career[0]])).toEqual([
      { date: '2025-01-01', value: 108 },
    ]);
  });
});

test.each([
  [null, 'percent', '–'],
  [44.44, 'percent', '44%'],
  [-0.143, 'holeToPar', '−0.14'],
  [-0.01, 'roundToPar', '0.0'],
  [7, 'roundToPar', '+7.0'],
])('%s as %s reads %s', (value, unit, text) => expect(formatStat(value, unit)).toBe(text));
