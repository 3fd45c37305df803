import { StorageError } from '../api/errors';
import {
  advanceTime,
  INVALID_BODY,
  startScenario,
  type Scenario,
} from './testSupport/scenario';

const WRITE_COUNTS = Array.from({ length: 16 }, (_, index) => index);

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

test('a failed storage write rejects the save and sends nothing', async () => {
  scenario.phone.remainingWriteCount = 0;

  await expect(scenario.submitRecord('A')).rejects.toBeInstanceOf(StorageError);

  expect(scenario.network.countRequests(/^POST/)).toBe(0);
});

test('a failed storage write after a send is reported, and the item stays', async () => {
  scenario.phone.remainingWriteCount = 1;
  const draft = await scenario.phone.editRecord(scenario.visit);

  void scenario.phone.account.recordWriter.saveRecord(draft, 'submitted');
  await advanceTime();

  expect(scenario.phone.account.storageError.getValue()).toBeInstanceOf(
    StorageError,
  );
  expect(scenario.phone.work.items).toHaveLength(1);
});

test('a failed storage read is reported, and the outbox is intact afterwards', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecord('A');
  scenario.phone.failsReads = true;
  await scenario.restartApp();
  expect(scenario.phone.session.state.getValue()).toEqual({
    status: 'failed',
    error: expect.any(StorageError),
  });

  scenario.phone.failsReads = false;
  await scenario.phone.session.refreshProfile();

  expect(scenario.phone.work.items).toHaveLength(1);
});

test('a damaged outbox item is never treated as an empty outbox', async () => {
  const { values } = scenario.phone;
  await scenario.setOnline(false);
  await scenario.submitRecord('A');
  values.set(
    [...values.keys()].find(key => key.includes('outbox'))!,
    'AAAA',
  );

  await scenario.restartApp();

  expect(scenario.phone.session.state.getValue().status).toBe('failed');
});

test.each(WRITE_COUNTS)(
  'a submit that is killed after %i storage writes arrives exactly once',
  async writeCount => {
    const { phone, visit } = scenario;
    const draft = await phone.addPhoto(
      await phone.editRecord(visit, { body: 'A' }),
    );
    await phone.account.recordWriter.autosaveDraft(draft);
    phone.remainingWriteCount = writeCount;
    phone.account.recordWriter.saveRecord(draft, 'submitted').catch(() => {});
    await advanceTime();

    await scenario.restartApp();
    for (const recoveredDraft of phone.work.drafts) {
      await scenario.saveDraft(recoveredDraft);
    }

    expect(scenario.storedRecords).toMatchObject([
      { body: 'A', version: 1, photos: [{}] },
    ]);
    expect(phone.work).toEqual({ items: [], drafts: [] });
  },
);

test.each(WRITE_COUNTS.slice(0, 6))(
  'a refused item that is killed after %i writes on its way to the draft is kept',
  async writeCount => {
    const { phone, visit, network } = scenario;
    await scenario.setOnline(false);
    await scenario.submitRecordWithPhoto();
    network.addFault(INVALID_BODY, /^POST/);
    await advanceTime(5_000);
    phone.remainingWriteCount = writeCount;
    await phone.editRecord(visit).catch(() => {});

    await scenario.restartApp();

    expect(await phone.editRecord(visit)).toMatchObject({
      content: { body: 'photo' },
      photos: [{ isNew: true }],
    });
    expect(phone.photoPaths.size).toBe(1);
  },
);
