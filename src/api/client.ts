import createClient, { type Client } from 'openapi-fetch';
import { ApiError, UnreachableError } from './errors';
import type { ErrorBody, paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Matches the server's limit for files. A 600 kB photo takes 24 s on a plan throttled to 200 kbit/s. */
const FILE_TIMEOUT_MS = 120_000;
/** Photo uploads, full-size photos and exports. */
const FILE_URL_PATTERN = /\/photos$|\?size=full$|\/exports\//;
const BINARY_TYPE_PATTERN = /^(image\/jpeg|application\/pdf|text\/csv)/;

/** Every method rejects with an `ApiError` or an `UnreachableError` unless the answer is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Observes the end of each request; `error` is undefined after a 2xx. */
  onSettled?(error?: ApiError | UnreachableError): void;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof (body as Partial<ErrorBody> | null)?.code === 'string';
}

/** Reads the whole body, so that the timeout covers it, and rejects an answer that is not the API's. */
async function bufferResponse(response: Response): Promise<Response> {
  const { ok, status, headers } = response;
  const contentType = headers.get('Content-Type') ?? '';
  if (status === 204) {
    return response;
  }
  if (ok && BINARY_TYPE_PATTERN.test(contentType)) {
    return new Response(await response.blob(), { status, headers });
  }
  if (contentType.startsWith('application/json')) {
    const text = await response.text();
    if (ok) {
      return new Response(text, { status, headers });
    }
    const body: unknown = JSON.parse(text);
    if (isErrorBody(body)) {
      throw new ApiError(status, body);
    }
  }
  throw new Error(`foreign response: status=${status} type=${contentType}`);
}

export function createApiClient({
  baseUrl,
  token,
  onSettled,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(),
      FILE_URL_PATTERN.test(request.url) ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    try {
      // The body is never read here: React Native hands a FormData's `{uri}` part to the native layer.
      const response = await bufferResponse(
        await fetch(request, { signal: controller.signal }),
      );
      onSettled?.();
      return response;
    } catch (cause) {
      const error =
        cause instanceof ApiError ? cause : new UnreachableError(String(cause));
      onSettled?.(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: sendRequest,
  });
}
