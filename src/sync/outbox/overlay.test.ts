import { startScenario, type Scenario } from '../testSupport/scenario';
import { overlayBillingHistory } from './billingOverlay';
import { overlayRecords, overlayVisits } from './overlay';

const EMPTY_HISTORY = { items: [], previousStartedAt: null };
const billingEntries = [{ code: 'monthly-item', quantity: 1 }];

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario();
  await scenario.setOnline(false);
});

async function queueRecord(status: 'draft' | 'submitted') {
  await scenario.saveDraft(
    await scenario.phone.editRecord(scenario.visit, {
      billingEntries,
      startedAt: scenario.visit.start,
    }),
    status,
  );
  return scenario.phone.work.items;
}

test.each([
  ['draft', 'inProgress'],
  ['submitted', 'recorded'],
] as const)(
  'a pending %s record makes its visit %s',
  async (status, expected) => {
    const [actual] = overlayVisits([scenario.visit], await queueRecord(status));

    expect(actual?.status).toBe(expected);
  },
);

test('a cancelled visit stays cancelled under a pending record', async () => {
  const [actual] = overlayVisits(
    [{ ...scenario.visit, status: 'cancelled' }],
    await queueRecord('submitted'),
  );

  expect(actual?.status).toBe('cancelled');
});

test('a refetched visit does not hide a pending change', async () => {
  await scenario.phone.account.visitWriter.updateVisit(scenario.visit, {
    durationMin: 30,
  });

  const actual = overlayVisits([scenario.visit], scenario.phone.work.items);

  expect(actual).toMatchObject([{ durationMin: 30 }]);
});

test('a pending record is listed with its pending photo', async () => {
  await scenario.submitRecordWithPhoto();

  const actual = overlayRecords([], scenario.phone.work.items);

  expect(actual).toMatchObject([{ body: 'photo', photos: [{ caption: '' }] }]);
});

test('a pending photo stays ahead of a later one that is already uploaded', async () => {
  await scenario.submitRecordWithPhoto();
  const { items } = scenario.phone.work;
  const record = overlayRecords([], items)[0]!;
  const uploadedPhoto = {
    ...record.photos[0]!,
    id: 'later',
    takenAt: '2027-01-13T12:01:00+09:00',
  };

  const [actual] = overlayRecords(
    [{ ...record, photos: [uploadedPhoto] }],
    items,
  );

  expect(actual?.photos.at(-1)).toEqual(uploadedPhoto);
});

describe('the billing history', () => {
  const overlayMonth = async (month: string, status: 'draft' | 'submitted') =>
    overlayBillingHistory(
      EMPTY_HISTORY,
      { patientId: scenario.patient.id, month },
      await queueRecord(status),
    );

  test('includes a pending submitted record', async () => {
    const actual = await overlayMonth('2027-01', 'submitted');

    expect(actual.items).toMatchObject([{ billingEntries }]);
  });

  test('omits a pending draft', async () => {
    expect(await overlayMonth('2027-01', 'draft')).toEqual(EMPTY_HISTORY);
  });

  test('of a later month names a pending record as the previous one', async () => {
    expect(await overlayMonth('2027-02', 'submitted')).toEqual({
      items: [],
      previousStartedAt: scenario.visit.start,
    });
  });
});
