import { ApiError } from '../api/errors';
import { createErrorReply } from './testSupport/fakeServer';
import {
  advanceTime,
  startScenario,
  type Scenario,
} from './testSupport/scenario';
import { findVisitRefusal } from './visitWriter';

const INACTIVE_STAFF = createErrorReply(422, 'validation_failed', {
  fieldErrors: { staffId: 'inactive_staff' },
});

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
});

const getWriter = () => scenario.phone.account.visitWriter;
const getStoredVisit = () => scenario.server.visits.get(scenario.visit.id);

test('a live refusal rejects and queues nothing', async () => {
  scenario.network.addFault(INACTIVE_STAFF, /^PUT/);

  await expect(
    getWriter().updateVisit(scenario.visit, { staffId: 'former' }),
  ).rejects.toBeInstanceOf(ApiError);

  expect(scenario.phone.work.items).toEqual([]);
});

test('undoing a sent change from the earlier visit is no conflict', async () => {
  await getWriter().updateVisit(scenario.visit, { durationMin: 30 });

  const actual = await getWriter().updateVisit(scenario.visit, {});

  expect(actual.type).toBe('sent');
});

test('a record waits for the cancellation of its visit that was queued before it', async () => {
  scenario.network.addFault('offline', /^PUT/);
  await getWriter().updateVisit(scenario.visit, { status: 'cancelled' });

  await scenario.submitRecord('A');

  expect(scenario.storedRecords).toEqual([]);
});

describe('a queued change of a visit that changed meanwhile', () => {
  beforeEach(async () => {
    await scenario.setOnline(false);
    await getWriter().updateVisit(scenario.visit, { durationMin: 30 });
    await scenario.submitRecord('A');
    scenario.addVisit({ id: scenario.visit.id, durationMin: 90, version: 2 });
    await scenario.setOnline(true);
  });

  test('does not strand the record behind it', () => {
    expect(scenario.storedRecords).toMatchObject([{ body: 'A' }]);
  });

  test('can be kept', async () => {
    const refusal = findVisitRefusal(scenario.phone.work, scenario.visit.id)!;

    await getWriter().updateVisit(refusal.storedVisit!, { durationMin: 30 });

    expect(getStoredVisit()).toMatchObject({ durationMin: 30, version: 3 });
    expect(scenario.phone.work.items).toEqual([]);
  });

  test('can give way to the newer visit', async () => {
    await getWriter().discardRefusedWrite(scenario.visit.id);

    expect(getStoredVisit()).toMatchObject({ durationMin: 90 });
    expect(scenario.phone.work.items).toEqual([]);
  });
});

describe('a refused new visit that has a record', () => {
  beforeEach(async () => {
    await scenario.setOnline(false);
    const { visit } = await getWriter().createVisit(
      { ...scenario.visit, id: 'new' },
      '',
    );
    await scenario.submitRecord('A', visit);
    scenario.network.addFault(INACTIVE_STAFF, /^POST \/visits/);
    await advanceTime(5_000);
    scenario.network.clearFaults();
  });

  test('cannot be discarded', async () => {
    await getWriter().discardRefusedWrite('new');

    expect(scenario.phone.work.items).toHaveLength(2);
  });

  test('releases the record once it is corrected', async () => {
    const { visit } = findVisitRefusal(scenario.phone.work, 'new')!;

    await getWriter().updateVisit(visit, { staffId: 'colleague' });
    await advanceTime();

    expect(scenario.storedRecords).toMatchObject([{ visitId: 'new' }]);
  });
});
