import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { golfFilesIn } from './golfFiles';

const picked = (name, bytes) => [{ name, size: bytes.length, read: async () => bytes }];
const LARGE = new Uint8Array(21 * 1024 * 1024);

test('takes only the scorecards from Garmin’s archive, however large the rest is', async () => {
  const golf = {
    'Golf-SCORECARD.json': strToU8('{"a":"é"}'),
    'Golf-SHOT.json': strToU8('{}'),
    '._Golf-COURSE.json': strToU8(''),
  };
  const archive = zipSync(
    { DI_CONNECT: { 'DI-GOLF': golf, 'DI-Connect-Wellness': { 'sleep.json': LARGE } } },
    { level: 0 },
  );
  expect(await golfFilesIn(picked('export.ZIP', archive))).toEqual([
    { name: 'DI_CONNECT/DI-GOLF/Golf-SCORECARD.json', text: '{"a":"é"}' },
  ]);
});

test.each(
  [
    ['pad.zip', zipSync({ 'Rounds.csv': LARGE }, { level: 0 }), 'over 20 MB'],
    ['rounds.csv', LARGE, 'over 20 MB'],
    ['photos.zip', zipSync({ 'a.jpg': strToU8('') }), 'no golf in that archive'],
    ['cut.zip', strToU8('PK and no more'), 'damaged'],
    ['rounds.xlsx', strToU8('PK'), 'as CSV'],
  ].map(([name, bytes, cause]) => ({ name, files: picked(name, bytes), cause })),
)('refuses $name', async ({ files, cause }) => {
  await expect(golfFilesIn(files)).rejects.toThrow(cause);
});
