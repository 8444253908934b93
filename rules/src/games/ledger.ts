import { sum } from '../numbers';
import type { Currency } from './currencies';

/** What has changed hands with another player for one round. Positive came to the golfer whose ledger it is. */
export interface PaidMark {
  roundId: string;
  playerId: string;
  paidCents: number;
}

/** One round's result against one player. */
export interface LedgerEntry extends PaidMark {
  date: string;
  courseName: string;
  /** Null for a guest. */
  userId: string | null;
  name: string;
  currency: Currency;
  /** Positive when won. */
  cents: number;
}

/** The running balance with one friend or guest, in one currency. */
export interface Tab extends Pick<LedgerEntry, 'userId' | 'name' | 'currency'> {
  key: string;
  /** Still unpaid; positive when they owe it. */
  balance: number;
  entries: LedgerEntry[];
}

export const unpaidOn = ({ cents, paidCents }: LedgerEntry): number => cents - paidCents;

/** Takes entries newest first, and puts open tabs first. A guest is known from round to round by name. */
export function tabsOf(entries: readonly LedgerEntry[]): Tab[] {
  const tabs = new Map<string, Tab>();
  for (const entry of entries) {
    const { userId, name, currency } = entry;
    const key = `${currency}/${userId ?? `guest/${name.toLowerCase()}`}`;
    const tab = tabs.get(key) ?? { key, userId, name, currency, balance: 0, entries: [] };
    tab.balance += unpaidOn(entry);
    tab.entries.push(entry);
    tabs.set(key, tab);
  }
  return [...tabs.values()].sort((a, b) => Math.abs(b.balance) - Math.abs(a.balance));
}

interface SeasonTotal {
  currency: Currency;
  cents: number;
  rounds: number;
}

/** A calendar year's winnings, paid or not, in each currency played for. */
export function seasonTotals(entries: readonly LedgerEntry[], year: string): SeasonTotal[] {
  const season = entries.filter(({ date, cents }) => date.startsWith(year) && cents !== 0);
  return [...new Set(season.map(({ currency }) => currency))].map((currency) => {
    const own = season.filter((entry) => entry.currency === currency);
    return {
      currency,
      cents: sum(own.map(({ cents }) => cents)),
      rounds: new Set(own.map(({ roundId }) => roundId)).size,
    };
  });
}

/** A mark states the whole sum paid for a round, so it does no harm when both friends make it, or one makes it twice. */
export function withMarks(entries: readonly LedgerEntry[], marks: readonly PaidMark[]): LedgerEntry[] {
  const paid = new Map(marks.map(({ roundId, playerId, paidCents }) => [roundId + playerId, paidCents]));
  return entries.map((entry) => ({ ...entry, paidCents: paid.get(entry.roundId + entry.playerId) ?? entry.paidCents }));
}
