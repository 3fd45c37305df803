/** The queries that the cache fills ahead of need, and the key format of every query. */
import type { ApiClient } from '../../api/client';
import { getData, listAllPages } from '../../api/responses';
import type {
  BillingCode,
  BillingHistory,
  Patient,
  Profile,
  Staff,
  Template,
  Visit,
  VisitRecord,
} from '../../api/schema.generated';
import { addDays, getTokyoDate } from '../../domain/calendar';
import type { Clock } from '../../services/types';

export const RECENT_RECORD_DAY_COUNT = 90;

export type ResourceType =
  'agency' | 'staff' | 'patient' | 'visit' | 'record' | 'template';

/**
 * A live event invalidates every query whose key starts with its resource type. A key whose
 * parameters hold a `patientId` is left alone by events about other patients. Sent writes are
 * copied into the `visit` and `record` queries named `list` (arrays) and `pages` (infinite lists).
 */
export type ResourceKey = readonly [
  type: ResourceType,
  name: string,
  parameters?: { patientId?: string; [name: string]: unknown },
];

export interface QueryDefinition<Data = unknown> {
  queryKey: ResourceKey;
  queryFn(): Promise<Data>;
}

export interface DayVisits {
  date: string;
  visits: Visit[];
}

export class CachedQueries {
  constructor(
    private readonly api: ApiClient,
    private readonly clock: Clock,
    readonly staffId: string,
  ) {}

  readonly profile: QueryDefinition<Profile> = {
    queryKey: ['staff', 'profile'],
    queryFn: () => getData(this.api.GET('/me')),
  };

  readonly staff: QueryDefinition<Staff[]> = {
    queryKey: ['staff', 'list'],
    queryFn: async () => (await getData(this.api.GET('/staff'))).items,
  };

  readonly templates: QueryDefinition<Template[]> = {
    queryKey: ['template', 'list'],
    queryFn: async () => (await getData(this.api.GET('/templates'))).items,
  };

  readonly billingCodes: QueryDefinition<BillingCode[]> = {
    queryKey: ['agency', 'billingCodes'],
    queryFn: async () => (await getData(this.api.GET('/billing-codes'))).items,
  };

  readonly assignedPatients: QueryDefinition<Patient[]> = {
    queryKey: ['patient', 'assigned'],
    queryFn: () =>
      listAllPages(page =>
        this.api.GET('/patients', {
          params: { query: { assigned: true, ...page } },
        }),
      ),
  };

  /** The key has no date, so the list outlives midnight offline; `date` says which day it is. */
  readonly ownDayVisits: QueryDefinition<DayVisits> = {
    queryKey: ['visit', 'ownDay'],
    queryFn: async () => {
      const date = this.getToday();
      const visits = await this.listVisits({ date, staff: this.staffId });
      return { date, visits };
    },
  };

  getPatientQuery(patientId: string): QueryDefinition<Patient> {
    const params = { path: { id: patientId } };
    return {
      queryKey: ['patient', 'detail', { patientId }],
      queryFn: () => getData(this.api.GET('/patients/{id}', { params })),
    };
  }

  /** Starts where the recent records do, since editing a record needs its visit. */
  getPatientVisitsQuery(patientId: string): QueryDefinition<Visit[]> {
    return {
      queryKey: ['visit', 'list', { patientId }],
      queryFn: () =>
        this.listVisits({
          patient: patientId,
          from: this.getFirstRecentDate(),
        }),
    };
  }

  getRecentRecordsQuery(patientId: string): QueryDefinition<VisitRecord[]> {
    return {
      queryKey: ['record', 'list', { patientId }],
      queryFn: () => {
        const from = this.getFirstRecentDate();
        return listAllPages(page =>
          this.api.GET('/patients/{id}/records', {
            params: { path: { id: patientId }, query: { from, ...page } },
          }),
        );
      },
    };
  }

  getBillingHistoryQuery(
    patientId: string,
    month: string,
  ): QueryDefinition<BillingHistory> {
    const params = { path: { id: patientId }, query: { month } };
    return {
      queryKey: ['record', 'billingHistory', { patientId, month }],
      queryFn: () =>
        getData(this.api.GET('/patients/{id}/billing-history', { params })),
    };
  }

  listVisits(filter: {
    date?: string;
    from?: string;
    to?: string;
    staff?: string;
    patient?: string;
  }): Promise<Visit[]> {
    return listAllPages(page =>
      this.api.GET('/visits', { params: { query: { ...filter, ...page } } }),
    );
  }

  getToday(): string {
    return getTokyoDate(this.clock.getTime());
  }

  private getFirstRecentDate(): string {
    return addDays(this.getToday(), 1 - RECENT_RECORD_DAY_COUNT);
  }
}
