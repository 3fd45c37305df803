import { createRecord, VOIDING } from './testSupport/records';
import { getEditRestriction } from './visitRecord';

const STAFF = {
  author: { id: 'author', role: 'nurse' },
  colleague: { id: 'colleague', role: 'nurse' },
  admin: { id: 'admin', role: 'admin' },
} as const;

test.each([
  ['author', 'submitted', null],
  ['colleague', 'submitted', 'otherAuthor'],
  ['admin', 'submitted', null],
  ['author', 'locked', 'locked'],
  ['admin', 'locked', null],
] as const)(
  'getEditRestriction for the %s of a %s record is %s',
  (staffName, status, expected) => {
    const actual = getEditRestriction(
      createRecord({ status }),
      STAFF[staffName],
    );

    expect(actual).toBe(expected);
  },
);

test('getEditRestriction refuses even an admin a voided record', () => {
  const record = createRecord({ voiding: VOIDING });

  expect(getEditRestriction(record, STAFF.admin)).toBe('voided');
});
