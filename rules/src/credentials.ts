import { LIMITS } from './limits';

export const CODE = { digits: 6, minutes: 10, tries: 5 };

const { min, max } = LIMITS.passwordLength;

/** What is wrong with each thing typed to sign in, if anything. Forms and the server both ask here. */
export const problemWith = {
  email(typed: string): string | undefined {
    if (typed.trim() === '') return 'Enter your e-mail address.';
    const isAddress = typed.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(typed.trim());
    return isAddress ? undefined : 'Enter a valid e-mail address.';
  },
  password(typed: string): string | undefined {
    if (typed === '') return 'Enter your password.';
    return typed.length > max ? `Use at most ${max} characters.` : undefined;
  },
  newPassword(typed: string): string | undefined {
    return typed.length < min ? `Use at least ${min} characters.` : problemWith.password(typed);
  },
  code(typed: string): string | undefined {
    const digits = typed.trim();
    return digits.length === CODE.digits && /^\d+$/.test(digits) ? undefined : `Enter the ${CODE.digits}-digit code.`;
  },
};
