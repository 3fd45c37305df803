import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type {
  BillingEntry,
  RecordInput,
  VisitRecord,
} from '../../src/api/schema.generated';
import { createBillingFacts } from '../../src/domain/billing/facts';
import {
  getTokyoDate,
  toEpochMs,
  toIsoString,
} from '../../src/domain/calendar';
import { validateVitals } from '../../src/domain/vitals';
import {
  getResource,
  insertResource,
  rejectFieldErrors,
  updateResource,
} from './resources';
import { BILLING_CODES, type Store } from './store';

const codesById = new Map(BILLING_CODES.map(code => [code.code, code]));

/** Returns the records whose fields equal those of `filter`, newest first. */
export function listRecords(
  store: Store,
  filter: { patientId?: string; visitId?: string },
): VisitRecord[] {
  return [...store.records.values()]
    .filter(
      ({ patientId, visitId }) =>
        patientId === (filter.patientId ?? patientId) &&
        visitId === (filter.visitId ?? visitId),
    )
    .sort(
      (first, second) =>
        toEpochMs(second.startedAt) - toEpochMs(first.startedAt),
    );
}

function createEntries(
  recordId: string,
  { billingEntries = [] }: RecordInput,
): BillingEntry[] {
  return billingEntries.map(({ code, quantity }) => {
    const { amount, unit } = getResource(codesById, code);
    return {
      id: randomUUID(),
      recordId,
      code,
      quantity,
      amount,
      unit,
      state: 'entered',
    };
  });
}

export function createRecordRoutes(store: Store): Hono {
  const { profile, records } = store;

  /** Inserts the record when `stored` is undefined, and derives its visit's status. */
  function saveRecord(input: RecordInput, stored?: VisitRecord): VisitRecord {
    const vitalErrors = Object.entries(validateVitals(input.vitals ?? {}));
    rejectFieldErrors(
      Object.fromEntries(
        vitalErrors.map(([name, code]) => [`vitals.${name}`, code]),
      ),
    );
    const visit = getResource(store.visits, input.visitId);
    const id = stored?.id ?? input.id ?? randomUUID();
    const isDraft = input.status === 'draft';
    const fields = {
      startedAt: visit.start,
      endedAt: null,
      vitals: {},
      body: '',
      handoverNote: '',
      templateIds: [],
      ...input,
      id,
      patientId: visit.patientId,
      authorId: profile.id,
      editorId: profile.id,
      visitType: visit.visitType,
      billingEntries: createEntries(id, input),
      billingFacts: isDraft
        ? null
        : createBillingFacts(
            getResource(store.patients, visit.patientId),
            profile,
            profile.agency,
          ),
      submittedAt: isDraft
        ? null
        : (stored?.submittedAt ?? toIsoString(Date.now())),
    };
    const record = stored
      ? updateResource(stored, fields)
      : insertResource(records, { ...fields, photos: [], voiding: null });
    if (visit.status !== 'cancelled') {
      visit.status = isDraft ? 'inProgress' : 'recorded';
    }
    return record;
  }

  return new Hono()
    .get('/patients/:id/records', context => {
      const { from = '' } = context.req.query();
      const items = listRecords(store, { patientId: context.req.param('id') });
      return context.json({
        items: items.filter(record => getTokyoDate(record.startedAt) >= from),
      });
    })
    .get('/visits/:id/records', context =>
      context.json({
        items: listRecords(store, { visitId: context.req.param('id') }),
      }),
    )
    .post('/records', async context =>
      context.json(saveRecord(await context.req.json()), 201),
    )
    .get('/records/:id', context =>
      context.json(getResource(records, context.req.param('id'))),
    )
    .put('/records/:id', async context =>
      context.json(
        saveRecord(
          await context.req.json(),
          getResource(records, context.req.param('id')),
        ),
      ),
    );
}
