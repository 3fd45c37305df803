import searchCases from '../../testdata/search-cases.json';
import { matchesPatient } from './search';

test.each(searchCases)(
  'matchesPatient: $description',
  ({ patient, query, expected }) => {
    expect(matchesPatient(patient, query)).toBe(expected);
  },
);
