import { expect, test } from 'vitest';
import { abbreviatedName } from './names';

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
