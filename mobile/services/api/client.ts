import type { SignedIn } from '@cards/domain/account';
import { HEADERS } from '@cards/domain/feed';
import { Refusal, type RefusalBody } from '@cards/domain/refusal';
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

export type TokenPair = Pick<SignedIn, 'accessToken' | 'refreshToken'>;

export interface TokenStore {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
}

/** No answer, or none that settles anything: no signal, a time-out, a server fault or a proxy's page. */
export class Unreachable extends Error {}

export const isSignedOut = (error: unknown): boolean => error instanceof Refusal && error.body.code === 'signed_out';

export interface ClientOptions {
  serverUrl: string;
  tokens?: TokenStore;
  now?: () => Date;
  adapter?: AxiosAdapter;
}

const TIMEOUT_MS = 30_000;

function refusalIn({ data }: AxiosResponse): RefusalBody | undefined {
  return ((typeof data === 'string' ? JSON.parse(data) : data) as { error?: RefusalBody } | undefined)?.error;
}

/** Talks to our server. A request resolves with the body, or throws a `Refusal` or `Unreachable`. */
export class ApiClient {
  readonly serverUrl: string;
  private readonly http: AxiosInstance;
  private refreshing: Promise<string> | undefined;

  constructor(private readonly options: ClientOptions) {
    const { serverUrl, adapter } = options;
    this.serverUrl = serverUrl;
    this.http = axios.create({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...(adapter && { adapter }),
    });
  }

  /** For routes that need no token. */
  async open<T>(config: AxiosRequestConfig): Promise<T> {
    const clientTime = (this.options.now?.() ?? new Date()).toISOString();
    const response = await this.http
      .request<T>({ ...config, headers: { ...config.headers, [HEADERS.clientTime]: clientTime } })
      .catch((cause: unknown) => {
        throw new Unreachable('No answer from the server', { cause });
      });
    const ours = !!response.headers[HEADERS.server];
    if (ours && response.status < 300) return response.data;
    const isText = !config.responseType || config.responseType === 'text';
    const refusal = ours && isText && response.status !== 500 ? refusalIn(response) : undefined;
    if (refusal) throw Refusal.from(refusal);
    throw ours && response.status === 401 ? new Refusal('signed_out') : new Unreachable(`Status ${response.status}`);
  }

  request<T>(config: AxiosRequestConfig): Promise<T> {
    return this.withToken((token) =>
      this.open<T>({ ...config, headers: { ...config.headers, authorization: `Bearer ${token}` } }),
    );
  }

  get<T>(url: string, params?: object): Promise<T> {
    return this.request<T>({ url, params });
  }

  /** Runs `attempt` with the access token, and once more with a new one if it throws `signed_out`. */
  async withToken<T>(attempt: (accessToken: string) => Promise<T>): Promise<T> {
    const { accessToken } = await this.storedTokens();
    try {
      return await attempt(accessToken);
    } catch (error) {
      if (!isSignedOut(error)) throw error;
      this.refreshing ??= this.refresh(accessToken).finally(() => (this.refreshing = undefined));
      return attempt(await this.refreshing);
    }
  }

  private async storedTokens(): Promise<TokenPair> {
    const tokens = await this.options.tokens?.read();
    if (!tokens) throw new Refusal('signed_out');
    return tokens;
  }

  private async refresh(expired: string): Promise<string> {
    const stored = await this.storedTokens();
    // A request that failed a moment earlier, or another tab, has refreshed already.
    if (stored.accessToken !== expired) return stored.accessToken;
    const data = { refreshToken: stored.refreshToken };
    const { accessToken, refreshToken } = await this.open<SignedIn>({ method: 'POST', url: '/auth/refresh', data });
    await this.options.tokens?.write({ accessToken, refreshToken });
    return accessToken;
  }
}
