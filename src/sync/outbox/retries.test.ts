import { createErrorReply } from '../testSupport/fakeServer';
import {
  advanceTime,
  startScenario,
  type Scenario,
} from '../testSupport/scenario';
import { getRetryDelayMs } from './retryPolicy';

const CREATE_RECORD = /^POST \/records$/;
const UPLOAD_PHOTO = /^POST .*photos$/;
const UNAVAILABLE = createErrorReply(503, 'unavailable');

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

test.each([
  [1, 5_000],
  [2, 30_000],
  [3, 120_000],
  [4, 600_000],
  [100, 600_000],
])('the delay after %i failed attempts is %i ms', (attemptCount, expected) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expected);
});

test.each([UNAVAILABLE, createErrorReply(429, 'rate_limited')])(
  'status $status is retried on the back-off schedule',
  async reply => {
    scenario.network.addFault(reply, CREATE_RECORD);
    await scenario.submitRecord('A');

    const actual = [];
    for (const delayMs of [4_999, 1, 29_999, 1, 119_999, 1, 599_999, 1]) {
      await advanceTime(delayMs);
      actual.push(scenario.network.countRequests(CREATE_RECORD));
    }

    expect(actual).toEqual([1, 2, 2, 3, 3, 4, 4, 5]);
  },
);

test('returning to the foreground ends the back-off', async () => {
  scenario.network.addFault(UNAVAILABLE, CREATE_RECORD);
  await scenario.submitRecord('A');
  scenario.network.clearFaults();

  scenario.phone.lifecycleState.setValue('background');
  scenario.phone.lifecycleState.setValue('active');
  await advanceTime();

  expect(scenario.storedRecords).toHaveLength(1);
});

test('a server that returns without any network event ends a long back-off', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecord('A');
  await advanceTime(160_000);
  scenario.network.clearFaults();

  await advanceTime(10_000);

  expect(scenario.storedRecords).toHaveLength(1);
});

test('a record is sent when NetInfo says offline and the server works', async () => {
  scenario.phone.isConnected.setValue(false);

  expect(await scenario.submitRecord('A')).toEqual({ type: 'sent' });
});

describe('when NetInfo says online and the server hangs', () => {
  beforeEach(() => scenario.network.addFault('hang'));

  test('saving resolves as queued after 2 s', async () => {
    const onOutcome = jest.fn();
    const draft = await scenario.phone.editRecord(scenario.visit);
    void scenario.phone.account.recordWriter
      .saveRecord(draft, 'submitted')
      .then(onOutcome);

    await advanceTime(2_000);

    expect(onOutcome).toHaveBeenCalledWith({ type: 'queued' });
  });

  test('the attempt counts as unreachable after 15 s', async () => {
    const draft = await scenario.phone.editRecord(scenario.visit);
    void scenario.phone.account.recordWriter.saveRecord(draft, 'submitted');

    await advanceTime(14_999);
    expect(scenario.phone.work.items).toMatchObject([{ attempts: 0 }]);
    await advanceTime(1);

    expect(scenario.phone.work.items).toMatchObject([
      { attempts: 1, lastError: { type: 'unreachable' } },
    ]);
  });

  test('an attempt that spans a reconnect is repeated without a back-off', async () => {
    const draft = await scenario.phone.editRecord(scenario.visit);
    void scenario.phone.account.recordWriter.saveRecord(draft, 'submitted');
    await advanceTime();
    await scenario.setOnline(true);

    await advanceTime(15_000);

    expect(scenario.storedRecords).toHaveLength(1);
  });
});

test('a captive portal counts as unreachable and the item stays', async () => {
  scenario.network.addFault('captivePortal');

  await scenario.submitRecord('A');

  expect(scenario.phone.work.items).toMatchObject([
    { lastError: { type: 'unreachable' }, needsAttention: false },
  ]);
  expect(scenario.phone.account.connectivity.isReachable.getValue()).toBe(
    false,
  );
});

test('a slow upload has 2 minutes before it counts as unreachable', async () => {
  scenario.network.addFault('hang', UPLOAD_PHOTO);
  await scenario.submitRecordWithPhoto();

  await advanceTime(119_999);
  expect(scenario.phone.work.items).toMatchObject([{ attempts: 0 }]);
  await advanceTime(1);

  expect(scenario.phone.work.items).toMatchObject([{ attempts: 1 }]);
});

test('a photo is still pending after 60 minutes offline', async () => {
  scenario.network.addFault('offline', /photos|health/);
  await scenario.submitRecordWithPhoto();

  await advanceTime(60 * 60_000);

  expect(scenario.phone.work.items).toMatchObject([
    { kind: 'uploadPhoto', needsAttention: false },
  ]);
  expect(scenario.network.countRequests(UPLOAD_PHOTO)).toBeGreaterThan(5);
});

test('a photo fails after 5 attempts while /health answers, and keeps its file', async () => {
  scenario.network.addFault('offline', UPLOAD_PHOTO);
  await scenario.submitRecordWithPhoto();

  await advanceTime(60 * 60_000);

  expect(scenario.network.countRequests(UPLOAD_PHOTO)).toBe(5);
  expect(scenario.phone.work.items).toMatchObject([{ needsAttention: true }]);
  expect(scenario.phone.photoPaths.size).toBe(1);
});
