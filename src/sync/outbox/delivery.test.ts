import {
  advanceTime,
  INVALID_BODY,
  startScenario,
  type Scenario,
} from '../testSupport/scenario';
import { retryFailedPhotos } from './recovery';
import { countUnsentWork } from './summary';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

describe('when the server commits and the response is lost', () => {
  test('a new record is stored once', async () => {
    scenario.network.addFault('dropResponse', /^POST/);
    await scenario.submitRecord('A');

    await scenario.setOnline(true);

    expect(scenario.storedRecords).toMatchObject([{ body: 'A', version: 1 }]);
    expect(scenario.phone.work.items).toEqual([]);
  });

  test('a PUT does not conflict with itself, nor does the next one', async () => {
    await scenario.submitRecord('A');
    scenario.network.addFault('dropResponse', /^PUT/);
    await scenario.submitRecord('B');
    await scenario.submitRecord('C');

    await scenario.setOnline(true);

    expect(scenario.storedRecords).toMatchObject([{ body: 'C', version: 3 }]);
    expect(scenario.phone.work.items).toEqual([]);
  });

  test('a photo is stored once', async () => {
    scenario.network.addFault('dropResponse', /photos/);
    await scenario.submitRecordWithPhoto();

    await scenario.setOnline(true);

    expect(scenario.storedRecords[0]?.photos).toHaveLength(1);
    expect(scenario.phone.work.items).toEqual([]);
  });

  test('a 4-week series is stored once', async () => {
    const { id, ...input } = scenario.visit;
    scenario.server.visits.delete(id);
    scenario.network.addFault('dropResponse', /^POST/);
    await scenario.phone.account.visitWriter.createVisit(
      { ...input, repeatWeeks: 4 },
      '',
    );

    await scenario.setOnline(true);

    expect(scenario.server.visits.size).toBe(4);
    expect(scenario.phone.work.items).toEqual([]);
  });
});

test('a refused record does not hold up the record behind it, and stays editable', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecord('A');
  scenario.network.addFault(INVALID_BODY, /^POST/);
  await advanceTime(5_000);
  scenario.network.addFault('offline');
  await scenario.submitRecord('B', scenario.addVisit());

  await scenario.setOnline(true);

  expect(scenario.storedRecords).toMatchObject([{ body: 'B' }]);
  expect(await scenario.phone.editRecord(scenario.visit)).toMatchObject({
    content: { body: 'A' },
    refusal: { fieldErrors: { body: 'too_long' } },
  });
});

test('one visit is waiting when B is submitted while A is in flight and A finishes', async () => {
  const { phone, network, server } = scenario;
  const handleRequest = server.handleRequest.bind(server);
  jest.spyOn(server, 'handleRequest').mockImplementationOnce(async request => {
    network.addFault('offline', /^POST/);
    await phone.account.recordWriter.saveRecord(
      await phone.editRecord(scenario.addVisit(), { body: 'B' }),
      'submitted',
    );
    return handleRequest(request);
  });

  await scenario.submitRecord('A');

  expect(scenario.storedRecords).toMatchObject([{ body: 'A' }]);
  expect(countUnsentWork(phone.work).visitCount).toBe(1);
});

test('a record arrives once after a kill during its send, an offline restart and a reconnect', async () => {
  const { phone, network, server } = scenario;
  const handleRequest = server.handleRequest.bind(server);
  jest.spyOn(server, 'handleRequest').mockImplementationOnce(request => {
    phone.killApp();
    return handleRequest(request);
  });
  void phone.account.recordWriter.saveRecord(
    await phone.editRecord(scenario.visit, { body: 'A' }),
    'submitted',
  );
  await advanceTime();
  network.addFault('offline');
  await scenario.restartApp();
  expect(phone.work.items).toHaveLength(1);

  await scenario.setOnline(true);

  expect(scenario.storedRecords).toMatchObject([{ body: 'A', version: 1 }]);
  expect(phone.work.items).toEqual([]);
});

test('a visit, its record and its photo are sent in that order', async () => {
  await scenario.setOnline(false);
  const { visit } = await scenario.phone.account.visitWriter.createVisit(
    { ...scenario.visit, id: 'emergency' },
    '',
  );
  await scenario.saveDraft(
    await scenario.phone.addPhoto(await scenario.phone.editRecord(visit)),
  );
  scenario.network.routes.length = 0;

  await scenario.setOnline(true);

  expect(
    scenario.network.routes.filter(route => route.startsWith('POST')),
  ).toEqual([
    'POST /visits',
    'POST /records',
    `POST /records/${scenario.storedRecords[0]?.id}/photos`,
  ]);
});

test('the file of a photo is deleted once it is uploaded', async () => {
  await scenario.submitRecordWithPhoto();

  expect(scenario.phone.photoPaths.size).toBe(0);
});

test('a failed photo is uploaded after a retry', async () => {
  scenario.network.addFault('offline', /photos/);
  await scenario.submitRecordWithPhoto();
  await advanceTime(60 * 60_000);
  scenario.network.clearFaults();

  await scenario.phone.account.workStore.updateItems(retryFailedPhotos);
  await advanceTime();

  expect(scenario.storedRecords[0]?.photos).toHaveLength(1);
});

test('a photo that is removed while queued is never uploaded', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecordWithPhoto();
  const draft = await scenario.phone.editRecord(scenario.visit);
  await scenario.saveDraft({ ...draft, photos: [] });

  await scenario.setOnline(true);

  expect(scenario.network.countRequests(/^POST .*photos/)).toBe(0);
  expect(scenario.phone.work.items).toEqual([]);
});
