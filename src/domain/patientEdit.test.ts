import {
  hasSameIdentity,
  listChangedFields,
  listConflictingFields,
  mergeFields,
  type PatientFields,
} from './patientEdit';

const original: PatientFields = {
  name: '髙橋 和子',
  kana: 'たかはし かずこ',
  birthDate: '1944-06-01',
  sex: 'female',
  insuranceType: 'medical',
  careLevel: null,
  diagnosis: '',
  allergies: '',
  doctorName: '',
  doctorPhone: '',
  instructionStart: null,
  instructionEnd: null,
  specialInstructions: [{ start: '2027-01-01', end: '2027-01-14' }],
  address: '',
  phone: '',
  emergencyContact: '',
  status: 'active',
  notes: '鍵は玄関横',
  patientNo: '0001',
  assignedStaffIds: ['first', 'second'],
  billingFlags: [],
};

describe('listChangedFields', () => {
  test('ignores the order of a list', () => {
    const edited = { ...original, assignedStaffIds: ['second', 'first'] };

    expect(listChangedFields(original, edited)).toEqual([]);
  });

  test('reports a cleared text and a shortened period', () => {
    const actual = listChangedFields(original, {
      ...original,
      notes: '',
      specialInstructions: [{ start: '2027-01-01', end: '2027-01-07' }],
    });

    expect(actual).toEqual(['specialInstructions', 'notes']);
  });
});

test.each([
  ['different fields', { allergies: '卵' }, []],
  ['one field to the same value', { notes: '犬に注意' }, []],
  ['one field to different values', { notes: '' }, ['notes']],
])(
  'listConflictingFields when both change %s',
  (_description, change, expected) => {
    const edited = { ...original, notes: '犬に注意' };

    const actual = listConflictingFields(original, edited, {
      ...original,
      ...change,
    });

    expect(actual).toEqual(expected);
  },
);

test('mergeFields keeps the stored value of a field that is not named', () => {
  const stored = { ...original, allergies: '卵' };

  const actual = mergeFields(stored, { ...original, notes: '' }, ['notes']);

  expect(actual).toEqual({ ...original, allergies: '卵', notes: '' });
});

test.each([
  ['高橋和子', '1944-06-01', true],
  ['髙橋\uFFFC 和子', '1944-06-01', true],
  ['髙橋 和子', '1944-06-02', false],
  ['髙橋 和', '1944-06-01', false],
])('hasSameIdentity with %s born %s is %s', (name, birthDate, expected) => {
  expect(hasSameIdentity(original, { name, birthDate })).toBe(expected);
});
