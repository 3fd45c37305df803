import { Hono } from 'hono';
import type {
  BilledRecord,
  BillingHistory,
  ConfirmationInput,
  ConfirmationResult,
} from '../../src/api/schema.generated';
import {
  getMonth,
  getMonthEnd,
  getTokyoDate,
  getWeekStart,
} from '../../src/domain/calendar';
import { listRecords } from './recordRoutes';
import { getResource } from './resources';
import { BILLING_CODES, type Store } from './store';

function getBillingHistory(
  store: Store,
  month: string = '',
  patientId?: string,
): BillingHistory {
  const billedRecords = listRecords(store, { patientId }).flatMap(
    ({ billingFacts, ...record }): BilledRecord[] => {
      const visit = getResource(store.visits, record.visitId);
      return billingFacts
        ? [
            {
              ...record,
              billingFacts,
              visitStatus: visit.status,
              plannedMinutes: visit.durationMin,
            },
          ]
        : [];
    },
  );
  const isBeforeRange = (record: BilledRecord): boolean =>
    getTokyoDate(record.startedAt) < getWeekStart(`${month}-01`);
  return {
    items: billedRecords
      .filter(
        record =>
          !isBeforeRange(record) &&
          getTokyoDate(record.startedAt) <= getMonthEnd(month),
      )
      .reverse(),
    previousStartedAt: billedRecords.find(isBeforeRange)?.startedAt ?? null,
  };
}

export function createBillingRoutes(store: Store): Hono {
  return new Hono()
    .get('/billing-codes', context => {
      const { revision = store.profile.agency.feeRevision } =
        context.req.query();
      return context.json({
        items: BILLING_CODES.filter(code => code.revision === revision),
      });
    })
    .get('/patients/:id/billing-history', context =>
      context.json(
        getBillingHistory(
          store,
          context.req.query('month'),
          context.req.param('id'),
        ),
      ),
    )
    .get('/records', context =>
      context.json({
        items: getBillingHistory(store, context.req.query('month')).items,
      }),
    )
    .get('/billing/unconfirmed-counts', context => {
      const months = listRecords(store, {})
        .filter(record => record.status === 'submitted')
        .map(record => getMonth(getTokyoDate(record.startedAt)));
      const items = [...new Set(months)].sort().map(month => ({
        month,
        recordCount: months.filter(other => other === month).length,
      }));
      return context.json({ items });
    })
    .post('/billing/confirmations', async context => {
      const { records } = await context.req.json<ConfirmationInput>();
      const result: ConfirmationResult = { confirmedIds: [], skippedIds: [] };
      for (const { id, version } of records) {
        const record = getResource(store.records, id);
        if (record.version === version) {
          record.status = 'locked';
          result.confirmedIds.push(id);
        } else {
          result.skippedIds.push(id);
        }
      }
      return context.json(result);
    });
}
