import type { RevokeAnswer } from '@/rules/signIn';
import type * as wire from '@/rules/wire';
import type { Day } from '@/types/values';

export const TIMEOUT_MS = 15_000;

/** `code` is the server's own, or `offline` when no answer came in time. */
export class ApiFailure extends Error {
  constructor(
    readonly code: string,
    readonly status: number,
    message: string,
  ) {
    super(message);
  }

  get isOffline(): boolean {
    return this.code === 'offline';
  }
}

export interface Connection {
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Api {
  requestCode(email: string): Promise<wire.CodeAnswer>;
  verifyCode(email: string, code: string): Promise<wire.SignInAnswer>;
  revoke(tokenDigest: string): Promise<RevokeAnswer>;
  push(writes: wire.Write[]): Promise<wire.PushAnswer>;
  pull(since: string, receipts?: readonly string[]): Promise<wire.PullAnswer>;
  institutions(): Promise<{ institutions: wire.Institution[] }>;
  link(institutionId: string): Promise<wire.AccountsAnswer>;
  refresh(accountId: string): Promise<wire.AccountsAnswer>;
  unlink(accountId: string): Promise<unknown>;
  removeDemoData(): Promise<unknown>;
  exportAll(today: Day): Promise<object>;
  deleteAccount(): Promise<unknown>;
}

type Reader = (response: Response, restartTimer: () => void) => Promise<unknown>;

/** For an answer of any length, which times out only when it stops coming. */
const readWhileFlowing: Reader = async ({ body }, restartTimer) => {
  const reader = (body as ReadableStream<Uint8Array>).getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    restartTimer();
    text += decoder.decode(piece.value, { stream: true });
  }
  return JSON.parse(text);
};

export function createApi(
  { baseUrl, fetch }: Connection,
  signedIn?: { token: string; onUnauthorized: (failure: ApiFailure) => void },
): Api {
  async function call<Answer>(
    method: string,
    path: string,
    body?: object,
    read: Reader = (response) => response.json(),
  ): Promise<Answer> {
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    };
    restartTimer();
    let response: Response;
    let answer: unknown;
    try {
      response = await fetch(baseUrl + path, {
        method,
        signal: abort.signal,
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(signedIn && { Authorization: `Bearer ${signedIn.token}` }),
        },
      });
      // A page instead of JSON is a proxy or a hotspot's login: the server was not reached.
      answer = await read(response, restartTimer);
    } catch {
      throw new ApiFailure('offline', 0, 'No answer from the server');
    } finally {
      clearTimeout(timer);
    }
    if (response.ok) return answer as Answer;

    const { error = 'refused', message = '' } = (answer ?? {}) as Partial<wire.ErrorAnswer>;
    const failure = new ApiFailure(error, response.status, message);
    if (response.status === 401) signedIn?.onUnauthorized(failure);
    throw failure;
  }

  const account = (id: string): string => `/accounts/${encodeURIComponent(id)}`;
  return {
    requestCode: (email) => call('POST', '/auth/otp/request', { email }),
    verifyCode: (email, code) => call('POST', '/auth/otp/verify', { email, code }),
    revoke: (tokenDigest) => call('POST', '/auth/revoke', { tokenDigest }),
    push: (writes) => call('POST', '/sync', { writes, wantsReceipt: true }),
    pull: (since, receipts = []) =>
      call(
        'GET',
        `/sync?${new URLSearchParams([['since', since], ...receipts.map((receipt) => ['receipt', receipt])])}`,
      ),
    institutions: () => call('GET', '/accounts/institutions'),
    link: (institutionId) => call('POST', '/accounts/link', { institutionId }),
    refresh: (id) => call('POST', `${account(id)}/refresh`),
    unlink: (id) => call('DELETE', account(id)),
    removeDemoData: () => call('DELETE', '/accounts/demo-data'),
    exportAll: (today) => call('GET', `/me/export?today=${today}`, undefined, readWhileFlowing),
    deleteAccount: () => call('DELETE', '/me'),
  };
}
