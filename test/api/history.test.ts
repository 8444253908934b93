import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { birdiesExport, csv, garminExport, golfPadExport, hole19Export } from '../support/historyFiles';
import { addCourse, playRound, startRoundOn } from '../support/play';
import { startTestServer } from '../support/server';

let server, course;

beforeAll(async () => {
  server = await startTestServer();
  course = await addCourse(await server.addGolfer(), { name: 'Alder Brook Golf Club' });
});

afterAll(() => server.close());

const preview = (golfer, files, more) => golfer.api('POST /history/preview', { body: { files, ...more } });
const bringIn = (golfer, files, more) => golfer.api('POST /history/import', { body: { files, ...more } });
const roundsOf = async (golfer) => (await golfer.api('GET /me/export')).rounds;

async function imported(files, more) {
  const golfer = await server.addGolfer();
  const summary = await bringIn(golfer, files, more);
  expect(await bringIn(golfer, files, more)).toMatchObject({ added: 0, repeated: summary.added });
  const rounds = await roundsOf(golfer);
  expect(JSON.stringify(rounds)).not.toContain('Private Friend');
  return {
    golfer,
    summary,
    rounds,
    figures: rounds.map(({ round }) => [round.date, round.grossScore, round.differential]),
  };
}

describe('another app’s export', () => {
  test('18Birdies comes unrated, on the local date, and takes a rating when it is imported again', async () => {
    const [files, timeZone] = [birdiesExport('Somewhere Unlisted'), 'America/Chicago'];
    const { golfer, summary, figures } = await imported(files, { timeZone });
    expect(summary).toMatchObject({ source: '18Birdies', places: [{ course: null, rounds: 4, unrated: 4 }] });
    expect(summary.skipped).toEqual([{ where: 'Round 4 in the file', reason: 'It has no score.' }]);
    expect(figures.map(([date, gross]) => `${date} ${gross}`)).toEqual([
      '2025-06-01 90',
      '2025-06-08 104',
      '2025-06-15 45',
      '2025-06-29 95',
    ]);

    const choices = [{ key: summary.places[0].key, rated: { rating: 72, slope: 113 } }];
    expect(await bringIn(golfer, files, { timeZone, choices })).toMatchObject({ added: 0, rerated: 4, estimate: 16 });
    expect(await golfer.api('GET /handicap')).toMatchObject({ estimate: 16, waitingNine: expect.any(String) });
  });

  test('Garmin keeps its own rating, and takes pars from the matched course', async () => {
    const { summary, rounds, figures } = await imported(garminExport('Alder Brook GC ~ Alder Brook'));
    expect(summary.places).toMatchObject([{ course: { id: course.course.id }, teeName: 'Gold', unrated: 0 }]);
    expect(figures).toEqual([
      ['2025-05-01', 90, 20],
      ['2025-05-02', 45, 10],
    ]);
    expect(rounds[1].scores[0]).toMatchObject({ hole: 10, strokes: 5, putts: 2, fairway: 'left', gir: false });
  });

  test('Hole19 keeps a pick-up, leaves untracked putts blank, and takes the chosen tee', async () => {
    const files = hole19Export('Alder Brook');
    const { places } = await preview(await server.addGolfer(), files);
    const { rounds, figures } = await imported(files, { choices: [{ key: places[0].key, teeId: course.tees[0].id }] });
    expect(figures).toEqual([['2025-04-05', 94, 22]]);
    expect(rounds[0].scores[0]).toMatchObject({ pickedUp: true, strokes: null, putts: null });
  });

  test('a tee is matched by its name', async () => {
    const golfer = await server.addGolfer();
    const own = await addCourse(golfer, { name: 'Birch Hollow' });
    expect((await preview(golfer, hole19Export('Birch Hollow'))).places).toMatchObject([
      { teeId: own.tees[0].id, unrated: 0 },
    ]);
  });

  test('Golf Pad asks which player the golfer is, and gives each of a day’s rounds its own holes', async () => {
    const files = golfPadExport('Elm Park');
    const { question } = await preview(await server.addGolfer(), files);
    expect(question).toMatchObject({ field: 'player', options: [{ value: 'Samuel' }, { value: 'Private Friend' }] });
    const { summary, rounds, figures } = await imported(files, { player: 'Samuel' });
    expect(summary.source).toBe('Golf Pad');
    expect(figures).toEqual([
      ['2025-07-04', 108, 36.3],
      ['2025-07-04', 90, 19.3],
    ]);
    expect(rounds[1].scores[0]).toMatchObject({ strokes: 5, putts: 2, fairway: 'hit' });
  });
});

