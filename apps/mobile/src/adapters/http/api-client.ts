import { AI_TIMEOUT_MS } from '@cbt/core';

import { readFailure } from './read-failure';
import { RequestError } from '../../services/request-error';

export interface ApiClientOptions {
  serverUrl: string;
  /** Must stream response bodies, which React Native's own `fetch` does not. */
  fetch: typeof fetch;
  timeoutMs?: number;
}

interface ApiRequest {
  path: string;
  anonId: string;
  /** A request with a body is a POST. */
  body?: object;
  signal?: AbortSignal;
}

interface Schema<Value> {
  allows: (value: unknown) => value is Value;
}

type ResponseReader<Result> = (response: Response, restartTimeout: () => void) => Promise<Result>;

/** Every rejection is a `RequestError`. The timeout covers reading the response too. */
export interface ApiClient {
  sendRequest: <Result>(
    request: ApiRequest,
    readResponse: ResponseReader<Result>,
  ) => Promise<Result>;
  requestJson: <Value>(request: ApiRequest, schema: Schema<Value>) => Promise<Value>;
}

export function createApiClient({
  serverUrl,
  fetch,
  timeoutMs = AI_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  async function fetchResponse({ path, anonId, body, signal }: ApiRequest): Promise<Response> {
    const response = await fetch(serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${anonId}`,
        'content-type': 'application/json',
        // The HTTP cache on iOS is an unencrypted file.
        'cache-control': 'no-store',
      },
      body: body && JSON.stringify(body),
      // A cookie would link the anonId that Delete all creates to the previous one.
      credentials: 'omit',
      // Following a redirect would send the user's text to another address.
      redirect: 'manual',
      signal,
    }).catch(() => {
      throw new RequestError('unreachable');
    });
    if (!response.ok) throw new RequestError(await readFailure(response));
    return response;
  }

  const sendRequest: ApiClient['sendRequest'] = async (request, readResponse) => {
    if (request.signal?.aborted) throw new RequestError('failed');
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        function restartTimeout(): void {
          clearTimeout(timer);
          timer = setTimeout(() => reject(new RequestError('timeout')), timeoutMs);
        }
        restartTimeout();
        request.signal?.addEventListener('abort', () => reject(new RequestError('failed')));
        fetchResponse({ ...request, signal: controller.signal })
          .then((response) => readResponse(response, restartTimeout))
          .then(resolve, reject);
      });
    } catch (error) {
      controller.abort();
      // Any other error is dropped, because a parser's message quotes the response.
      throw error instanceof RequestError ? error : new RequestError('failed');
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    sendRequest,
    requestJson: (request, schema) =>
      sendRequest(request, async (response) => {
        const body: unknown = await response.json();
        if (!schema.allows(body)) throw new RequestError('failed');
        return body;
      }),
  };
}
