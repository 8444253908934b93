import { createSponsors } from '@parlark/server/ads/sponsors';
import { expect, test } from 'vitest';
import { writeTemporaryFile } from '../support/files';

const CARD = {
  sponsor: 'Café Niblick',
  headline: 'Two for one',
  detail: 'After your round',
  url: 'https://example.com/',
};

const sponsorsIn = (content) => createSponsors({ SPONSORS_FILE: writeTemporaryFile('sponsors.json', content) });

test('a card shows on the days booked, from a file saved with a byte order mark too', () => {
  const sponsors = sponsorsIn(`\uFEFF${JSON.stringify([{ ...CARD, from: '2026-06-01', until: '2026-06-30' }])}\r\n`);
  const days = ['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01'];
  expect(days.map(sponsors.cardsOn)).toEqual([[], [CARD], [CARD], []]);
});

test.each([
  [JSON.stringify([{ ...CARD, url: 'javascript:alert(1)' }]), 'SPONSORS_FILE.0.url: Must be an https address.'],
  [JSON.stringify([{ ...CARD, untill: '2026-06-30' }]), 'untill'],
  ['[{', 'SyntaxError'],
])('a bad file stops the server, naming the fault', (content, words) => {
  expect(() => sponsorsIn(content)).toThrow(words);
});
