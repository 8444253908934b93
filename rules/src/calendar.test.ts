import { expect, test } from 'vitest';
import { localDate } from './calendar';

test('a zone that the device has not heard of gives the device’s own date', () => {
  const evening = new Date(2026, 5, 1, 19, 30).getTime();
  expect(localDate(evening, 'Europe/Newly_Named')).toBe('2026-06-01');
});
