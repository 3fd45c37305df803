import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY, REDIS_URL } from './environment';
import { findFreePort, waitUntil } from './network';

const SERVER_BINARY = path.join(PROJECT_DIRECTORY, '.cache/server');

export interface ApiServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  /** Holds the photos and `server.log`. */
  dataDirectory: string;
  port?: number;
  redisUrl?: string;
}

export interface ApiServer {
  url: string;
  port: number;
  processId: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function buildApiServer(): Promise<void> {
  await promisify(execFile)(
    'go',
    ['build', '-o', SERVER_BINARY, './cmd/server'],
    { cwd: path.join(PROJECT_DIRECTORY, 'server') },
  );
}

/** Starts the binary from `buildApiServer` and waits until it is healthy. */
export async function startApiServer(
  options: ApiServerOptions,
): Promise<ApiServer> {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const logPath = path.join(options.dataDirectory, 'server.log');
  const logFile = openSync(logPath, 'a');
  const child = spawn(SERVER_BINARY, {
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      REDIS_URL: options.redisUrl ?? REDIS_URL,
      JWT_SECRET: 'development-only-secret-0123456789abcdef',
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'yubisaki@example.jp',
      PHOTO_DIRECTORY: path.join(options.dataDirectory, 'photos'),
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      AGENCY_ADMIN_EMAILS: '*',
    },
  });
  closeSync(logFile);
  const exit = once(child, 'exit');

  await waitUntil(`${url}/health`, () => {
    if (child.exitCode !== null) {
      throw new Error(
        `server exited with code ${child.exitCode}; see ${logPath}`,
      );
    }
    return fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );
  });

  return {
    url,
    port,
    processId: child.pid!,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
