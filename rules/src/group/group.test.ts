import { ACTOR, PARS, aRound, aTee } from '@parlark/test/golf';
import { describe, expect, test } from 'vitest';
import { meetingsWith, strokesGiven } from '../friends/rivalry';
import { newGame } from '../games/setup';
import { deleteCard, finishOwnCard } from '../round/lifecycle';
import { digestOf } from '../round/played';
import { standingsOf } from '../round/standings';
import { boardOf, formatPlace } from './board';
import { formatCode, tidyCode } from './inviteCode';
import { acceptCard, claimableCards, declineCard, joinRound } from './joining';
import { addPlayer, handOver, releaseCard, removePlayer, setScorer } from './players';
import { describeScoreChange, scoreChangeOf } from './scoreChange';

const BO = { ...ACTOR, userId: 'bo' };
const CY = { ...ACTOR, userId: 'cy' };
const overPar = (strokes) => PARS.map((par, at) => par + Math.floor((strokes + 17 - at) / 18));
const withBo = (card = {}, request = {}) => acceptCard(aRound({ A: {}, B: { userId: 'bo', ...card } }, request), BO);
const ranking = (record, basis) =>
  standingsOf(boardOf(record).players, basis).map((standing) => `${formatPlace(standing)} ${standing.entry.name}`);

describe('the leaderboard', () => {
  test('known fault: a player with no scores is last, with blanks', () => {
    const record = aRound({ B: { courseHandicap: 18 }, A: { scores: overPar(9), courseHandicap: 0 } });
    expect([ranking(record, 'gross'), ranking(record, 'net')]).toEqual([
      ['1 A', '– B'],
      ['1 A', '– B'],
    ]);
    expect(boardOf(record).players[0].totals).toMatchObject({ gross: null, net: null, toPar: null });
  });

  test('known fault: gross 85 off a course handicap of 12 is net 73', () => {
    const record = aRound({ A: { scores: overPar(13), handicapIndex: 10, courseHandicap: 12 } });
    expect(boardOf(record).players[0].totals).toMatchObject({ gross: 85, net: 73 });
  });

  test('a player who walks off early has no place once the others have played on', () => {
    const players = { A: { scores: overPar(9) }, B: { scores: [3, 4, 3] }, C: { scores: PARS.slice(0, 17) }, D: {} };
    expect(ranking(aRound(players), 'gross')).toEqual(['1 B', '2 C', '3 A', '– D']);
    const finished = aRound(players, { isFinished: true });
    expect(ranking(finished, 'gross')).toEqual(['1 A', '– C', '– B', '– D']);
    expect(standingsOf(digestOf(finished, ACTOR.userId).group, 'gross')[0].entry.name).toBe('A');
  });

  test('players on different holes rank by score to par, and ties share a place', () => {
    const record = aRound({ A: { scores: [5] }, B: { scores: [4, 4, 3] }, C: { scores: [4] } });
    expect(ranking(record, 'gross')).toEqual(['T1 B', 'T1 C', '3 A']);
  });
});

describe('changing the group', () => {
  test('a latecomer gets the owner’s tee, once, up to eight players', () => {
    let record = aRound({ A: { tee: aTee({ name: 'Blue', slope: 130 }) } });
    for (const id of 'BBCDEFGH') record = addPlayer(record, { id, name: id, handicapIndex: 11.3 }, ACTOR);
    expect(record.players).toHaveLength(8);
    expect(record.players[7]).toMatchObject({ tee: { name: 'Blue' }, courseHandicap: 13 });
    expect(() => addPlayer(record, { id: 'I', name: 'I' }, ACTOR)).toThrow('at most 8 players');
  });

  test('a removed guest’s scores go with them, but nobody can destroy a golfer’s', () => {
    expect(removePlayer(aRound({ A: { scores: [4] }, B: { scores: [5] } }), 'B', ACTOR).scores).toMatchObject([
      { playerId: 'A' },
    ]);
    const record = withBo({ scores: [5] });
    expect(() => removePlayer(record, 'B', ACTOR)).toThrow('has scores');
    expect(releaseCard(record, 'B', ACTOR)).toMatchObject({
      players: [{}, { userId: null }],
      scores: [{ strokes: 5 }],
    });
    expect(() => releaseCard(finishOwnCard(record, BO), 'B', ACTOR)).toThrow('theirs alone');
    expect(() => releaseCard(record, 'A', ACTOR)).toThrow('delete it');
  });

  test('a player in a game cannot be removed from under it', () => {
    const record = aRound({ A: {}, B: {}, C: {} }, { games: [newGame('skins', 'game')] });
    expect(() => removePlayer(record, 'C', ACTOR)).toThrow('C is in a game');
  });

  test('handing over moves the round and its scoring, and can be repeated', () => {
    const passed = handOver(withBo(), 'B', ACTOR);
    expect(passed).toMatchObject({ round: { ownerId: 'bo' }, players: [{ isScorer: false }, { isScorer: true }] });
    expect(handOver(passed, 'B', ACTOR)).toBe(passed);
    expect(() => handOver(passed, 'A', ACTOR)).toThrow('Only the golfer who');
    expect(() => setScorer(aRound({ A: {}, B: {} }), 'B', true, ACTOR)).toThrow('has to join');
  });
});

