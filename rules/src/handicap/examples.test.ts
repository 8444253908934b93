// Worked examples, each credited in examples.json.
import { aRound, aTee } from '@parlark/test/golf';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { roundHalfUp, span } from '../numbers';
import { playedRoundOf } from '../round/played';
import { averagingFor, handicapFrom } from './average';
import { exactDifferential, roundedDifferential } from './differential';
import examples from './examples.json';
import { replayHandicap } from './replay';
import { addLowIndexCandidate, exceptionalReduction, limitRise } from './safeguards';
import { courseHandicap, holeCap, strokesReceived } from './strokes';
import { workingOf } from './working';

const ownCard = (record) => playedRoundOf(record, record.players[0]);
const exactNine = ({ adjustedGross, pcc, ...rated }) => exactDifferential(adjustedGross, rated, pcc / 2);

const answers = {
  roundTenth: ({ value }) => roundedDifferential(value),
  differential: ({ adjustedGross, pcc, ...rated }) => roundedDifferential(exactDifferential(adjustedGross, rated, pcc)),
  nineDifferential: (nine) => roundedDifferential(exactNine(nine)),
  ninePair: ({ nines }) => {
    const rounds = nines.map(({ adjustedGross, rating, slope }) =>
      aRound({ A: { tee: aTee({ nines: [{ rating, slope }] }) } }, { holes: span(1, 9), adjustedGross }),
    );
    return replayHandicap(rounds.map(ownCard)).scores[0].differential;
  },
  table: ({ counts }) => counts.map(averagingFor).map(({ lowest, adjustment }) => [lowest, adjustment]),
  index: ({ differentials }) => handicapFrom(differentials),
  cap: ({ average, lowIndex }) => limitRise(average, lowIndex),
  lowIndex: ({ history }) =>
    history.reduce((lows, [date, index]) => addLowIndexCandidate(lows, date, index), [])[0].index,
  exceptional: ({ index, differential }) => exceptionalReduction(index, differential),
  strokes: ({ handicap, strokeIndexes }) => strokesReceived(handicap, strokeIndexes),
  maxHole: ({ par, strokeIndex, courseHandicap: handicap }) =>
    holeCap(par, handicap === null ? null : strokesReceived(handicap, span(1, 18))[strokeIndex - 1]),
  adjustedGross: ({ pars, strokeIndexes, strokes, courseHandicap: handicap }) => {
    const tee = aTee({ pars, strokeIndexes, rating: pars.reduce((a, b) => a + b) });
    return workingOf(ownCard(aRound({ A: { tee, scores: strokes } })), handicap).adjustedGross;
  },
  playingHandicap: ({ index, holes, allowancePercent, ...rated }) =>
    roundHalfUp((courseHandicap(index, holes, rated) * allowancePercent) / 100),
  replay: ({ rating, slope, adjustedGross, days }) => {
    const rounds = adjustedGross.map((total, at) => {
      const outing = { adjustedGross: total, date: addDays('2026-01-01', days[at]), id: `round-${100 + at}` };
      return ownCard(aRound({ A: { tee: aTee({ rating, slope }) } }, outing));
    });
    return rounds.map((_, at) => replayHandicap(rounds.slice(0, at + 1)).safeguarded);
  },
};

const { sources: _sources, ...byKind } = examples;
for (const [kind, cases] of Object.entries(byKind)) {
  test.each(cases)(`${kind} %$, from $source`, (example) => {
    expect(answers[kind](example)).toEqual(example.expected);
  });
}