describe('our own export', () => {
  test('gives a new account the same estimate, without the partners', async () => {
    const golfer = await server.addGolfer();
    const others = [{ name: 'Private Friend' }];
    const hole = fc.oneof({ weight: 12, arbitrary: fc.integer({ min: 3, max: 9 }) }, fc.constantFrom('X', null));
    for (const [at, card] of fc
      .sample(fc.array(hole, { minLength: 18, maxLength: 18 }), { seed: 6, numRuns: 8 })
      .entries()) {
      const date = `2026-05-0${1 + Math.floor(at / 2)}`;
      await startRoundOn(course, golfer, { date, adjustedGross: 110 - at });
      await playRound(course, golfer, [card.slice(0, at % 3 === 0 ? 9 : 18), [4]], { date, others });
    }
    await startRoundOn(course, golfer);
    const files = [{ name: 'parlark.json', text: JSON.stringify(await golfer.api('GET /me/export')) }];

    const { golfer: heir, summary } = await imported(files);
    const [before, after] = await Promise.all([golfer, heir].map(({ api }) => api('GET /handicap')));
    const withoutIds = ({ history }) => history.map(({ roundIds, ...score }) => score);
    expect(summary).toMatchObject({
      added: 16,
      estimate: before.estimate,
      skipped: [{ reason: expect.stringMatching(/not finished/) }],
    });
    expect([after.estimate, withoutIds(after)]).toEqual([expect.any(Number), withoutIds(before)]);
    expect(after.estimate).toBe(before.estimate);
    expect(await preview(golfer, files)).toMatchObject({ added: 0, repeated: 16 });
  });
});

