import type { SignedIn } from '@cards/domain/account';
import { stableId } from '@cards/domain/ids';

/** A browser profile in which this user has signed in, for work that is not about signing in. */
export function signedInProfile(url: string, { accessToken, refreshToken, user }: SignedIn) {
  const localStorage = [
    { name: 'account', value: JSON.stringify({ serverUrl: url, userId: user.id }) },
    { name: `user-${stableId(url, user.id)}.tokens`, value: JSON.stringify({ accessToken, refreshToken }) },
  ];
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}
