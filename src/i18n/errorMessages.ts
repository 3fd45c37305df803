import { ApiError, StorageError, UnreachableError } from '../api/errors';
import type { ErrorBody, FieldErrorCode } from '../api/schema.generated';
import { i18n } from '.';

/** Returns what to tell the user about any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return describeErrorBody(error.body);
  }
  if (error instanceof UnreachableError) {
    return i18n.t('common.error.unreachable');
  }
  if (error instanceof StorageError) {
    return i18n.t('common.error.storage');
  }
  return i18n.t('common.error.unexpected');
}

/** Describes the first field error, or else the error's code. */
export function describeErrorBody({
  code,
  fieldErrors = {},
}: ErrorBody): string {
  const [fieldErrorCode] = Object.values(fieldErrors);
  return fieldErrorCode
    ? describeFieldError(fieldErrorCode)
    : i18n.t(`common.error.${code}`);
}

export function describeFieldError(code: FieldErrorCode): string {
  return i18n.t(`common.fieldError.${code}`);
}
