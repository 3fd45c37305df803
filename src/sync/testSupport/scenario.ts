import type { Patient, Visit } from '../../api/schema.generated';
import type { Draft } from '../drafts/draft';
import type { SaveStatus } from '../drafts/pendingRecord';
import { FakeNetwork } from './fakeNetwork';
import { createErrorReply, FakeServer } from './fakeServer';
import { TestPhone } from './testPhone';

export const NURSE_ID = 'nurse';
export const INVALID_BODY = createErrorReply(422, 'validation_failed', {
  fieldErrors: { body: 'too_long' },
});
const START_TIME = '2027-01-13T12:00:00+09:00';
const TIMER_FLUSH_COUNT = 10;

/** Advances the fake clock, and lets the requests that start meanwhile finish. */
export async function advanceTime(durationMs: number = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let index = 0; index < TIMER_FLUSH_COUNT; index++) {
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** A nurse's phone, signed in at noon on 2027-01-13, with one assigned patient and a visit at 13:00. */
export class Scenario {
  readonly server = new FakeServer();
  readonly network = new FakeNetwork(this.server);
  readonly phone = new TestPhone('https://api.test');
  readonly patient = this.addPatient([NURSE_ID]);
  readonly visit = this.addVisit();

  get storedRecords() {
    return [...this.server.records.values()];
  }

  addPatient(assignedStaffIds: string[]): Patient {
    const patient = {
      id: `patient-${this.server.patients.size}`,
      name: '山田 花子',
      assignedStaffIds,
    } as Patient;
    this.server.patients.set(patient.id, patient);
    return patient;
  }

  addVisit(overrides: Partial<Visit> = {}): Visit {
    const visit = {
      id: `visit-${this.server.visits.size}`,
      patientId: this.patient.id,
      patientName: this.patient.name,
      staffId: NURSE_ID,
      start: '2027-01-13T13:00:00+09:00',
      durationMin: 60,
      visitType: 'regular',
      status: 'planned',
      version: 1,
      ...overrides,
    } as Visit;
    this.server.visits.set(visit.id, visit);
    return visit;
  }

  async restartApp(token?: string): Promise<void> {
    await this.phone.startApp(token);
    await advanceTime();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.clearFaults();
    if (!isOnline) {
      this.network.addFault('offline');
    }
    this.phone.isConnected.setValue(!isOnline);
    this.phone.isConnected.setValue(isOnline);
    await advanceTime();
  }

  async saveDraft(draft: Draft, status: SaveStatus = 'submitted') {
    const outcome = await this.phone.account.recordWriter.saveRecord(
      draft,
      status,
    );
    await advanceTime();
    return outcome;
  }

  async submitRecord(body: string, visit: Visit = this.visit) {
    return this.saveDraft(await this.phone.editRecord(visit, { body }));
  }

  async submitRecordWithPhoto() {
    const draft = await this.phone.editRecord(this.visit, { body: 'photo' });
    return this.saveDraft(await this.phone.addPhoto(draft));
  }

  /** Stores a version of the visit's record as the nurse's other device would. */
  saveFromOtherDevice(body: string): void {
    const { id = 'other-id', version } = this.storedRecords[0] ?? {};
    this.server.saveRecord(
      { id, version, visitId: this.visit.id, status: 'submitted', body },
      NURSE_ID,
    );
  }
}

/** Switches to fake timers, which also keeps one test's retries out of the next. */
export async function startScenario(): Promise<Scenario> {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.clearAllTimers();
  const scenario = new Scenario();
  await scenario.restartApp(NURSE_ID);
  return scenario;
}
