import { AGENCY_FLAG_LEVELS, selectAgencyFlag } from './agencyFlags';

test('selectAgencyFlag replaces another level of the same addition', () => {
  const actual = selectAgencyFlag(
    ['enhancedType1', 'serviceSystem1'],
    AGENCY_FLAG_LEVELS.enhancedType,
    'enhancedType3',
  );

  expect(actual).toEqual(['serviceSystem1', 'enhancedType3']);
});

test('selectAgencyFlag without a selection removes every level', () => {
  const actual = selectAgencyFlag(
    ['nursingSystem2', 'terminalCare'],
    AGENCY_FLAG_LEVELS.nursingSystem,
    undefined,
  );

  expect(actual).toEqual(['terminalCare']);
});
