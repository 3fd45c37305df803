import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { startApiServer } from '../../dev/launcher/apiServer';
import { waitUntil } from '../../dev/launcher/network';
import {
  startTemporaryBackend,
  type TemporaryBackend,
} from '../../dev/launcher/temporaryBackend';
import { isPhotoItem } from '../../src/sync/outbox/item';
import { retryFailedPhotos } from '../../src/sync/outbox/recovery';
import type { TestPhone } from '../../src/sync/testSupport/testPhone';
import { FAULTS, startFaultProxy } from '../support/faultProxy';
import { createRandom, Workload } from '../support/faultWorkload';
import { startNodePhone } from '../support/nodePhone';
import { createStation, type Station } from '../support/station';

const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 500);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const DEVICE_COUNT = 5;
/** Visits that one device works on at the same time. */
const EDITOR_COUNT = 2;
const PATIENT_COUNT = Math.ceil(WRITE_COUNT / 1000);
const FAULT_RATE = 0.25;
const WRITES_PER_APP_KILL = 50;
const WRITES_PER_SERVER_KILL = Math.min(WRITE_COUNT / 3, 1000);
const TICK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 120_000;

async function startDevice(station: Station, apiUrl: string, index: number) {
  const nurse = await station.addStaff(`看護師 ${index}`);
  const patients = await Promise.all(
    Array.from({ length: PATIENT_COUNT }, () =>
      station.createPatient({ assignedStaffIds: [nurse.profile.id] }),
    ),
  );
  return { patients, phone: await startNodePhone(apiUrl, nurse) };
}

/** Taps "Retry now", so that the test does not wait out real back-offs. */
async function retryNow({ account }: TestPhone) {
  await account.workStore.updateItems(retryFailedPhotos);
  account.sender.retryNow();
  void account.connectivity.checkReachability();
}

async function restartServer(backend: TemporaryBackend) {
  await backend.server.stop('SIGKILL');
  backend.server = await startApiServer(backend.serverOptions);
}

let backend: TemporaryBackend;
const cleanups: (() => void)[] = [];

test.beforeEach(async () => {
  backend = await startTemporaryBackend();
});

test.afterEach(async () => {
  cleanups.forEach(cleanup => cleanup());
  await backend.stop();
});

test(`${WRITE_COUNT} writes through a faulty network, seed ${SEED}: none is lost, duplicated or falsely in conflict`, async () => {
  test.setTimeout(DRAIN_TIMEOUT_MS + WRITE_COUNT * 200);
  const getRandom = createRandom(SEED);
  const choose = <Item>(items: readonly Item[]) =>
    items[Math.floor(getRandom() * items.length)]!;
  const counts = { faults: 0, appKills: 0, serverKills: 0 };
  let faultRate = 0;
  const proxy = await startFaultProxy(
    backend.server.port,
    () => {
      const fault = getRandom() < faultRate ? choose(FAULTS) : undefined;
      counts.faults += Number(fault !== undefined);
      return fault;
    },
    getRandom,
  );
  const station = await createStation(backend);
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, (_, index) =>
      startDevice(station, proxy.url, index),
    ),
  );
  const phones = devices.map(({ phone }) => phone);
  cleanups.push(() => phones.forEach(phone => phone.killApp()), proxy.stop);
  const workload = new Workload();
  const isWorking = () => workload.writeCount < WRITE_COUNT;

  async function runEditor(editorIndex: number) {
    const { phone, patients } = devices[editorIndex % DEVICE_COUNT]!;
    const getEditorRandom = createRandom(SEED * 1000 + editorIndex * 7919);
    for (let index = editorIndex; isWorking(); index++) {
      await workload.workOnVisit(
        phone,
        patients[index % PATIENT_COUNT]!,
        getEditorRandom,
      );
    }
  }

  async function runDisruptions() {
    while (isWorking()) {
      await sleep(TICK_INTERVAL_MS);
      if (workload.writeCount > (counts.appKills + 1) * WRITES_PER_APP_KILL) {
        counts.appKills += 1;
        await choose(phones).startApp();
      }
      if (
        workload.writeCount >
        (counts.serverKills + 1) * WRITES_PER_SERVER_KILL
      ) {
        counts.serverKills += 1;
        await restartServer(backend);
      }
      await Promise.all(phones.map(retryNow));
    }
  }

  faultRate = FAULT_RATE;
  await Promise.all([
    runDisruptions(),
    ...Array.from({ length: DEVICE_COUNT * EDITOR_COUNT }, (_, index) =>
      runEditor(index),
    ),
  ]);
  const listItems = () => phones.flatMap(phone => phone.work.items);
  const listRefusedItems = () =>
    listItems().filter(item => item.needsAttention && !isPhotoItem(item));
  await waitUntil(
    'empty outboxes',
    async () => {
      await Promise.all(phones.map(retryNow));
      return listItems().length === 0 || listRefusedItems().length > 0;
    },
    DRAIN_TIMEOUT_MS,
  );

  const actual = {
    ...(await workload.compareWithServer(
      station.admin,
      devices.flatMap(({ patients }) => patients),
    )),
    falseConflictCount: workload.refusalCount + listRefusedItems().length,
  };
  console.log({ writes: workload.writeCount, ...counts, ...actual });
  expect(actual).toEqual({
    lostCount: 0,
    duplicateCount: 0,
    falseConflictCount: 0,
  });
});
