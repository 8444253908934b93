import { PARS, aRound, aTee } from '@parlark/test/golf';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar';
import { playedRoundOf } from '../round/played';
import { BACK_ROWS, FRONT_ROWS } from '../round/rows';
import { estimateAtWorst, nextToDrop, scoreToLower } from './outlook';
import { replayHandicap } from './replay';
import { changeOver, trendOf } from './trend';
import { workingOf } from './working';

const BOGEYS = PARS.map((par) => par + 1);
const RATED = { rating: 72, slope: 113 };

function played(day, card = {}, outing = {}) {
  const record = aRound({ A: card }, { isFinished: true, date: addDays('2025-01-01', day), ...outing });
  return playedRoundOf(record, record.players[0]);
}
const total = (day, adjustedGross) => played(day, {}, { adjustedGross });
const nine = (day, adjustedGross) => played(day, {}, { adjustedGross, holes: FRONT_ROWS });
const totals = (scores) => scores.map((score, day) => total(day + 1, score));

describe('one round', () => {
  test.each([
    [17, 18, { rows: { length: 18 }, adjustedGross: 90, adjustedHoles: [{ hole: 18, counted: 5, why: 'not_played' }] }],
    [14, 0, { rows: { length: 18 }, adjustedGross: 86 }],
    [13, 18, { rows: FRONT_ROWS, adjustedGross: 45 }],
    [7, 0, { rows: FRONT_ROWS, adjustedGross: 43 }],
    [17, null, { rows: FRONT_ROWS, adjustedGross: 45 }],
  ])('%i holes of bogeys off %s', (holes, index, { rows, ...figures }) => {
    const working = workingOf(played(0, { scores: BOGEYS.slice(0, holes) }), index);
    expect(working).toMatchObject(figures);
    expect(working.rows).toHaveLength(rows.length);
  });

  test('says why it has no differential', () => {
    expect(workingOf(played(0, { scores: BOGEYS.slice(0, 6) }), 10)).toBe('too_few_holes');
    expect(workingOf(played(0, { scores: BOGEYS.slice(0, 8) }), null)).toBe('gaps_without_handicap');
    expect(workingOf(played(0, { scores: BOGEYS, tee: aTee({ rating: null, slope: null }) }), 10)).toBe('unrated');
  });

  test('twelve holes from the tenth are the back nine, on its own rating', () => {
    const tee = aTee({
      nines: [
        { rating: 35, slope: 110 },
        { rating: 37, slope: 116 },
      ],
    });
    const round = played(0, { tee, scores: Array(12).fill(5) }, { holes: [...BACK_ROWS, ...FRONT_ROWS] });
    expect(workingOf(round, null)).toMatchObject({ rows: BACK_ROWS, rating: 37, slope: 116, adjustedGross: 45 });
  });

  test('a plus player’s pick-up counts for less where a stroke is given back', () => {
    const scores = PARS.map((par, at) => ([0, 15].includes(at) ? 'X' : par));
    expect(workingOf(played(0, { scores }), -2).adjustedHoles).toMatchObject([
      { hole: 1, counted: 6 },
      { hole: 16, counted: 4 },
    ]);
  });

  test('known fault: a nine is capped by half the strokes, not by those of eighteen holes', () => {
    const round = played(0, { scores: Array(9).fill('X') }, { holes: FRONT_ROWS });
    expect(workingOf(round, 20)).toMatchObject({ courseHandicap: 10, adjustedGross: 36 + 18 + 10 });
  });

  test('unknown stroke indexes and pars never cut a hole too deep', () => {
    const scores = [9, ...BOGEYS.slice(1)];
    expect(workingOf(played(0, { scores, tee: aTee({ strokeIndexes: [] }) }), 1).adjustedHoles).toMatchObject([
      { counted: 7 },
    ]);
    expect(workingOf(played(0, { scores, tee: aTee({ pars: Array(18).fill(null) }) }), 1).adjustedHoles).toEqual([]);
  });
});

