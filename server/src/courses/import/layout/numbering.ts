// Gives holes the numbers that the map states, and sets a club's loops one after another. In doubt, it gives none.
import { upToWholeNines } from '@parlark/rules/course/detail';
import { plainWords } from '@parlark/rules/course/words';
import { span } from '@parlark/rules/numbers';
import { tidy } from '../names';
import type { Tags } from '../osm/features';
import { HOLE_NUMBERS, INDEX_IN_NAME, PAR_IN_NAME, wholeWithin } from './tagValues';

interface Claim {
  at: number;
  number: number;
  loop: string;
}

/** "Hole", "number" and "green" in the languages that mappers use most. */
const HOLE_WORDS = new Set(
  'hole hul hull hal hola loch bahn trou buca hoyo buraco forat dolek jamka rupa luknja vayla szakasz green h n no nr st nd rd th'.split(
    ' ',
  ),
);
const PRACTICE = /practi[cs]e|putting|chipping|training|ubung|allenamento|entrainement|oefen|nursery/;
const LENGTH_IN_NAME = /\b\d{2,3}\s?(m|y|yds?|yards|metres|meters)\b/i;

/** Fewer holes than this with the same words beside their numbers are names of holes, not of a loop. */
const SMALLEST_LOOP = 5;
/** With this many holes, a club has more than one course. */
const LARGE_CLUB = 24;

export function isPractice({ ref, name = '', 'golf:course:name': course = '' }: Tags): boolean {
  return ref === '0' || PRACTICE.test(plainWords(`${ref ?? ''} ${name} ${course}`).join(' '));
}

/** From "7", "Hole #7", "7th", "n°7 Les Brocards" or "Buca 7 - Percorso Blu, par 4". Of "7/16", the first. */
function readLabel(text = ''): { number: number | null; rest: string } {
  const bare = text.replace(PAR_IN_NAME, '').replace(INDEX_IN_NAME, '').replace(LENGTH_IN_NAME, '');
  const [first, second, third] = (bare.match(/(?<!par\W?)\d+/gi) ?? []).map(Number);
  const isClear = second === undefined || (second === Number(first) + 9 && third === undefined);
  const words = (bare.match(/par\W?\d|\p{L}[\p{L}\p{M}'’&]*/giu) ?? []).filter(
    (word) => !HOLE_WORDS.has(plainWords(word).join('')),
  );
  return { number: isClear ? wholeWithin(first, { min: 1, max: 54 }) : null, rest: words.join(' ') };
}

function claimOf(tags: Tags, at: number): Claim[] {
  const [ref, name] = [readLabel(tags.ref), readLabel(tags.name)];
  const number = ref.number ?? name.number;
  const loop = tidy(tags['golf:course:name']) ?? tidy(ref.rest) ?? tidy(name.rest) ?? '';
  return number === null ? [] : [{ at, number, loop }];
}

function inLoops(claims: readonly Claim[]): Claim[][] {
  if (new Set(claims.map(({ number }) => number)).size === claims.length) return [[...claims]];
  const plainLoops = claims.map(({ loop }) => plainWords(loop).join(' '));
  const keys = plainLoops.map((loop) =>
    plainLoops.filter((other) => other === loop).length < SMALLEST_LOOP ? '' : loop,
  );
  return [...new Set(keys)].map((key) => {
    const loop = claims.filter((_, at) => keys[at] === key);
    if (key === '') return loop.map((claim) => ({ ...claim, loop: '' }));
    // A named nine that is usually played second may be numbered from 10.
    const before = upToWholeNines(Math.min(...loop.map(({ number }) => number))) - 9;
    return loop.map((claim) => ({ ...claim, number: claim.number - before }));
  });
}

const lengthOf = (loop: readonly Claim[]): number => upToWholeNines(Math.max(0, ...loop.map(({ number }) => number)));

function nameOf([first, ...rest]: readonly Claim[]): string | null {
  const sharing = rest.filter(({ loop }) => loop.toLowerCase() === first?.loop.toLowerCase());
  return (sharing.length + 1 >= SMALLEST_LOOP && first?.loop) || null;
}

function nineNamesOf(loop: readonly Claim[]): (string | null)[] {
  const names = span(0, lengthOf(loop) / 9 - 1).map((nine) =>
    nameOf(loop.filter(({ number }) => Math.floor((number - 1) / 9) === nine)),
  );
  return names.map((name, nine) => {
    const isShared = names.filter((other) => other === name).length > 1;
    return name && isShared ? `${name} ${nine * 9 + 1}–${nine * 9 + 9}` : name;
  });
}

/** Each hole's number in the club, in the order given, and the name of each nine. */
export function numberHoles(holes: readonly Tags[]): { numbers: (number | null)[]; loops: (string | null)[] } {
  const loops = inLoops(holes.flatMap(claimOf))
    .map((loop) => loop.filter((claim) => !loop.some((other) => other !== claim && other.number === claim.number)))
    .filter(({ length }) => length >= (holes.length >= LARGE_CLUB ? SMALLEST_LOOP : 1))
    .sort((a, b) => lengthOf(b) - lengthOf(a) || (nameOf(a) ?? '').localeCompare(nameOf(b) ?? '', 'en'));

  const numbers = holes.map((): number | null => null);
  const names: (string | null)[] = [];
  for (const loop of loops) {
    const before = names.length * 9;
    if (before + lengthOf(loop) > HOLE_NUMBERS.max) break;
    for (const { at, number } of loop) numbers[at] = before + number;
    names.push(...nineNamesOf(loop));
  }
  return { numbers, loops: loops.length > 1 || names.length > 2 ? names : [] };
}
