import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { LIMITS } from '../../src/api/constraints.generated';
import type {
  Visit,
  VisitBatchUpdate,
  VisitInput,
  VisitUpdate,
} from '../../src/api/schema.generated';
import {
  addMinutes,
  DAYS_PER_WEEK,
  getTokyoDate,
  MINUTES_PER_DAY,
  toEpochMs,
} from '../../src/domain/calendar';
import { isEffectiveRecord } from '../../src/domain/visitRecord';
import { listRecords } from './recordRoutes';
import {
  getResource,
  insertResource,
  rejectFieldErrors,
  updateResource,
} from './resources';
import type { Store } from './store';

export function listVisits(
  store: Store,
  {
    date,
    from = date,
    to = date,
    staff,
    patient,
    series,
  }: Record<string, string | undefined>,
): Visit[] {
  return [...store.visits.values()]
    .filter(
      visit =>
        (!from || getTokyoDate(visit.start) >= from) &&
        (!to || getTokyoDate(visit.start) <= to) &&
        (!staff || visit.staffId === staff) &&
        (!patient || visit.patientId === patient) &&
        (!series || visit.seriesId === series),
    )
    .sort((first, second) => toEpochMs(first.start) - toEpochMs(second.start));
}

function validateLimits({
  durationMin,
  repeatWeeks = 1,
}: Pick<VisitInput, 'durationMin' | 'repeatWeeks'>): void {
  const checkRange = (
    value: number,
    { minimum, maximum }: { minimum: number; maximum: number },
  ): false | 'out_of_range' =>
    (value < minimum || value > maximum) && 'out_of_range';
  rejectFieldErrors({
    durationMin: checkRange(durationMin, LIMITS.VisitInput.durationMin),
    repeatWeeks: checkRange(repeatWeeks, LIMITS.VisitInput.repeatWeeks),
  });
}

export function createVisitRoutes(store: Store): Hono {
  /** Only a correction, which sends `status: 'recorded'`, changes the duration or type of a recorded visit. */
  function updateVisit(id: string, input: VisitUpdate): Visit {
    validateLimits(input);
    const stored = getResource(store.visits, id);
    const records = listRecords(store, { visitId: id }).filter(
      isEffectiveRecord,
    );
    const changesDuration = input.durationMin !== stored.durationMin;
    const changesType = input.visitType !== stored.visitType;
    // A stale version takes precedence over a field error.
    if (
      records.length > 0 &&
      input.status !== 'recorded' &&
      input.version === stored.version
    ) {
      rejectFieldErrors({
        durationMin: changesDuration && 'visit_recorded',
        visitType: changesType && 'visit_recorded',
      });
    }
    const visit = updateResource(stored, {
      ...input,
      status:
        stored.status === 'recorded'
          ? 'recorded'
          : (input.status ?? stored.status),
    });
    if (changesDuration || changesType) {
      for (const record of records) {
        updateResource(record, {
          version: record.version,
          status: 'submitted',
          visitType: visit.visitType,
        });
      }
    }
    return visit;
  }

  return new Hono()
    .get('/visits', context =>
      context.json({ items: listVisits(store, context.req.query()) }),
    )
    .post('/visits', async context => {
      const {
        id,
        repeatWeeks = 1,
        ...input
      } = await context.req.json<VisitInput>();
      validateLimits({ ...input, repeatWeeks });
      const seriesId = repeatWeeks > 1 ? randomUUID() : null;
      const items = Array.from({ length: repeatWeeks }, (_, weekIndex) =>
        insertResource(store.visits, {
          ...input,
          id: weekIndex === 0 ? id : undefined,
          agencyId: store.profile.agencyId,
          patientName: getResource(store.patients, input.patientId).name,
          start: addMinutes(
            input.start,
            weekIndex * DAYS_PER_WEEK * MINUTES_PER_DAY,
          ),
          status: 'planned',
          seriesId,
        }),
      );
      return context.json({ items }, 201);
    })
    .post('/visits/batch-updates', async context => {
      const { items } = await context.req.json<VisitBatchUpdate>();
      return context.json({
        items: items.map(item => updateVisit(item.id, item)),
      });
    })
    .get('/visits/:id', context =>
      context.json(getResource(store.visits, context.req.param('id'))),
    )
    .put('/visits/:id', async context =>
      context.json(
        updateVisit(context.req.param('id'), await context.req.json()),
      ),
    );
}