describe('a spreadsheet', () => {
  const HEADINGS = 'date,course,score,rating,slope';
  const CLEAN = [HEADINGS, '2025-03-04,Münster,90,71.5,125', '2025-03-15,"Elm, West",44,35.1,120'];

  const SAVED_AS = {
    commas: CLEAN,
    'semicolons and decimal commas': [
      '\ufeffDATE;Course Name;Score;Course Rating;Slope\r',
      '04.03.2025;Münster;90;71,5;125\r',
      '15.03.2025;Elm, West;44;35,1;120\r',
    ],
    'a title, blank rows and US dates': [
      'My golf,,,,',
      '',
      HEADINGS,
      '3/4/25 9:30 AM, Münster ,90.0,71.5,125',
      ',,,,',
      '3/15/25,"Elm, West",44,"35,1",120',
    ],
    'tabs, other columns and month names': [
      'Slope\tNotes\tScore\tRating\tCourse\tDate',
      '125\t6" putt\t90\t71.5\tMünster\tTuesday, March 4th, 2025',
      '120\t\t44\t35.1\tElm, West\t15-Mar-25',
    ],
    'a column for each hole': [`${HEADINGS},Hole 1,Hole 2`, `${CLEAN[1]},5,4`, `${CLEAN[2]},6,5`],
    'the net score before the gross': [
      'Date,Course,Score (net),Score (gross),Rating,Slope',
      '2025-03-04,Münster,72,90,71.5,125',
      '2025-03-15,"Elm, West",35,44,35.1,120',
    ],
    'serial dates': [HEADINGS, '45720,Münster,90,71.5,125', '45731,"Elm, West",44,35.1,120'],
  };

  test.each(Object.entries(SAVED_AS))('reads the same with %s', async (_form, lines) => {
    const { rounds, figures } = await imported([csv('golf.csv', lines)]);
    expect(figures).toEqual([
      ['2025-03-04', 90, 16.7],
      ['2025-03-15', 44, 8.4],
    ]);
    expect(rounds.map(({ round }) => `${round.courseName} ${round.holesPlayed}`)).toEqual([
      'Münster 18',
      'Elm, West 9',
    ]);
  });

  test('asks about a date that could be two days, and imports nothing until it is answered', async () => {
    const golfer = await server.addGolfer();
    const files = [csv('golf.csv', HEADINGS, '05/05/2025,Elm,88,72,113', '03/04/2025,Elm,90,72,113')];
    expect((await preview(golfer, files)).question).toEqual({
      field: 'dateOrder',
      prompt: 'Which day is “03/04/2025”?',
      options: [
        { value: 'dmy', label: '3 April 2025' },
        { value: 'mdy', label: '4 March 2025' },
      ],
    });
    await expect(bringIn(golfer, files)).rejects.toMatchObject({
      status: 400,
      fields: { dateOrder: expect.any(String) },
    });
    expect((await bringIn(golfer, files, { dateOrder: 'mdy' })).dates).toEqual({
      first: '2025-03-04',
      last: '2025-05-05',
    });
  });

  test('leaves out a bad row with its reason, and keeps the rest', async () => {
    const rows = {
      '2025-02-30,Elm,90,72,113': 'is not a date',
      '2025-03-01,Elm,DNF,72,113': 'is not a number',
      '2025-03-01,Elm,90,71,5,125': 'more cells',
      '2025-03-01,Elm,90,72,200': 'Check its slope',
      '2025-03-01,Elm,56,72,113': '9 holes or 18',
      '2999-03-01,Elm,90,72,113': 'future',
      '2025-03-01,Elm,900,72,113': 'from 54 to 270',
    };
    const { summary } = await imported([csv('golf.csv', HEADINGS, Object.keys(rows), '2025-03-01,Elm,90,,')]);
    expect(summary).toMatchObject({ added: 1, places: [{ unrated: 1 }] });
    expect(summary.skipped).toEqual(
      Object.values(rows).map((reason, at) => ({ where: `Row ${at + 2}`, reason: expect.stringContaining(reason) })),
    );
  });

  test('adds neither a round that was scored here nor one from two imports at once, and restores a deleted one', async () => {
    const golfer = await server.addGolfer();
    await playRound(course, golfer, [Array(18).fill(5)], { date: '2025-03-04' });
    const files = [csv('golf.csv', HEADINGS, Array(2).fill('2025-03-04,Alder Brook,90,72,113'))];
    await Promise.all([bringIn(golfer, files), bringIn(golfer, files)]);
    const rounds = await roundsOf(golfer);
    expect(rounds.map(({ round }) => round.source)).toEqual(['manual', 'live']);

    await golfer.api('DELETE /rounds/:id', { params: rounds[0].round });
    await bringIn(golfer, files);
    expect(await roundsOf(golfer)).toHaveLength(2);
  });

  test.each([
    ['too many rounds', csv('a.csv', HEADINGS, Array(5001).fill(CLEAN[1])), 'at most 5,000 rounds'],
    ['too much data', csv('a.csv', 'x'.repeat(21 * 1024 * 1024)), 'over 20 MB'],
    ['too many cells', csv('a.csv', HEADINGS, ','.repeat(3_000_000)), 'too many rows or columns'],
    ['a long row', csv('a.csv', CLEAN, 'x'.repeat(21_000)), 'over 20,000 characters'],
    ['no headings', csv('a.csv', CLEAN.slice(1)), 'row of headings'],
    ['an open quotation mark', csv('a.csv', CLEAN, '2025-03-20,"Elm,90,72,113'), 'quotation mark'],
    ['another encoding', csv('a.csv', HEADINGS, '2025-03-04,M\ufffdnster,90,72,113'), 'CSV UTF-8'],
    [
      'two score columns',
      csv('a.csv', 'Date,Score (out),Score (in)', '2025-03-04,44,46'),
      '“Score (out)” or “Score (in)”',
    ],
    ['cut-off JSON', csv('a.json', '{"rounds": ['), 'cut short'],
  ])('refuses %s, naming the cause', async (_fault, file, cause) => {
    await expect(preview(await server.addGolfer(), [file])).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(cause),
    });
  });
});
