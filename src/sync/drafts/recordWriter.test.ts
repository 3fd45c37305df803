import { discardWrite } from '../outbox/recovery';
import {
  advanceTime,
  INVALID_BODY,
  startScenario,
  type Scenario,
} from '../testSupport/scenario';
import { getConflictingRecord, resolveConflict, type Draft } from './draft';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

function keepOwnContent(draft: Draft) {
  return scenario.saveDraft(
    resolveConflict(draft, getConflictingRecord(draft)!, draft.content),
  );
}

test('an autosaved draft is recovered after a kill', async () => {
  const { phone, visit } = scenario;
  const expected = 'Ⅱ度 ① 37.0℃ 𠮷';
  await phone.account.recordWriter.autosaveDraft(
    await phone.editRecord(visit, { body: expected }),
  );

  await scenario.restartApp();

  expect((await phone.editRecord(visit)).content.body).toBe(expected);
});

test('discarding a draft deletes the files of its new photos', async () => {
  const { phone, visit } = scenario;
  const draft = await phone.addPhoto(await phone.editRecord(visit));
  await phone.account.recordWriter.autosaveDraft(draft);

  await phone.account.recordWriter.discardDraft(draft);

  expect(phone.photoPaths.size).toBe(0);
});

test('a live refusal returns the field errors and queues nothing', async () => {
  scenario.network.addFault(INVALID_BODY, /^POST/);

  const actual = await scenario.submitRecordWithPhoto();

  expect(actual).toMatchObject({
    type: 'refused',
    draft: { refusal: { fieldErrors: { body: 'too_long' } } },
  });
  expect(scenario.phone.work).toMatchObject({
    items: [],
    drafts: [{ photos: [{ isNew: true }] }],
  });
});

describe('a record that is reopened while its write is queued', () => {
  let draft: Draft;

  beforeEach(async () => {
    await scenario.setOnline(false);
    await scenario.submitRecord('A');
    draft = await scenario.phone.editRecord(scenario.visit);
  });

  test('shows the pending content', () => {
    expect(draft.content.body).toBe('A');
  });

  test('does not conflict when the write is sent while the editor is open', async () => {
    await scenario.setOnline(true);

    expect(await scenario.saveDraft(draft)).toEqual({ type: 'sent' });
  });

  test('does not conflict when the write is sent and the app then restarts', async () => {
    await scenario.phone.account.recordWriter.autosaveDraft(draft);
    await scenario.setOnline(true);
    await scenario.restartApp();

    expect(await scenario.submitRecord('B')).toEqual({ type: 'sent' });
  });

  test('supersedes the write when it is refused while the editor is open', async () => {
    scenario.network.addFault(INVALID_BODY, /^POST/);
    await advanceTime(5_000);
    scenario.network.clearFaults();

    await scenario.saveDraft({
      ...draft,
      content: { ...draft.content, body: 'B' },
    });

    expect(scenario.storedRecords).toMatchObject([{ body: 'B', version: 1 }]);
  });
});

test('an edit after an offline restart is based on the version that was last sent', async () => {
  scenario.network.addFault('offline', /^GET/);
  await scenario.submitRecord('A');
  await scenario.restartApp();

  expect(await scenario.submitRecord('B')).toEqual({ type: 'sent' });
});

test('the last of the writes behind a refused one returns to the draft', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecord('A');
  await scenario.submitRecord('B');
  scenario.network.addFault(INVALID_BODY, /^POST/);
  await advanceTime(5_000);

  const actual = await scenario.phone.editRecord(scenario.visit);

  expect(actual.content.body).toBe('B');
  expect(scenario.phone.work.items).toEqual([]);
});

test('discarding a refused new record also drops its photos', async () => {
  await scenario.setOnline(false);
  await scenario.submitRecordWithPhoto();
  scenario.network.addFault(INVALID_BODY, /^POST/);
  await advanceTime(5_000);
  const { recordId } = scenario.phone.work.items[1] as { recordId: string };

  await scenario.phone.account.workStore.updateWork(work =>
    discardWrite(work, recordId),
  );

  expect(scenario.phone.work.items).toEqual([]);
  expect(scenario.phone.photoPaths.size).toBe(0);
});

describe('a stale version', () => {
  beforeEach(async () => {
    await scenario.submitRecord('A');
    await advanceTime(1_000);
    scenario.saveFromOtherDevice('theirs');
  });

  test('returns both sides', async () => {
    expect(await scenario.submitRecord('mine')).toMatchObject({
      type: 'conflict',
      draft: { content: { body: 'mine' } },
      storedRecord: { body: 'theirs' },
    });
  });

  test('is still a conflict after a restart', async () => {
    await scenario.submitRecord('mine');
    await scenario.restartApp();

    const draft = await scenario.phone.editRecord(scenario.visit);

    expect(getConflictingRecord(draft)?.body).toBe('theirs');
  });

  test('never overwrites the other side without a resolution', async () => {
    await scenario.submitRecord('mine');

    await scenario.submitRecord('mine again');

    expect(scenario.storedRecords).toMatchObject([{ body: 'theirs' }]);
  });

  test('can be resolved after a second conflict', async () => {
    await scenario.submitRecord('mine');
    scenario.saveFromOtherDevice('theirs again');
    await keepOwnContent(scenario.phone.work.drafts[0]!);

    await keepOwnContent(scenario.phone.work.drafts[0]!);

    expect(scenario.storedRecords).toMatchObject([
      { body: 'mine', version: 4 },
    ]);
  });
});

test("an author's second record of a visit adopts the stored id, with its queued photos", async () => {
  await scenario.setOnline(false);
  await scenario.submitRecordWithPhoto();
  scenario.saveFromOtherDevice('first');
  await scenario.setOnline(true);

  await keepOwnContent(await scenario.phone.editRecord(scenario.visit));

  expect(scenario.storedRecords).toMatchObject([
    { id: 'other-id', body: 'photo', photos: [{ recordId: 'other-id' }] },
  ]);
  expect(scenario.phone.work).toEqual({ items: [], drafts: [] });
});
