import { expect, test } from 'vitest';
import { aGame, aRoundOf, withCalls } from '../../../test/support/games';
import { balancesOf } from './balances';
import { seatingOf } from './catalogue';
import { marginOf } from './match';
import { addUp, paymentsFor } from './money';
import { teePrompts } from './prompts';
import { resultsOf } from './results';
import examples from './workedExamples.json';

const byPlayer = (record, figureOf) =>
  Object.fromEntries(record.players.map(({ id }, seat) => [id, figureOf(id, seat)]));

/** The example's round when it had ended, or as it stood after `holesPlayed`. */
function roundFor(type, { stake, scores, courseHandicap = {}, playOrder, presses, picks, ...settings }, holesPlayed) {
  const cards = Object.keys(scores ?? courseHandicap).map((id) => [
    id,
    { scores: scores?.[id].slice(0, holesPlayed), courseHandicap: courseHandicap[id] },
  ]);
  const game = aGame(type, { stakeCents: stake, pressesAllowed: Boolean(presses), ...settings });
  return aRoundOf(game, Object.fromEntries(cards), { holes: playOrder, isFinished: holesPlayed === undefined });
}

/** The call as the app would offer it on that tee, if it would. */
function offeredCall(type, input, earlierCalls, hole, isWanted) {
  const onTheTee = withCalls(roundFor(type, input, hole - 1), ...earlierCalls);
  const offers = teePrompts(onTheTee, hole, Object.keys(input.scores)).flatMap(({ answers }) => answers);
  const offer = offers.find(({ call }) => isWanted(call));
  return offer && { ...offer.call, isOn: true };
}

function played(record, figuresOf) {
  const playingHandicap = seatingOf(record, record.games[0]).handicaps;
  return { playingHandicap, money: balancesOf(record), ...figuresOf(resultsOf(record)[0], record) };
}

const WORK_OUT = {
  strokes: (input) =>
    played(roundFor('stableford', input), ({ card }, record) => ({
      byHole: byPlayer(record, (_, seat) => card.holes.map(({ entries }) => entries[seat].received)),
    })),

  skins: (input) =>
    played(roundFor('skins', input), ({ wins, carried, tallies }, record) => ({
      wins: wins.map(({ hole, playerId, skins }) => [hole, playerId, skins]),
      skins: byPlayer(record, (id) => parseInt(tallies[id])),
      voidSkins: carried,
    })),

  stableford: (input) =>
    played(roundFor('stableford', input), ({ byHole, points }, record) => ({
      byHole: byPlayer(record, (id) => byHole.map((hole) => hole[id])),
      points,
    })),

  match(input) {
    const [calls, refusedPresses] = [[], []];
    for (const press of input.presses ?? []) {
      const isWanted = ({ segment, playerId }) => segment === press.segment && playerId === press.by;
      const call = offeredCall('match', input, calls, press.startHole, isWanted);
      if (call) calls.push(call);
      else refusedPresses.push(press);
    }
    const winnerOf = ({ lead, decidedOn }) =>
      lead === 0 || decidedOn === null ? null : input.sides[lead > 0 ? 0 : 1].join('');
    return played(withCalls(roundFor('match', input), ...calls), ({ bets }) => ({
      bets: bets.map((bet) => [bet.segment, bet.startHole, winnerOf(bet), marginOf(bet)]),
      refusedPresses,
    }));
  },

  wolf(input) {
    const calls = [];
    input.picks.forEach((pick, at) =>
      calls.push(offeredCall('wolf', input, calls, at + 1, (call) => call.pick === pick)),
    );
    return played(withCalls(roundFor('wolf', input), ...calls), ({ turns }) => ({
      wolves: [...turns.values()].map(({ wolf }) => wolf).join(''),
    }));
  },

  vegas: (input) =>
    played(roundFor('vegas', input), ({ numbers, pointsToFirstSide }) => ({ numbers, pointsToFirstSide })),

  animals({ stake, players, events }) {
    const scores = Object.fromEntries(players.map((id) => [id, Array.from({ length: 18 }, () => ({ strokes: 6 }))]));
    const calls = [];
    for (const { hole, player: playerId, animal, count, markedLast } of events) {
      const field = { snake: 'putts', camel: 'sand' }[animal];
      if (field) scores[playerId][hole - 1][field] = count;
      else calls.push({ kind: 'mishap', hole, playerId, animal });
      if (markedLast) calls.push({ kind: 'last', hole, playerId, animal });
    }
    return played(withCalls(roundFor('animals', { stake, scores }), ...calls), ({ holders }) => ({
      holders: Object.fromEntries(holders),
    }));
  },

  hot_potato: (input) =>
    played(roundFor('hot_potato', input), ({ passes }) => ({
      passes: passes.map(({ hole, holder, value }) => [hole, holder, value]),
    })),

  settle({ games }) {
    const money = addUp(games);
    return { money, payments: paymentsFor(money).map(({ from, to, cents }) => [from, to, cents]) };
  },
};

test.each(examples)('worked example: $id', ({ game, input, expected }) => {
  const worked = WORK_OUT[game](input);
  expect(Object.fromEntries(Object.keys(expected).map((name) => [name, worked[name]]))).toEqual(expected);
});
