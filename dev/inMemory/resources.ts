import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type {
  ErrorBody,
  ErrorCode,
  FieldErrorCode,
} from '../../src/api/schema.generated';

interface Versioned {
  id: string;
  version: number;
  updatedAt: string;
}

export function createError(
  status: ContentfulStatusCode,
  code: ErrorCode,
  details: Partial<ErrorBody> = {},
): HTTPException {
  return new HTTPException(status, {
    res: Response.json({ code, message: code, ...details }),
  });
}

/** Throws 422 with the entries that hold an error code. */
export function rejectFieldErrors(
  candidates: Record<string, FieldErrorCode | false | undefined>,
): void {
  const entries = Object.entries(candidates).filter(
    (entry): entry is [string, FieldErrorCode] => Boolean(entry[1]),
  );
  if (entries.length > 0) {
    throw createError(422, 'validation_failed', {
      fieldErrors: Object.fromEntries(entries),
    });
  }
}

export function getResource<Resource>(
  table: Map<string, Resource>,
  id: string,
): Resource {
  const resource = table.get(id);
  if (!resource) {
    throw createError(404, 'not_found');
  }
  return resource;
}

export function insertResource<Resource extends Versioned>(
  table: Map<string, Resource>,
  fields: Omit<Resource, keyof Versioned> & { id?: string },
): Resource {
  const resource = {
    ...fields,
    id: fields.id ?? randomUUID(),
    version: 1,
    updatedAt: new Date().toISOString(),
  } as Resource;
  table.set(resource.id, resource);
  return resource;
}

/** Applies `changes`, or throws 409 when their `version` is not the stored one. */
export function updateResource<Resource extends Versioned>(
  stored: Resource,
  changes: Partial<Resource>,
): Resource {
  if (changes.version !== stored.version) {
    throw createError(409, 'stale_version', { currentResource: stored });
  }
  return Object.assign(stored, changes, {
    id: stored.id,
    version: stored.version + 1,
    updatedAt: new Date().toISOString(),
  });
}
