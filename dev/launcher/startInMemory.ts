/** `npm run dev:in-memory`: the seeded in-memory server, Metro and the preview. */
import { loadMember } from '../client/accounts';
import {
  ACCOUNT_MODES,
  NETWORK_MODES,
  startInMemoryServer,
} from '../inMemory/server';
import type { PanelGroup } from '../preview/panelPlugin';
import { seedStation } from '../seed/station';
import { API_PORT, launchApp, type AddCleanup } from './launch';

const TOKEN = 'any-token';

async function startBackend(addCleanup: AddCleanup): Promise<PanelGroup[]> {
  const { url, modes, stop } = await startInMemoryServer(API_PORT);
  addCleanup(stop);
  await seedStation([await loadMember(url, TOKEN)]);
  console.log('Any address, password and code signs in.');

  return [
    {
      title: 'Sign in with an account that is',
      actions: ACCOUNT_MODES.map(mode => ({
        label: mode,
        async run() {
          modes.account = mode;
          return { token: TOKEN };
        },
      })),
    },
    {
      title: 'Server',
      actions: NETWORK_MODES.map(mode => ({
        label: mode,
        async run() {
          modes.network = mode;
          return { networkEvent: mode === 'offline' ? 'offline' : 'online' };
        },
      })),
    },
  ];
}

void launchApp(startBackend);
