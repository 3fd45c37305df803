import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { runSql } from './database';
import { POSTGRES_URL, REDIS_URL } from './environment';
import { listenOnLoopback } from './network';

const MIN_GO_MINOR_VERSION = 26;
const MIN_POSTGRES_MAJOR_VERSION = 15;

function checkGo(): void {
  const output = spawnSync('go', ['version'], { encoding: 'utf8' }).stdout;
  const minorVersion = Number(output?.match(/go1\.(\d+)/)?.[1] ?? 0);
  if (minorVersion < MIN_GO_MINOR_VERSION) {
    throw new Error(
      `Go 1.${MIN_GO_MINOR_VERSION} or later is required; found ${output?.trim() || 'none on PATH'}.`,
    );
  }
}

async function checkPostgres(): Promise<void> {
  const { rows } = await runSql(POSTGRES_URL, 'SHOW server_version').catch(
    error => {
      throw new Error(
        `PostgreSQL is not available at ${new URL(POSTGRES_URL).host} (${error.message}); start it or set DATABASE_URL.`,
      );
    },
  );
  const version: string = rows[0].server_version;
  if (parseInt(version, 10) < MIN_POSTGRES_MAJOR_VERSION) {
    throw new Error(
      `PostgreSQL ${MIN_POSTGRES_MAJOR_VERSION} or later is required; found ${version}.`,
    );
  }
}

async function checkRedis(): Promise<void> {
  const { host, hostname, port } = new URL(REDIS_URL);
  const socket = connect(Number(port || 6379), hostname);
  await once(socket, 'connect').catch(() => {
    throw new Error(
      `Redis is not available at ${host}; start it or set REDIS_URL.`,
    );
  });
  socket.destroy();
}

/** Throws one line that names the first missing prerequisite of the Go server. */
export async function checkServerPrerequisites(): Promise<void> {
  checkGo();
  await checkPostgres();
  await checkRedis();
}

export async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer();
  await listenOnLoopback(server, port).catch(() => {
    throw new Error(
      `Port ${port} is in use; stop the program that listens on it.`,
    );
  });
  await once(server.close(), 'close');
}
