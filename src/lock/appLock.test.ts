import { MINUTE_MS } from '../domain/calendar';
import type { LifecycleState, UnlockResult } from '../services/types';
import { AppLock, enrollAppLock, type LockServices } from './appLock';

const TIMEOUT_MS = 15 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** A signed-in phone whose owner cancels every prompt unless `unlock` is mocked otherwise. */
async function createPhone() {
  const values = new Map<string, string>();
  let notifyLifecycle: (state: LifecycleState) => void;
  const unlock = jest.fn(async (): Promise<UnlockResult> => 'refused');
  const services: LockServices = {
    clock: { getTime: () => Date.now() },
    deviceLock: { enroll: async () => {}, unlock },
    lifecycle: {
      subscribe(listener) {
        notifyLifecycle = listener;
        return () => {};
      },
    },
    storage: {
      getItem: async key => values.get(key) ?? null,
      getMany: async () => Object.fromEntries(values),
      getAllKeys: async () => [...values.keys()],
      setItem: async (key, value) => {
        values.set(key, value);
      },
      removeMany: async keys => keys.forEach(key => values.delete(key)),
    },
  };
  await enrollAppLock(services);

  async function startApp(): Promise<AppLock> {
    const appLock = new AppLock(services, () => 'Unlock');
    appLock.start();
    await flushPromises();
    return appLock;
  }

  async function setLifecycle(state: LifecycleState): Promise<void> {
    notifyLifecycle(state);
    await flushPromises();
  }

  async function leaveApp(durationMs: number): Promise<void> {
    await setLifecycle('background');
    jest.advanceTimersByTime(durationMs);
    await setLifecycle('active');
  }

  const appLock = await startApp();
  return { appLock, services, unlock, startApp, setLifecycle, leaveApp };
}

test.each([
  [TIMEOUT_MS - 1, 'unlocked'],
  [TIMEOUT_MS, 'locked'],
])('returning after %d ms leaves the app %s', async (awayMs, expected) => {
  const { appLock, leaveApp } = await createPhone();

  await leaveApp(awayMs);

  expect(appLock.state.getValue().status).toBe(expected);
});

test.each([
  [TIMEOUT_MS - 1, 'unlocked'],
  [TIMEOUT_MS, 'locked'],
])('restarting after %d ms leaves the app %s', async (awayMs, expected) => {
  const { setLifecycle, startApp } = await createPhone();
  await setLifecycle('background');
  jest.advanceTimersByTime(awayMs);

  const appLock = await startApp();

  expect(appLock.state.getValue().status).toBe(expected);
});

test('time spent in the app does not count as time away', async () => {
  const { appLock, leaveApp } = await createPhone();
  jest.advanceTimersByTime(4 * TIMEOUT_MS);

  await leaveApp(MINUTE_MS);

  expect(appLock.state.getValue().status).toBe('unlocked');
});

test('a second lifecycle event while away does not restart the timeout', async () => {
  const { appLock, setLifecycle, leaveApp } = await createPhone();
  await setLifecycle('inactive');
  jest.advanceTimersByTime(TIMEOUT_MS);

  await leaveApp(0);

  expect(appLock.state.getValue().status).toBe('locked');
});

test('setting the clock back into the timeout still locks', async () => {
  const { appLock, setLifecycle } = await createPhone();
  const departureTimeMs = Date.now();
  await setLifecycle('background');
  jest.advanceTimersByTime(TIMEOUT_MS);
  jest.setSystemTime(departureTimeMs + MINUTE_MS);

  await setLifecycle('active');

  expect(appLock.state.getValue().status).toBe('locked');
});

test('restarting with the clock before the last use locks', async () => {
  const { startApp } = await createPhone();
  jest.setSystemTime(Date.now() - MINUTE_MS);

  const appLock = await startApp();

  expect(appLock.state.getValue().status).toBe('locked');
});

test('a locked app stays locked after a restart with the clock set back', async () => {
  const { leaveApp, startApp } = await createPhone();
  const departureTimeMs = Date.now();
  await leaveApp(TIMEOUT_MS);
  jest.setSystemTime(departureTimeMs + MINUTE_MS);

  const appLock = await startApp();

  expect(appLock.state.getValue().status).toBe('locked');
});

test('starting with unreadable storage locks', async () => {
  const { services, startApp } = await createPhone();
  services.storage.getItem = () => Promise.reject(new Error('read failed'));

  const appLock = await startApp();

  expect(appLock.state.getValue().status).toBe('locked');
});

test.each(['unlocked', 'unavailable'] as const)(
  'a prompt that answers %s sets that status',
  async expected => {
    const { appLock, unlock, leaveApp } = await createPhone();
    unlock.mockResolvedValue(expected);

    await leaveApp(TIMEOUT_MS);

    expect(appLock.state.getValue().status).toBe(expected);
  },
);

test('returning from a cancelled prompt does not prompt again', async () => {
  const { unlock, leaveApp } = await createPhone();
  await leaveApp(TIMEOUT_MS);

  await leaveApp(1000);

  expect(unlock).toHaveBeenCalledTimes(1);
});
