import { LIMITS } from '../limits';

/** Each currency on offer, with the countries whose golfers start on it. */
const COUNTRIES = {
  USD: 'US',
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK',
  GBP: 'GB',
  CAD: 'CA',
  AUD: 'AU',
  NZD: 'NZ',
  ZAR: 'ZA',
  SEK: 'SE',
  NOK: 'NO',
  DKK: 'DK',
  CHF: 'CH',
  JPY: 'JP',
  KRW: 'KR',
  CNY: 'CN',
  INR: 'IN',
  SGD: 'SG',
  THB: 'TH',
  AED: 'AE',
  MXN: 'MX',
  BRL: 'BR',
};

export type Currency = keyof typeof COUNTRIES;

export const CURRENCIES = Object.keys(COUNTRIES) as Currency[];
export const DEFAULT_CURRENCY: Currency = 'USD';

export function currencyIn(country: string | null): Currency {
  return CURRENCIES.find((code) => COUNTRIES[code].split(' ').includes(country ?? '')) ?? DEFAULT_CURRENCY;
}

/** The yen and the won have no smaller coin, so their "cent" is the unit itself. */
function decimalsOf(currency: Currency): number {
  return currency === 'JPY' || currency === 'KRW' ? 0 : 2;
}

const formats = new Map<string, Intl.NumberFormat>();

/** "$5" or "$2.50", without a sign. */
export function formatMoney(cents: number, currency: Currency): string {
  const amount = Math.abs(cents) / 10 ** decimalsOf(currency);
  const digits = Number.isInteger(amount) ? 0 : 2;
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  const format = formats.get(currency + digits) ?? new Intl.NumberFormat('en', options);
  formats.set(currency + digits, format);
  return format.format(amount);
}

/** A stake as it is typed. */
export function stakeText(cents: number, currency: Currency): string {
  const amount = cents / 10 ** decimalsOf(currency);
  return amount.toFixed(Number.isInteger(amount) ? 0 : 2);
}

/** Reads a typed stake, with a point or a comma before the cents. */
export function readStake(text: string, currency: Currency): { cents: number } | { problem: string } {
  const decimals = decimalsOf(currency);
  if (!(decimals === 0 ? /^\d+$/ : /^(\d+[.,]?|\d*[.,]\d\d?)$/).test(text.trim())) {
    return { problem: `Type an amount such as ${decimals === 0 ? '500' : '5 or 0.25'}, or 0 to play for points.` };
  }
  const cents = Math.round(Number(text.replace(',', '.')) * 10 ** decimals);
  const { max } = LIMITS.stakeCents;
  return cents > max ? { problem: `A stake is at most ${formatMoney(max, currency)}.` } : { cents };
}
