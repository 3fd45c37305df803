import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, mergeConfig } from 'vite';
import { createPanelPlugin, type PanelGroup } from '../preview/panelPlugin';
import { createViteConfig } from '../preview/viteConfig';
import { PROJECT_DIRECTORY } from './environment';
import { checkPortIsFree } from './prerequisites';

export const API_PORT = 8080;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Registers what to do on Ctrl-C or on a failed start. Cleanups run in reverse order. */
export type AddCleanup = (cleanup: () => unknown) => void;

function isMetroSupported(): boolean {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  return (
    major >= 26 || (major === 24 && minor >= 3) || (major === 22 && minor >= 13)
  );
}

async function startMetro(addCleanup: AddCleanup): Promise<string> {
  if (!isMetroSupported()) {
    return `not started: Metro needs Node 22.13, 24.3 or 26; found ${process.versions.node}`;
  }
  await checkPortIsFree(METRO_PORT);
  const metro = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--no-interactive'],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(metro, 'exit');
  addCleanup(() => metro.kill() && exit);
  return `http://localhost:${METRO_PORT}`;
}

async function startPreview(
  panelGroups: PanelGroup[],
  addCleanup: AddCleanup,
): Promise<string> {
  const server = await createServer(
    mergeConfig(createViteConfig('development', API_URL), {
      plugins: [createPanelPlugin(panelGroups)],
      server: { port: PREVIEW_PORT },
    }),
  );
  await server.listen();
  addCleanup(() => server.close());
  return server.resolvedUrls?.local[0] ?? '';
}

/** Runs the backend that `startBackend` starts on `API_PORT`, Metro and the preview, until Ctrl-C. */
export async function launchApp(
  startBackend: (addCleanup: AddCleanup) => Promise<PanelGroup[]>,
): Promise<void> {
  const cleanups: (() => unknown)[] = [];
  const addCleanup: AddCleanup = cleanup => cleanups.unshift(cleanup);

  async function shutDown(exitCode: number): Promise<void> {
    for (const cleanup of cleanups.splice(0)) {
      await cleanup();
    }
    process.exit(exitCode);
  }
  process.once('SIGINT', () => shutDown(0)).once('SIGTERM', () => shutDown(0));

  try {
    await checkPortIsFree(API_PORT);
    const panelGroups = await startBackend(addCleanup);
    console.log(`\nServer   ${API_URL}`);
    console.log(`Metro    ${await startMetro(addCleanup)}`);
    console.log(`Preview  ${await startPreview(panelGroups, addCleanup)}\n`);
  } catch (error) {
    console.error((error as Error).message);
    await shutDown(1);
  }
}
