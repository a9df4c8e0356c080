import { LIMITS } from './limits';
import type { User } from './records';
import { Refusal } from './refusal';
import { cleanText } from './text';

/** The answer to every way of signing in. */
export interface SignedIn {
  accessToken: string;
  refreshToken: string;
  user: User;
}

const EMAIL = /^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/;
const EMAIL_LENGTH = 254;

export const isEmail = (typed: string): boolean => typed.length <= EMAIL_LENGTH && EMAIL.test(typed.trim());

/** An address is one account, whatever its letter case or outer spaces. */
export function cleanEmail(typed: string): string {
  const email = cleanText(typed, 'email', EMAIL_LENGTH).toLowerCase();
  if (!isEmail(email)) throw new Refusal('invalid', { field: 'email' });
  return email;
}

export function checkNewPassword(password: string): void {
  const field = 'password';
  if (password.length < LIMITS.passwordMin) throw new Refusal('too_short', { field, limit: LIMITS.passwordMin });
  if (password.length > LIMITS.passwordMax) throw new Refusal('too_long', { field, limit: LIMITS.passwordMax });
}
