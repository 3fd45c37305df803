import {
  applyChoices,
  getDefaultChoices,
  listDifferingFields,
} from './recordConflict';
import { createEmptyContent, type RecordContent } from './recordContent';

const BASE_CONTENT = createEmptyContent({
  startedAt: '2027-01-11T04:00:00.000Z',
  endedAt: '2027-01-11T05:00:00.000Z',
});
const FEE = { code: 'fee', quantity: 1 };
const ADDITION = { code: 'addition', quantity: 1 };

function createVersions(
  local: Partial<RecordContent>,
  saved: Partial<RecordContent>,
) {
  return {
    local: { ...BASE_CONTENT, ...local },
    saved: { ...BASE_CONTENT, ...saved },
  };
}

test('the order of entries and the spelling of an instant are not differences', () => {
  const versions = createVersions(
    { billingEntries: [FEE, ADDITION] },
    { billingEntries: [ADDITION, FEE], endedAt: '2027-01-11T14:00:00+09:00' },
  );

  expect(listDifferingFields(versions)).toEqual([]);
});

test('listDifferingFields lists text, times, each vital and billing', () => {
  const versions = createVersions(
    { handoverNote: '発赤を確認', vitals: { tempC: 36.7, pulse: 70 } },
    {
      endedAt: null,
      vitals: { tempC: 36.9, pulse: 70 },
      billingEntries: [FEE],
    },
  );

  expect(listDifferingFields(versions)).toEqual([
    'handoverNote',
    'times',
    'tempC',
    'billingEntries',
  ]);
});

test('getDefaultChoices keeps a value that only the saved version has', () => {
  const versions = createVersions(
    { vitals: { tempC: 36.7 } },
    { vitals: { tempC: 36.9, pulse: 70 } },
  );

  expect(getDefaultChoices(versions)).toEqual({
    tempC: 'local',
    pulse: 'saved',
  });
});

test('applyChoices takes each field from its chosen side', () => {
  const versions = createVersions(
    { body: '端末', vitals: { tempC: 36.7, pulse: 60 } },
    { body: '保存', vitals: { tempC: 36.9, pulse: 70 }, billingEntries: [FEE] },
  );

  const actual = applyChoices(versions, {
    body: 'local',
    tempC: 'saved',
    pulse: 'local',
    billingEntries: 'saved',
  });

  expect(actual).toMatchObject({
    body: '端末',
    vitals: { tempC: 36.9, pulse: 60 },
    billingEntries: [FEE],
  });
});
