import { expect, test } from 'vitest';
import { abbreviatedName, validateGuestName } from './names';

test.each([
  [
    ['Bartholomew Hill', 'Maximiliana'],
    ['Bar', 'Max'],
  ],
  [
    ['Christopher Allen', 'Christopher Moss', 'Christina Vale'],
    ['CA', 'CM', 'CV'],
  ],
  [
    ['Christopher', 'Christina'],
    ['C1', 'Cha'],
  ],
])('abbreviations tell %j apart', (names, abbreviations) => {
  const group = names.map((name) => ({ name }));
  expect(names.map((name) => abbreviatedName(name, group))).toEqual(abbreviations);
});

test('a guest’s name must differ from the others by more than case', () => {
  expect(validateGuestName(' bo ', ['Ann', 'Bo'])).toMatch(/has that name/);
  expect(validateGuestName('Bo K', ['Ann', 'Bo'])).toBeUndefined();
});
