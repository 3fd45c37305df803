import {
  advanceTime,
  startScenario,
  type Scenario,
} from '../testSupport/scenario';
import { findCachedPatient, listCachedVisits } from './scope';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

const isStored = (patientId: string) =>
  [...scenario.phone.values.keys()].some(key => key.includes(patientId));

async function unassignPatient(): Promise<void> {
  scenario.patient.assignedStaffIds = [];
  scenario.server.visits.clear();
  scenario.network.sockets.at(-1)?.emitEvent({ type: 'resync' });
  await advanceTime();
}

test("an assigned patient's records are readable after a start without a network", async () => {
  scenario.saveFromOtherDevice('A');
  await scenario.restartApp();
  await scenario.setOnline(false);

  await scenario.restartApp();

  const { cache, queries } = scenario.phone.account;
  expect(
    cache.readData(queries.getRecentRecordsQuery(scenario.patient.id)),
  ).toMatchObject([{ body: 'A' }]);
});

test("the patient of today's visit is cached without an assignment", async () => {
  const patient = scenario.addPatient([]);
  scenario.addVisit({ patientId: patient.id });
  await scenario.restartApp();
  await scenario.setOnline(false);

  await scenario.restartApp();

  expect(findCachedPatient(scenario.phone.account, patient.id)?.data).toEqual(
    patient,
  );
});

test("an assigned patient's upcoming visit is known after midnight offline", async () => {
  const expected = scenario.addVisit({ start: '2027-01-14T09:00:00+09:00' });
  await scenario.restartApp();
  await scenario.setOnline(false);
  jest.setSystemTime(new Date('2027-01-14T08:00:00+09:00'));

  await scenario.restartApp();

  expect(listCachedVisits(scenario.phone.account)?.data).toContainEqual(
    expected,
  );
});

test('another patient is not stored by being opened', async () => {
  const { cache, queries } = scenario.phone.account;
  const patient = scenario.addPatient([]);

  await cache.queryClient.fetchQuery(queries.getPatientQuery(patient.id));
  await advanceTime(60_000);

  expect(isStored(patient.id)).toBe(false);
});

test('a patient is pruned when the assignment ends', async () => {
  await unassignPatient();

  expect(isStored(scenario.patient.id)).toBe(false);
});

test('a patient that a draft refers to is not pruned', async () => {
  const { phone, visit } = scenario;
  await phone.account.recordWriter.autosaveDraft(await phone.editRecord(visit));

  await unassignPatient();

  expect(isStored(scenario.patient.id)).toBe(true);
});

test('a damaged cached value counts as never downloaded', async () => {
  const { values } = scenario.phone;
  values.set(
    [...values.keys()].find(key => key.includes('template'))!,
    'AAAA',
  );
  await scenario.setOnline(false);

  await scenario.restartApp();

  const { cache, queries } = scenario.phone.account;
  expect(cache.readData(queries.templates)).toBeUndefined();
});

test('the prefetch makes at most 3 requests at a time', async () => {
  Array.from({ length: 10 }, () => scenario.addPatient(['nurse']));
  scenario.network.addFault('hang', /^GET \/patients\//);
  scenario.network.routes.length = 0;

  await scenario.restartApp();

  expect(scenario.network.countRequests(/^GET \/patients\//)).toBe(3);
});
