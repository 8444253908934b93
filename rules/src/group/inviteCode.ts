/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 10;
export const INVITE_HOURS = 48;

export const NOT_A_CODE = `An invite code has ${CODE_LENGTH} letters and digits.`;

/** A code as it was typed or read aloud, in its stored form. */
export function tidyCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
