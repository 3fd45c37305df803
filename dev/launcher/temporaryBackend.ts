import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Backend } from '../client/accounts';
import {
  startApiServer,
  type ApiServer,
  type ApiServerOptions,
} from './apiServer';
import { createDatabase, dropDatabase } from './database';
import { startMailSink } from './mailSink';

export interface TemporaryBackend extends Backend {
  server: ApiServer;
  /** Pass these to `startApiServer` to restart the server, or with another port to add an instance. */
  serverOptions: ApiServerOptions;
  stop(): Promise<void>;
}

/** Starts a server with its own empty database, photo directory and mail sink. Call `buildApiServer` first. */
export async function startTemporaryBackend(
  overrides: Partial<ApiServerOptions> = {},
): Promise<TemporaryBackend> {
  const databaseName = `yubisaki_test_${randomUUID().slice(0, 8)}`;
  const mailSink = await startMailSink();
  const options = {
    databaseUrl: await createDatabase(databaseName),
    smtpUrl: mailSink.smtpUrl,
    dataDirectory: mkdtempSync(path.join(tmpdir(), 'yubisaki-')),
    ...overrides,
  };
  const server = await startApiServer(options);
  const backend: TemporaryBackend = {
    apiUrl: server.url,
    inboxUrl: mailSink.inboxUrl,
    server,
    serverOptions: { ...options, port: server.port },
    async stop() {
      await backend.server.stop();
      mailSink.stop();
      await dropDatabase(databaseName);
      rmSync(options.dataDirectory, { recursive: true });
    },
  };
  return backend;
}
