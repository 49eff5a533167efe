import { errorReplySchema } from '@hongpan/core/api/commonSchemas';
import type { z } from 'zod';
import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A parameter whose value is undefined is left out. */
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Validates the reply's JSON. A reply without a body is null. */
  replySchema: z.ZodType<Reply>;
}

export interface Credentials {
  /** Returns null for a guest. */
  getToken: () => string | null;
  /** Called with the token of a request that got a 401. */
  onUnauthorized: (token: string) => void;
}

/** Returns null for an empty body, and for one that is not JSON, such as a proxy's error page. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** On Android, Expo's `text()` never settles if the connection drops or `signal` aborts. */
function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The response body is incomplete')));
    response.text().then(resolve, reject);
  });
}

export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly credentials: Credentials,
  ) {}

  /** Rejects with an ApiError. */
  async sendRequest<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const token = this.credentials.getToken();
    const { status, body } = await this.fetchResponse(request, token);
    if (status === 401 && token !== null) this.credentials.onUnauthorized(token);
    if (status >= 400) {
      const error = errorReplySchema.safeParse(body).data?.error;
      throw new ApiError(status, error?.code ?? 'unknown', error?.message ?? `HTTP ${status}`);
    }

    const reply = request.replySchema.safeParse(body);
    if (!reply.success) throw new ApiError(status, 'invalid_reply', reply.error.message);
    return reply.data;
  }

  private async fetchResponse(
    { method = 'GET', path, query = {}, body }: ApiRequest<unknown>,
    token: string | null,
  ) {
    const url = new URL(path, this.apiUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const headers: Record<string, string> = {};
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (token !== null) headers.authorization = `Bearer ${token}`;

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url.href, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return {
        status: response.status,
        body: parseBody(await readText(response, controller.signal)),
      };
    } catch (error) {
      const code = controller.signal.aborted ? 'timeout' : 'network';
      throw new ApiError(null, code, `${method} ${path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }
}
