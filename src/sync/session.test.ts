import { createErrorReply } from './testSupport/fakeServer';
import {
  advanceTime,
  NURSE_ID,
  startScenario,
  type Scenario,
} from './testSupport/scenario';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

const getState = () => scenario.phone.session.state.getValue();
const listKeys = (text: string) =>
  [...scenario.phone.values.keys()].filter(key => key.includes(text));

/** Queues a record with a photo, whose next attempt gets 401 with `code`. */
async function rejectQueuedRecord(code: 'unauthenticated' | 'deactivated') {
  await scenario.setOnline(false);
  await scenario.submitRecordWithPhoto();
  scenario.network.addFault(createErrorReply(401, code), /records/);
  await advanceTime(5_000);
  scenario.network.clearFaults();
}

test('a start without a network resumes the session', async () => {
  scenario.network.addFault('hang');

  await scenario.restartApp();

  expect(scenario.phone.account.getProfile().id).toBe(NURSE_ID);
});

test('a token in the keychain with empty app storage shows Sign-in', async () => {
  scenario.phone.values.clear();

  await scenario.restartApp();

  expect(getState().status).toBe('signedOut');
  expect(scenario.phone.secrets.has('sessionToken')).toBe(false);
});

test('an account without an agency is unknown', async () => {
  await scenario.phone.session.signOut();
  scenario.network.addFault(createErrorReply(403, 'unknown_account'));

  await scenario.phone.session.signIn('stranger');

  expect(getState().status).toBe('unknownAccount');
});

test('signing out offline erases every value, secret and photo file', async () => {
  const { phone } = scenario;
  await scenario.setOnline(false);
  await scenario.submitRecordWithPhoto();

  await phone.session.signOut();
  await advanceTime(60_000);

  expect([...phone.values, ...phone.secrets, ...phone.photoPaths]).toEqual([]);
});

describe('after 401 unauthenticated', () => {
  beforeEach(() => rejectQueuedRecord('unauthenticated'));

  test('Sign-in shows and the cache is cleared', () => {
    expect(getState()).toEqual({ status: 'signedOut', isExpired: true });
    expect(listKeys('cache/')).toEqual([]);
  });

  test('the outbox resumes when the same person signs in', async () => {
    await scenario.phone.session.signIn(NURSE_ID);
    await advanceTime();

    expect(scenario.storedRecords).toMatchObject([{ photos: [{}] }]);
  });

  test("a second person neither sees nor sends the first one's work", async () => {
    await scenario.phone.session.signIn('colleague');
    await advanceTime();

    expect(scenario.phone.work).toEqual({ items: [], drafts: [] });
    expect(scenario.storedRecords).toEqual([]);
  });

  test("a second person's sign-out erases nothing of the first one's", async () => {
    await scenario.phone.session.signIn('colleague');
    await scenario.phone.session.signOut();

    await scenario.restartApp(NURSE_ID);

    expect(scenario.storedRecords).toMatchObject([{ photos: [{}] }]);
  });
});

describe('after 401 deactivated', () => {
  beforeEach(() => rejectQueuedRecord('deactivated'));

  test('the token and the cache are gone at once', () => {
    expect(scenario.phone.secrets.has('sessionToken')).toBe(false);
    expect(listKeys('cache/')).toEqual([]);
  });

  test('unsent work is kept across a restart', async () => {
    await scenario.restartApp();

    expect(getState()).toEqual({
      status: 'deactivated',
      unsentWork: { visitCount: 1, draftCount: 0 },
    });
  });

  test('confirming erases the unsent work', async () => {
    await scenario.phone.session.signOut();

    expect([...scenario.phone.values, ...scenario.phone.photoPaths]).toEqual(
      [],
    );
  });
});

describe('with an unreadable value', () => {
  beforeEach(async () => {
    await scenario.setOnline(false);
    await scenario.submitRecord('readable');
  });

  test.each([
    ['draft/visit/nurse', { draftCount: 1, itemCount: 0 }],
    ['outbox/item', { draftCount: 0, itemCount: 1 }],
    ['journal', { draftCount: 0, itemCount: 1 }],
  ])('the failure counts %s', async (name, expected) => {
    scenario.phone.values.set(`staff/nurse/${name}`, 'AAAA');

    await scenario.restartApp();

    expect(getState()).toMatchObject({ status: 'failed', error: expected });
  });

  test('erasing it resumes offline with the readable work', async () => {
    scenario.phone.values.set('staff/nurse/outbox/item', 'AAAA');
    await scenario.restartApp();

    await scenario.phone.session.eraseUnreadableWork();

    expect(scenario.phone.work.items).toMatchObject([
      { body: { body: 'readable' } },
    ]);
  });

  test("erasing it leaves a colleague's values", async () => {
    scenario.phone.values.set('staff/nurse/outbox/item', 'AAAA');
    scenario.phone.values.set('staff/colleague/outbox/item', 'AAAA');
    await scenario.restartApp();

    await scenario.phone.session.eraseUnreadableWork();

    expect(listKeys('outbox/item')).toEqual(['staff/colleague/outbox/item']);
  });
});
