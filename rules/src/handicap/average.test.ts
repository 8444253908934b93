import { expect, test } from 'vitest';
import { handicapFrom } from './average';

test('an estimate stays within what a card may carry, whatever was typed', () => {
  expect([handicapFrom([-54, 10, 10]), handicapFrom([80, 90, 99])]).toEqual([-20, 54]);
});
