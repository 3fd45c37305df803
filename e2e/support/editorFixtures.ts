import type { Patient, Visit } from '../../src/api/schema.generated';
import { test as base } from './fixtures';

interface Fixtures {
  patient: Patient;
  /** The nurse's visit to `patient`, at 13:00 today. */
  visit: Visit;
}

export const test = base.extend<Fixtures>({
  patient: async ({ station }, provide) =>
    provide(await station.createPatient()),
  visit: [
    async ({ station, patient }, provide) =>
      provide(await station.createVisit(patient)),
    { auto: true },
  ],
});

export { expect } from './fixtures';
