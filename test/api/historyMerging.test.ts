import { span } from '@parlark/rules/numbers';
import { afterAll, describe, expect, test } from 'vitest';
import { csv, hole19Export } from '../support/historyFiles';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

async function importHistory(files, existingGolfer) {
  const golfer = existingGolfer ?? (await server.addGolfer());
  const summary = await golfer.api('POST /history/import', { body: { files } });
  const { rounds } = await golfer.api('GET /me/export');
  return { golfer, summary, rounds };
}

describe('a table of holes', () => {
  const holesFile = (date) =>
    csv(
      'Holes.csv',
      'date,course,hole,strokes',
      span(1, 18).map((hole) => `${date},Elm,${hole},5`),
    );
  const listScores = ({ rounds }) => rounds.map(({ round, scores }) => [round.grossScore, scores.length]);

  test('joins its round when one file spells the date and course differently', async () => {
    const files = [csv('Rounds.csv', 'date,course,score', '7/24/2025,ELM,90'), holesFile('2025-07-24')];
    expect(listScores(await importHistory(files))).toEqual([[90, 18]]);
  });

  test('is not taken by a total-only round earlier that day', async () => {
    const rounds = csv('Rounds.csv', 'date,course,score', '2025-07-24,Elm,101', '2025-07-24,Elm,90');
    expect(listScores(await importHistory([rounds, holesFile('2025-07-24')]))).toEqual([
      [101, 0],
      [90, 18],
    ]);
  });

  test('joins by round id where the adjusted score differs from the sum of the holes', async () => {
    const files = [
      csv('rounds.csv', 'Round ID,Date,Course,Adjusted gross', 'a,2025-07-24,Elm,101', 'b,2025-07-24,Elm,88'),
      csv(
        'holes.csv',
        'Round ID,Date,Course,Hole,Strokes',
        span(1, 18).map((hole) => `b,2025-07-24,Elm,${hole},5`),
      ),
    ];
    expect(listScores(await importHistory(files))).toEqual([
      [101, 0],
      [90, 18],
    ]);
  });
});

describe('several files', () => {
  const roundsFile = (name, count) => csv(name, 'date,course,score', Array(count).fill('2025-07-24,Elm,90'));

  test('add a round once when two of them hold it', async () => {
    const { summary } = await importHistory([roundsFile('a.csv', 1), roundsFile('b.csv', 2)]);
    expect(summary).toMatchObject({ added: 2, repeated: 1 });
  });

  test('list a file that holds no rounds as left out', async () => {
    const files = [roundsFile('2025.csv', 1), csv('2024.csv', '2024-07-24,Elm,90'), csv('other.json', '{"games": []}')];
    expect((await importHistory(files)).summary).toMatchObject({
      added: 1,
      skipped: [{ where: 'other.json' }, { where: '2024.csv' }],
    });
  });

  test('keep a round’s pars when a later one supplies only its rating', async () => {
    const holes = csv(
      'Holes.csv',
      'date,course,hole,par,strokes',
      span(1, 18).map((hole) => `2025-07-24,Elm,${hole},4,5`),
    );
    const { golfer } = await importHistory([roundsFile('Rounds.csv', 1), holes]);
    const rated = csv('rated.csv', 'date,course,score,rating,slope', '2025-07-24,Elm,90,72,113');
    const { rounds } = await importHistory([rated], golfer);
    expect(rounds[0].players[0].tee).toMatchObject({ rating: 72, holes: Array(18).fill({ par: 4 }) });
  });
});

test('a start time with no zone keeps its date in any time zone', async () => {
  const [file] = hole19Export('Elm');
  const files = [{ ...file, text: file.text.replace('08:10:00 UTC', '08:10:00') }];
  const golfer = await server.addGolfer();

  const { dates } = await golfer.api('POST /history/import', { body: { files, timeZone: 'Pacific/Honolulu' } });

  expect(dates.first).toBe('2025-04-05');
});

test('a file that does not list the chosen player is named in the error', async () => {
  const createFile = (fileName, player) =>
    csv(fileName, 'player,date,course,score', `${player},2025-07-24,Elm,90`, 'Bo,2025-07-24,Elm,80');
  const body = { files: [createFile('old.csv', 'Sammy'), createFile('new.csv', 'Samuel')], player: 'Sammy' };
  const golfer = await server.addGolfer();

  await expect(golfer.api('POST /history/import', { body })).rejects.toThrow(/new\.csv.* has no rounds by .Sammy/);
});
