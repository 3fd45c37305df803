import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { test as base, expect } from '@playwright/test';
import { findFreePort, waitUntil } from '../../dev/launcher/network';
import { startTemporaryBackend } from '../../dev/launcher/temporaryBackend';
import type { Visit } from '../../src/api/schema.generated';
import type { TestPhone } from '../../src/sync/testSupport/testPhone';
import {
  listCachedBodies,
  startNodePhone,
  submitFromPhone,
} from '../support/nodePhone';
import { listVisitRecords } from '../support/serverReads';
import { createStation, type Station } from '../support/station';

const RECOVERY_TIMEOUT_MS = 45_000;

/** Starts a Redis of the test's own, and returns the function that stops it. */
async function startRedis(port: number) {
  const child = spawn(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    { cwd: tmpdir() },
  );
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  await waitUntil('redis-server', () => output.includes('Ready to accept'));
  return async () => {
    child.kill('SIGKILL');
    await exit;
  };
}

/** Two phones that cache one patient, on a server whose Redis has just stopped. */
interface Outage {
  station: Station;
  visit: Visit;
  author: TestPhone;
  reader: TestPhone;
  restoreRedis(): Promise<void>;
}

const test = base.extend<{ outage: Outage }>({
  outage: async ({}, provide) => {
    const port = await findFreePort();
    let stopRedis = await startRedis(port);
    const backend = await startTemporaryBackend({
      redisUrl: `redis://127.0.0.1:${port}`,
    });
    const station = await createStation(backend);
    const { nurse, admin } = station;
    const patient = await station.createPatient({
      assignedStaffIds: [nurse.profile.id, admin.profile.id],
    });
    const visit = await station.createVisit(patient);
    const author = await startNodePhone(backend.apiUrl, nurse);
    const reader = await startNodePhone(backend.apiUrl, admin);
    await stopRedis();

    await provide({
      station,
      visit,
      author,
      reader,
      async restoreRedis() {
        stopRedis = await startRedis(port);
      },
    });

    author.killApp();
    reader.killApp();
    await backend.stop();
    await stopRedis();
  },
});

test('a record is saved and read while Redis is down', async ({ outage }) => {
  const { station, visit, author } = outage;

  const outcome = await submitFromPhone(author, visit, '停止中の記録');

  expect(outcome).toEqual({ type: 'sent' });
  expect(await listVisitRecords(station, visit)).toMatchObject([
    { body: '停止中の記録' },
  ]);
});

test('the server counts as reachable while Redis is down', async ({
  outage,
}) => {
  expect(await outage.author.account.connectivity.restartCheck()).toBe(true);
});

test('live updates return by themselves after Redis does', async ({
  outage,
}) => {
  const { visit, author, reader } = outage;
  await submitFromPhone(author, visit, '停止中の記録');
  await outage.restoreRedis();

  // A write can still fall into the gap before the server resubscribes, so the nurse keeps editing.
  await expect(async () => {
    await submitFromPhone(author, visit, '復旧後の記録');
    await expect
      .poll(() => listCachedBodies(reader, visit.patientId), { timeout: 2000 })
      .toEqual(['復旧後の記録']);
  }).toPass({ timeout: RECOVERY_TIMEOUT_MS });
});
