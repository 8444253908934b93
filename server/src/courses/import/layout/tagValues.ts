// Figures as mappers write them. One that cannot be believed is unknown.
import type { TeeFigures } from '@parlark/rules/course/types';
import { toMetres } from '@parlark/rules/distance/units';
import type { Units } from '@parlark/rules/golfer';
import { LIMITS, isWithin, type Range } from '@parlark/rules/limits';
import { sum } from '@parlark/rules/numbers';
import type { Tags } from '../osm/features';

export const HOLE_NUMBERS: Range = { min: 1, max: 99 };

export const PAR_IN_NAME = /\bpar\W{0,2}(\d)\b(?!\W*(?:course|bane|platz))/i;
export const INDEX_IN_NAME = /\b(?:hcp|handicap|index|si)\W{0,2}(\d{1,2})\b/i;

export function wholeWithin(value: string | number | undefined, range: Range): number | null {
  const number = Number(value);
  return Number.isInteger(number) && isWithin(number, range) ? number : null;
}

export function believableMetres(metres: number): number | null {
  return isWithin(metres, LIMITS.holeMetres) ? Math.round(metres * 100) / 100 : null;
}

/** From "18", "18_hole" or "18_hole;9_hole". */
export function holeCountIn(text = ''): number | undefined {
  const counts = text.split(/[;+]/).map((part) => Number(/^\s*(\d+)(?:[.,]0+)?[ _-]?(?:holes?)?\s*$/i.exec(part)?.[1]));
  return wholeWithin(sum(counts), { min: 3, max: HOLE_NUMBERS.max }) ?? undefined;
}

export function parIn(tags: Tags): number | null {
  return wholeWithin(tags.par ?? tags['golf:par'] ?? PAR_IN_NAME.exec(tags.name ?? '')?.[1], LIMITS.par);
}

export function strokeIndexIn(tags: Tags): number | null {
  return wholeWithin(tags.handicap ?? INDEX_IN_NAME.exec(tags.name ?? '')?.[1], LIMITS.strokeIndex);
}

interface TaggedHole {
  tags: Tags;
  lineMetres: number | null;
}

const coloursIn = (tags: Tags): string[] =>
  Object.keys(tags).flatMap((key) => /^dist:([a-z]{3,12})$/.exec(key)?.[1] ?? []);

/** A bare length should be in metres, but is often copied from a card in yards. The hole lines show which. */
function unitsOf(holes: readonly TaggedHole[]): Units {
  const compared = holes.flatMap(({ tags, lineMetres }) => {
    const longest = Math.max(...coloursIn(tags).map((colour) => Number(tags[`dist:${colour}`])));
    return lineMetres && longest > 0 ? longest / lineMetres : [];
  });
  return sum(compared) / compared.length > 1.05 ? 'yards' : 'metres';
}

/** Unrated tees from `dist:white`, `par:red` and the like, for each colour that most holes have. */
export function taggedTees(holes: readonly TaggedHole[]): TeeFigures[] {
  const units = unitsOf(holes);
  const tees = [...new Set(holes.flatMap(({ tags }) => coloursIn(tags)))].map((colour) => ({
    name: colour.charAt(0).toUpperCase() + colour.slice(1),
    gender: null,
    rating: null,
    slope: null,
    nines: [],
    holes: holes.map(({ tags }) => {
      const length = tags[`dist:${colour}`] ?? '';
      return {
        par: wholeWithin(tags[`par:${colour}`], LIMITS.par) ?? parIn(tags),
        strokeIndex: wholeWithin(tags[`handicap:${colour}`], LIMITS.strokeIndex) ?? strokeIndexIn(tags),
        metres: believableMetres(
          toMetres(parseFloat(length), /y/i.test(length) ? 'yards' : /m/i.test(length) ? 'metres' : units),
        ),
      };
    }),
  }));
  const lengthsOf = (tee: TeeFigures): number[] => tee.holes.flatMap(({ metres }) => metres ?? []);
  return tees
    .filter((tee) => lengthsOf(tee).length * 2 > holes.length)
    .sort((a, b) => sum(lengthsOf(b)) - sum(lengthsOf(a)));
}
