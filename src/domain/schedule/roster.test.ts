import { listScheduledStaffIds } from './roster';
import { createVisit } from './testSupport/visits';

test('listScheduledStaffIds lists inactive staff only while they have visits', () => {
  const staff = [
    { id: 'inactive-with-visit', active: false },
    { id: 'inactive', active: false },
    { id: 'colleague', active: true },
    { id: 'own', active: true },
  ];
  const visits = [createVisit({ staffId: 'inactive-with-visit' })];

  const actual = listScheduledStaffIds('own', staff, visits);

  expect(actual).toEqual(['own', 'colleague', 'inactive-with-visit']);
});
