/** The nurses' work in the fault test, and the comparison of what was accepted with what is stored. */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Member } from '../../dev/client/accounts';
import { StorageError } from '../../src/api/errors';
import { listAllPages } from '../../src/api/responses';
import type { Patient, Visit } from '../../src/api/schema.generated';
import { addDays, createInstant } from '../../src/domain/calendar';
import { overlayVisits } from '../../src/sync/outbox/overlay';
import type { TestPhone } from '../../src/sync/testSupport/testPhone';
import { editValidRecord } from './nodePhone';
import { getToday } from './time';

const RESTART_POLL_INTERVAL_MS = 10;

/** By resource: how many writes it received, and the content of the last. */
type Ledger = Map<string, { writeCount: number; content: string }>;

/** A linear congruential generator of numbers from 0 up to 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

export class Workload {
  writeCount = 0;
  refusalCount = 0;
  private readonly expected: Ledger = new Map();

  /** Creates a visit, moves it, and saves its record several times, as a nurse would from the cache. */
  async workOnVisit(
    phone: TestPhone,
    patient: Patient,
    getRandom: () => number,
  ) {
    const chooseCount = (maxCount: number) =>
      Math.floor(getRandom() * (maxCount + 1));
    const visitId = await this.createVisit(
      phone,
      patient,
      getRandom() < 0.05 ? 4 : 1,
    );
    const findVisit = () => {
      const { cache, queries } = phone.account;
      const visits = cache.readData(queries.getPatientVisitsQuery(patient.id));
      return overlayVisits(visits!, phone.work.items).find(
        ({ id }) => id === visitId,
      )!;
    };
    for (let count = chooseCount(2); count > 0; count--) {
      await this.runWrite(phone, () =>
        phone.account.visitWriter.updateVisit(findVisit(), {
          durationMin: 20 + count,
        }),
      );
      this.addWrite(`visit/${visitId}`, String(20 + count));
    }
    for (let count = chooseCount(1); count > 0; count--) {
      await this.saveRecord(phone, findVisit, 'draft', getRandom() < 0.2);
    }
    for (let count = 1 + chooseCount(2); count > 0; count--) {
      await this.saveRecord(phone, findVisit, 'submitted', getRandom() < 0.2);
    }
  }

  /** Counts the accepted writes that the server lacks, and the stored writes that nobody made. */
  async compareWithServer(admin: Member, patients: Patient[]) {
    const actual = await readLedger(admin, patients);
    let lostCount = 0;
    let duplicateCount = 0;
    for (const key of new Set([...this.expected.keys(), ...actual.keys()])) {
      const difference =
        (actual.get(key)?.writeCount ?? 0) -
        (this.expected.get(key)?.writeCount ?? 0);
      const isContentLost =
        difference === 0 &&
        actual.get(key)?.content !== this.expected.get(key)?.content;
      lostCount += Math.max(-difference, Number(isContentLost));
      duplicateCount += Math.max(difference, 0);
    }
    return { lostCount, duplicateCount };
  }

  private async createVisit(
    phone: TestPhone,
    patient: Patient,
    repeatWeeks: number,
  ) {
    const input = {
      id: randomUUID(),
      patientId: patient.id,
      staffId: patient.assignedStaffIds[0]!,
      // Tomorrow stays in the cache when the test runs across midnight.
      start: createInstant(addDays(getToday(), 1), 10 * 60),
      durationMin: 60,
      visitType: 'regular' as const,
      repeatWeeks,
    };
    await this.runWrite(phone, () =>
      phone.account.visitWriter.createVisit(input, patient.name),
    );
    this.addWrite(`visit/${input.id}`, '60');
    if (repeatWeeks > 1) {
      this.expected.set(`series/${input.id}`, {
        writeCount: repeatWeeks - 1,
        content: '',
      });
    }
    return input.id;
  }

  private async saveRecord(
    phone: TestPhone,
    findVisit: () => Visit,
    status: 'draft' | 'submitted',
    addsPhoto: boolean,
  ) {
    const body = `記録 ${randomUUID()}`;
    const { draft } = await this.runWrite(phone, async () => {
      const { recordWriter, photoStore } = phone.account;
      const opened = await editValidRecord(phone, findVisit(), body);
      const photos = addsPhoto
        ? [...opened.photos, await photoStore.importPhoto('file:///capture')]
        : opened.photos;
      const edited = { ...opened, photos };
      return {
        ...(await recordWriter.saveRecord(edited, status)),
        draft: edited,
      };
    });
    this.addWrite(`record/${draft.visit.id}`, body);
    if (addsPhoto) {
      this.addWrite(`photo/${draft.photos.at(-1)!.id}`, draft.visit.id);
    }
  }

  /** Repeats `write` until the app accepts it. A killed app rejects it and stores nothing. */
  private async runWrite<Outcome extends { type: string }>(
    phone: TestPhone,
    write: () => Promise<Outcome>,
  ): Promise<Outcome> {
    for (;;) {
      try {
        if (phone.session.state.getValue().status === 'signedIn') {
          const outcome = await write();
          this.refusalCount += Number(
            !['sent', 'queued'].includes(outcome.type),
          );
          return outcome;
        }
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
      }
      await sleep(RESTART_POLL_INTERVAL_MS);
    }
  }

  private addWrite(key: string, content: string) {
    this.writeCount += 1;
    addToLedger(this.expected, key, 1, content);
  }
}

function addToLedger(
  ledger: Ledger,
  key: string,
  count: number,
  content: string,
) {
  const writeCount = (ledger.get(key)?.writeCount ?? 0) + count;
  ledger.set(key, { writeCount, content });
}

/** Each applied write increments a version, so a version is a count of writes. */
async function readLedger(
  { api }: Member,
  patients: Patient[],
): Promise<Ledger> {
  const ledger: Ledger = new Map();
  for (const { id } of patients) {
    const visits = await listAllPages(page =>
      api.GET('/visits', { params: { query: { patient: id, ...page } } }),
    );
    for (const visit of visits) {
      const firstVisit =
        visit.seriesId &&
        visits.find(({ seriesId }) => seriesId === visit.seriesId);
      if (firstVisit && firstVisit !== visit) {
        addToLedger(ledger, `series/${firstVisit.id}`, 1, '');
      } else {
        addToLedger(
          ledger,
          `visit/${visit.id}`,
          visit.version,
          String(visit.durationMin),
        );
      }
    }
    const records = await listAllPages(page =>
      api.GET('/patients/{id}/records', {
        params: { path: { id }, query: page },
      }),
    );
    for (const { visitId, version, body, photos } of records) {
      addToLedger(ledger, `record/${visitId}`, version, body);
      photos.forEach(photo =>
        addToLedger(ledger, `photo/${photo.id}`, 1, visitId),
      );
    }
  }
  return ledger;
}
