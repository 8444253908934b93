import type { Player } from './round/types';

export function firstName(name: string): string {
  return name.split(' ')[0] || name;
}

/** A first name, then with an initial, then in full. */
function formsOf(name: string): string[] {
  const [initial] = name.split(' ')[1] ?? '';
  return [firstName(name), initial ? `${firstName(name)} ${initial}` : name, name];
}

/** The shortest form of a player's name that nobody else in their group answers to. */
export function distinctName(name: string, group: readonly { name: string }[]): string {
  const isShared = (form: string): boolean => group.filter((other) => formsOf(other.name).includes(form)).length > 1;
  return formsOf(name).find((form) => !isShared(form)) ?? name;
}

type Named = Pick<Player, 'userId' | 'name'>;

/** What a group calls a player, or "You". */
export function shortName(player: Named, group: readonly Named[], userId: string): string {
  return player.userId === userId ? 'You' : distinctName(player.name, group);
}

/** The golfer first, then the rest in their order. */
export function ownFirst<Entry extends Named>(group: readonly Entry[], userId: string): Entry[] {
  return [...group].sort((a, b) => Number(b.userId === userId) - Number(a.userId === userId));
}

export function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(([letter]) => letter?.toUpperCase()).join('');
}

/** Three letters, then initials, then the first name's first and last letters. */
function abbreviationsOf(name: string): string[] {
  const letters = [...firstName(name)];
  return [letters.slice(0, 3).join(''), initialsOf(name), [...letters.slice(0, 2), letters.at(-1)].join('')];
}

/** A name for a narrow column, where cutting names short would leave Christina and Christopher looking alike. */
export function abbreviatedName(name: string, group: readonly { name: string }[]): string {
  const others = group.filter((other) => other.name !== name).flatMap((other) => abbreviationsOf(other.name));
  const place = group.findIndex((other) => other.name === name) + 1;
  return abbreviationsOf(name).find((form) => !others.includes(form)) ?? `${initialsOf(name)}${place}`;
}

/** The error for a guest's name, or undefined. The ledger identifies a guest by name, so no two may share one. */
export function validateGuestName(name: string, otherNames: readonly string[]): string | undefined {
  const key = name.trim().toLowerCase();
  if (key === '') return 'Enter a name.';
  const isTaken = otherNames.some((other) => other.trim().toLowerCase() === key);
  return isTaken ? 'Someone in the group has that name. Add an initial.' : undefined;
}
