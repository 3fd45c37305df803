import { createErrorReply } from './testSupport/fakeServer';
import {
  advanceTime,
  startScenario,
  type Scenario,
} from './testSupport/scenario';

const LIST_RECORDS = /^GET .*\/records$/;

let scenario: Scenario;
const getSocket = () => scenario.network.sockets.at(-1)!;

beforeEach(async () => {
  scenario = await startScenario();
  getSocket().emitEvent({ type: 'ready' });
  await advanceTime();
  scenario.network.routes.length = 0;
});

test("a record event refreshes the patient's cached records", async () => {
  const { cache, queries } = scenario.phone.account;
  const patientId = scenario.patient.id;
  scenario.saveFromOtherDevice('A');

  getSocket().emitEvent({ type: 'record', patientId });
  await advanceTime();

  expect(
    cache.readData(queries.getRecentRecordsQuery(patientId)),
  ).toMatchObject([{ body: 'A' }]);
});

test('a record event about a patient who is not on this phone requests nothing', async () => {
  getSocket().emitEvent({ type: 'record', patientId: 'other' });
  await advanceTime(1_000);

  expect(scenario.network.routes).toEqual([]);
});

test('500 events in 5 s cause fewer than 10 refetches of a query', async () => {
  for (let index = 0; index < 500; index++) {
    getSocket().emitEvent({ type: 'record', patientId: scenario.patient.id });
    await jest.advanceTimersByTimeAsync(10);
  }
  await advanceTime(2_000);

  expect(scenario.network.countRequests(LIST_RECORDS)).toBeLessThan(10);
});

test("a reconnect refetches the day's visits but not every patient's records", async () => {
  getSocket().onclose?.({ code: 1006 });
  await advanceTime(1_000);

  getSocket().emitEvent({ type: 'ready' });
  await advanceTime();

  expect(scenario.network.countRequests(/^GET \/visits/)).toBe(1);
  expect(scenario.network.countRequests(LIST_RECORDS)).toBe(0);
});

test('a connection that is silent for 60 s is replaced', async () => {
  const silentSocket = getSocket();

  await advanceTime(61_000);

  expect(silentSocket.isClosed).toBe(true);
  expect(getSocket()).not.toBe(silentSocket);
});

test('pings keep a connection open', async () => {
  for (let index = 0; index < 5; index++) {
    await advanceTime(25_000);
    getSocket().emitEvent({ type: 'ping' });
  }

  expect(scenario.network.sockets).toHaveLength(1);
});

test('close code 4401 ends the session once a request confirms it', async () => {
  scenario.network.addFault(createErrorReply(401, 'deactivated'), /me|staff/);

  getSocket().onclose?.({ code: 4401 });
  await advanceTime();

  expect(scenario.phone.session.state.getValue().status).toBe('deactivated');
});
