import {
  loadMember,
  registerAgency,
  type Member,
} from '../../dev/client/accounts';
import { startInMemoryServer } from '../../dev/inMemory/server';
import { test as base } from './fixtures';
import { createEmail, createFactories } from './station';

export const SERVER_NAMES = ['Go server', 'in-memory server'] as const;

/** Returns a `test` whose `admin` is signed in to a new agency on `serverName`. */
export function createContractTest(serverName: (typeof SERVER_NAMES)[number]) {
  return base.extend<{
    admin: Member & { apiUrl: string };
    factories: ReturnType<typeof createFactories>;
  }>({
    admin: async ({ backend }, provide) => {
      if (serverName === 'Go server') {
        const admin = await registerAgency(backend, {
          email: createEmail(),
          displayName: '中村 恵',
          agencyName: 'さくら',
        });
        return provide({ ...admin, apiUrl: backend.apiUrl });
      }
      const server = await startInMemoryServer();
      await provide({
        ...(await loadMember(server.url, 'any')),
        apiUrl: server.url,
      });
      await server.stop();
    },
    factories: ({ admin }, provide) => provide(createFactories(admin, admin)),
  });
}
