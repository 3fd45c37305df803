import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { POSTGRES_URL } from './environment';

export async function runSql(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  const existing = await runSql(
    POSTGRES_URL,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (existing.rowCount === 0) {
    await runSql(
      POSTGRES_URL,
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(
    POSTGRES_URL,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}
