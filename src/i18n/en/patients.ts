import type { patients as source } from '../ja/patients';

export const patients: typeof source = {
  allergyLabel: 'Allergies: {{allergies}}',
};
