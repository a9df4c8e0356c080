import { checkNewPassword } from '@cards/domain/account';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normal = (password: string) => password.normalize('NFKC');

export function hashNewPassword(password: string): Promise<string> {
  checkNewPassword(password);
  return hash(normal(password));
}

/** Takes as long without an account as with one, so that timing does not tell which addresses exist. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normal(password));
  await hash(normal(password));
  return false;
}
