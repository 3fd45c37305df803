import { isConditionName } from './conditions';
import { FAMILIES } from './feeTable';
import { STANDING_CONDITIONS } from './standingConditions';
import { feeTable } from './testSupport/fixtures';
import { VISIT_CONDITIONS } from './visitConditions';

const codes = [...feeTable.codes.values()];
const conditionNames = new Set(codes.flatMap(code => code.conditions));

test('every condition that the table names is implemented', () => {
  const actual = [...conditionNames].filter(name => !isConditionName(name));

  expect(actual).toEqual([]);
});

test('every implemented condition is named in the table', () => {
  const actual = Object.keys({
    ...STANDING_CONDITIONS,
    ...VISIT_CONDITIONS,
  }).filter(name => !conditionNames.has(name));

  expect(actual).toEqual([]);
});

test('every family that a rule names is in the table', () => {
  const actual = codes.map(code => code.family);

  expect(actual).toEqual(expect.arrayContaining(Object.values(FAMILIES)));
});

test('exclusions within a record are symmetric', () => {
  const actual = codes.filter(({ code, excludes }) =>
    excludes.some(other => !feeTable.codes.get(other)?.excludes.includes(code)),
  );

  expect(actual).toEqual([]);
});

test('exclusions across records are symmetric', () => {
  const pairs = codes.flatMap(({ code, scopedExclusions }) =>
    scopedExclusions.flatMap(({ scope, codes: others }) =>
      others.map(other => ({ scope, code, other })),
    ),
  );
  const keys = new Set(
    pairs.map(({ scope, code, other }) => `${scope} ${code} ${other}`),
  );

  const actual = pairs.filter(
    ({ scope, code, other }) => !keys.has(`${scope} ${other} ${code}`),
  );

  expect(actual).toEqual([]);
});

test.each(['medical', 'longTermCare'] as const)(
  'each %s item is listed after the items that it requires',
  insuranceType => {
    const orderedCodes = feeTable.families[insuranceType].flat();

    const actual = orderedCodes.filter((code, index) =>
      code.requires.some(
        required =>
          !orderedCodes
            .slice(0, index)
            .some(earlier => earlier.code === required),
      ),
    );

    expect(actual).toEqual([]);
  },
);
