import type {
  ErrorBody,
  Patient,
  Photo,
  RecordInput,
  Visit,
  VisitInput,
  VisitRecord,
} from '../../api/schema.generated';
import { addMinutes, getTokyoDate } from '../../domain/calendar';

export interface Reply {
  status: number;
  body?: unknown;
}

export function createErrorReply(
  status: number,
  code: ErrorBody['code'],
  details?: Partial<ErrorBody>,
): Reply {
  return { status, body: { code, message: code, ...details } };
}

const createReply = (body: unknown): Reply => ({ status: 200, body });
const createConflict = (currentResource: unknown): Reply =>
  createErrorReply(409, 'stale_version', { currentResource });
const NOT_FOUND = createErrorReply(404, 'not_found');

/**
 * The part of the API that the sync code uses, with versions and idempotency keys. A token is its
 * staff member's id. The integration tests run the same code against the real server.
 */
export class FakeServer {
  readonly patients = new Map<string, Patient>();
  readonly visits = new Map<string, Visit>();
  readonly records = new Map<string, VisitRecord>();
  private readonly repliesByKey = new Map<string, string>();

  async handleRequest(request: Request): Promise<Reply> {
    const staffId = request.headers.get('Authorization')?.split(' ')[1] ?? '';
    const url = new URL(request.url);
    if (request.method === 'GET') {
      return this.read(url, staffId);
    }
    const key = request.headers.get('Idempotency-Key') ?? '';
    const reply =
      this.repliesByKey.get(key) ??
      JSON.stringify(await this.write(request, url.pathname, staffId));
    if (JSON.parse(reply).status < 300) {
      this.repliesByKey.set(key, reply);
    }
    return JSON.parse(reply);
  }

  saveRecord(input: RecordInput, authorId: string): Reply {
    const visit = this.visits.get(input.visitId);
    const stored = [...this.records.values()].find(
      record =>
        record.visitId === input.visitId && record.authorId === authorId,
    );
    if (!visit) {
      return NOT_FOUND;
    }
    if (stored?.version !== input.version) {
      return createConflict(stored);
    }
    const record = {
      billingEntries: [],
      startedAt: visit.start,
      ...input,
      patientId: visit.patientId,
      authorId,
      photos: stored?.photos ?? [],
      version: (stored?.version ?? 0) + 1,
    } as VisitRecord;
    this.records.set(record.id, record);
    return createReply(record);
  }

  private read({ pathname, searchParams }: URL, staffId: string): Reply {
    const [, collection, id = '', child] = pathname.split('/');
    const matches = (name: string, value: string) =>
      (searchParams.get(name) ?? value) === value;
    const records = [...this.records.values()];
    switch (child ?? (id ? `${collection}/id` : collection)) {
      case 'health':
        return createReply({ status: 'ok' });
      case 'me':
        return createReply({ id: staffId, agency: { billingFlags: [] } });
      case 'patients':
        return createReply({
          items: [...this.patients.values()].filter(patient =>
            patient.assignedStaffIds.includes(staffId),
          ),
        });
      case 'patients/id':
        return createReply(this.patients.get(id));
      case 'visits':
        return createReply({
          items: [...this.visits.values()].filter(
            visit =>
              matches('date', getTokyoDate(visit.start)) &&
              matches('staff', visit.staffId) &&
              matches('patient', visit.patientId),
          ),
        });
      case 'records':
        return createReply({
          items: records.filter(({ patientId }) => patientId === id),
        });
      default:
        return createReply({ items: [] });
    }
  }

  private async write(
    request: Request,
    pathname: string,
    staffId: string,
  ): Promise<Reply> {
    const [, collection, id = '', child] = pathname.split('/');
    if (child === 'photos') {
      const photoId = String((await request.formData()).get('id'));
      return this.addPhoto({ id: photoId, recordId: id, caption: '' } as Photo);
    }
    switch (`${request.method} ${collection}`) {
      case 'POST records':
      case 'PUT records':
        return this.saveRecord(await request.json(), staffId);
      case 'POST visits':
        return this.createVisits(await request.json());
      case 'PUT visits':
        return this.updateVisit(id, await request.json());
      default:
        return NOT_FOUND;
    }
  }

  private addPhoto(photo: Photo): Reply {
    const record = this.records.get(photo.recordId);
    record?.photos.push(photo);
    return record ? createReply(photo) : NOT_FOUND;
  }

  private createVisits({ repeatWeeks = 1, ...input }: VisitInput): Reply {
    const items = Array.from({ length: repeatWeeks }, (_, weekIndex) => ({
      ...input,
      id: weekIndex === 0 ? input.id : `visit-${this.visits.size + weekIndex}`,
      start: addMinutes(input.start, weekIndex * 7 * 24 * 60),
      status: 'planned',
      version: 1,
    })) as Visit[];
    items.forEach(visit => this.visits.set(visit.id, visit));
    return createReply({ items });
  }

  private updateVisit(id: string, changes: Partial<Visit>): Reply {
    const stored = this.visits.get(id)!;
    if (stored.version !== changes.version) {
      return createConflict(stored);
    }
    this.visits.set(id, { ...stored, ...changes, version: stored.version + 1 });
    return createReply(this.visits.get(id));
  }
}
