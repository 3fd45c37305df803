import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/api/schema.generated';

export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Returns the body of a 2xx response, and throws on any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `request failed: url=${response.url} status=${response.status} body=${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}
