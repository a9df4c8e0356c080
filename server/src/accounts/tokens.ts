import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

export interface Claims {
  sessionId: string;
  /** How many refreshes came before this token. */
  rotation: number;
}

type Use = 'access' | 'refresh';

export class Tokens {
  /** Checking a signature costs more than the rest of a small request. */
  private readonly verified = new LRUCache<string, Claims & { exp: number }>({ max: 10_000 });

  constructor(private readonly key: Uint8Array) {}

  sign(use: Use, claims: Claims, seconds: number): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(use)
      .setExpirationTime(`${seconds}s`)
      .sign(this.key);
  }

  async verify(use: Use, token: string): Promise<Claims | undefined> {
    const known = this.verified.get(use + token);
    if (known) return known.exp * 1000 > Date.now() ? known : undefined;
    try {
      const options = { audience: use, algorithms: ['HS256'] };
      const { payload } = await jwtVerify<Claims & { exp: number }>(token, this.key, options);
      this.verified.set(use + token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }
}