describe('joining', () => {
  test('a declined card stays with the group as a guest’s, and an accepted one cannot be declined', () => {
    const declined = declineCard(aRound({ A: {}, B: { userId: 'bo', scores: [5] } }), BO);
    expect(declined).toMatchObject({
      players: [{}, { userId: null, status: 'in_progress' }],
      scores: [{ strokes: 5 }],
    });
    expect(() => declineCard(withBo(), BO)).toThrow('already accepted');
  });

  test('a finished round gives up a guest’s card, and takes no new one', () => {
    const record = aRound({ A: {}, B: { scores: overPar(9) } }, { isFinished: true });
    const claimed = joinRound(record, { playerId: 'B', name: 'Bo' }, BO);
    expect(claimed.players[1]).toMatchObject({ userId: 'bo', name: 'Bo', accepted: true, status: 'completed' });
    expect(() => joinRound(claimed, { playerId: 'B', name: 'Cy' }, CY)).toThrow('already taken');
    expect(() => joinRound(claimed, { playerId: 'C', name: 'Cy' }, CY)).toThrow('finished');
  });

  test('a golfer who deleted the round comes back to their own card, which nobody else can claim', () => {
    const left = deleteCard(withBo({ scores: [5] }), BO);
    expect(claimableCards(left, 'cy')).toEqual([]);
    expect(() => joinRound(left, { playerId: 'new', name: 'Bo' }, BO)).toThrow('already has a card');
    expect(joinRound(left, { playerId: 'B', name: 'Bo' }, BO).players[1]).toMatchObject({
      status: 'in_progress',
      completedAt: null,
    });
  });

  test('a code survives case, spacing and look-alike letters', () => {
    expect(formatCode(tidyCode(' k7oqi l2-m4x '))).toBe('K70Q1-12M4X');
  });
});

test('only a score that was already there counts as changed', () => {
  const [blank, four, pickUp] = [{ strokes: null }, { strokes: 4 }, { strokes: null, pickedUp: true }];
  expect([undefined, blank, four].map((before) => scoreChangeOf(before, { ...four, hole: 3 }))).toEqual([
    null,
    null,
    null,
  ]);
  expect(
    [pickUp, blank].map((after) =>
      describeScoreChange({ ...scoreChangeOf(four, { ...after, hole: 3 }), editorName: 'Ann' }),
    ),
  ).toEqual([
    'Ann changed your score on hole 3 from 4 to a pick-up.',
    'Ann changed your score on hole 3 from 4 to blank.',
  ]);
});

describe('between two friends', () => {
  test('the record counts full rounds: net where both had a handicap, else gross', () => {
    const meeting = (own, theirs) => digestOf(aRound({ A: own, B: { userId: 'bo', ...theirs } }), ACTOR.userId);
    const rounds = [
      meeting({ scores: overPar(10), courseHandicap: 5 }, { scores: overPar(18), courseHandicap: 18 }),
      meeting({ scores: overPar(10), courseHandicap: 5 }, { scores: overPar(18) }),
      meeting({ scores: overPar(10) }, { scores: overPar(10) }),
      meeting({ scores: overPar(10) }, { scores: [4, 4] }),
    ];
    expect(meetingsWith(rounds, 'bo').map(({ result }) => result)).toEqual(['lost', 'won', 'halved']);
  });

  test('strokes are the difference in course handicaps, on the hardest holes', () => {
    const tee = aTee({ rating: 71.2, slope: 130 });
    const holes = [2, 5, 13, 17].map((hole) => ({ hole, strokes: 1 }));
    expect(strokesGiven(10, 13.4, tee)).toEqual({ own: 11, theirs: 15, given: 4, holes });
    expect(strokesGiven(13.4, 10, tee)).toMatchObject({ given: -4, holes });
    expect(strokesGiven(10, 20, aTee({ pars: PARS.slice(0, 9), rating: 36, strokeIndexes: [] }))).toMatchObject({
      given: 5,
      holes: [],
    });
  });
});
