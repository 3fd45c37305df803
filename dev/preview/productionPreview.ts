import { build, preview } from 'vite';
import { findFreePort } from '../launcher/network';
import { createViteConfig } from './viteConfig';

/** Builds the preview for production and serves it, with `/api` forwarded to `apiUrl`. */
export async function startProductionPreview(
  apiUrl: string,
): Promise<{ port: number; stop(): Promise<void> }> {
  const config = createViteConfig('production', apiUrl);
  await build(config);
  const port = await findFreePort();
  const server = await preview({
    ...config,
    logLevel: 'silent',
    preview: { port },
  });
  return { port, stop: () => server.close() };
}
