import { createApiClient } from '../../dev/client/apiClient';
import { startInMemoryServer } from '../../dev/inMemory/server';
import { expect, test } from '../support/fixtures';

for (const [mode, expected] of [
  ['unknown_account', 403],
  ['deactivated', 401],
] as const) {
  test(`the in-memory server can answer ${mode}`, async () => {
    const server = await startInMemoryServer();
    server.modes.account = mode;
    const { response, error } = await createApiClient(server.url, 'any').GET(
      '/me',
    );
    await server.stop();
    expect([response.status, error?.code]).toEqual([expected, mode]);
  });
}

test('the in-memory server drops requests while offline', async () => {
  const server = await startInMemoryServer();
  server.modes.network = 'offline';
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
  await server.stop();
});
