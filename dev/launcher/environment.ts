import { userInfo } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** A database that the user may connect to, on a server where the user may create databases. */
export const POSTGRES_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres?sslmode=disable`;

export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';