describe('the record', () => {
  test('pairs nines in the order played, and five nines are still pending', () => {
    const nines = [nine(5, 40), nine(1, 44), nine(3, 46), nine(2, 45), nine(4, 47)];
    const record = replayHandicap(nines);
    expect(record.scores).toMatchObject([
      { date: '2025-01-03', differential: 17 },
      { date: '2025-01-05', differential: 21 },
    ]);
    expect(record).toMatchObject({ estimate: null, waitingNine: { round: nines[0] } });
  });

  test('drops a lone nine once it is older than the twentieth score', () => {
    expect(replayHandicap([nine(0, 44), ...totals(Array(19).fill(90))]).waitingNine).not.toBeNull();
    expect(replayHandicap([nine(0, 44), ...totals(Array(20).fill(90))]).waitingNine).toBeNull();
  });

  test('caps by the estimate of the day before, so a back-dated round changes later ones', () => {
    const blowUp = played(3, { scores: [15, ...PARS.slice(1)] }, { startedAt: '2026-06-01T10:00:00.000Z' });
    const grossWith = (third) =>
      replayHandicap([blowUp, ...totals([80, 80]), third]).rounds.get(blowUp.id).adjustedGross;
    expect([grossWith(total(3, 80)), grossWith(total(0, 80))]).toEqual([77, 74]);
  });

  test('leaves out cards in progress or not accepted, and marks the newer of equals', () => {
    const others = [
      { ...total(5, 70), accepted: false },
      { ...total(6, 70), status: 'in_progress' },
    ];
    expect(replayHandicap([...totals([80, 80, 90]), ...others]).scores.map(({ counted }) => counted)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('keeps the safeguards out of the estimate', () => {
    expect(replayHandicap(totals([90, 85, 80, 68]))).toMatchObject({ estimate: -5, safeguarded: -7 });
    expect(replayHandicap(totals([...Array(20).fill(82), ...Array(20).fill(92)]))).toMatchObject({
      estimate: 20,
      safeguarded: 15,
    });
  });

  test('has a trend point a day', () => {
    const trend = trendOf(replayHandicap([...totals([90, 85, 80]), total(3, 95), total(100, 76)]));
    expect(trend).toEqual([
      { date: '2025-01-04', estimate: 7 },
      { date: '2025-04-11', estimate: 4 },
    ]);
    expect([changeOver(trend, 90, '2025-04-12'), changeOver(trend, 90, '2025-12-01')]).toEqual([-3, null]);
  });
});

describe('the next round', () => {
  test('the score that lowers the estimate does so, and one stroke more does not', () => {
    const seasons = fc.array(fc.integer({ min: 70, max: 115 }), { minLength: 3, maxLength: 24, size: 'max' });
    const holds = (scores) => {
      const rounds = totals(scores);
      const record = replayHandicap(rounds);
      const after = (score) => replayHandicap([...rounds, total(99, score)]).estimate;
      const target = scoreToLower(record, RATED);
      expect(after(200)).toBe(estimateAtWorst(record));
      expect(after(target === 'any' ? 200 : target)).toBeLessThan(record.estimate);
      if (target !== 'any') expect(after(target + 1)).toBeGreaterThanOrEqual(record.estimate);
      expect(nextToDrop(record)?.roundIds[0]).toBe(rounds.at(-20)?.id);
    };
    fc.assert(fc.property(seasons, holds), { seed: 6, numRuns: 60 });
  });

  test('a nine has a target only while another waits', () => {
    const rounds = totals([90, 85, 80, 90]);
    expect(scoreToLower(replayHandicap(rounds), { rating: 36, slope: 113 }, 9)).toBeNull();
    expect(scoreToLower(replayHandicap([...rounds, nine(9, 39)]), { rating: 36, slope: 113 }, 9)).toBe(39);
  });
});
