import { ApiError, StorageError, UnreachableError } from '../api/errors';
import type { FieldErrorCode } from '../api/schema.generated';
import { i18n } from '.';

/** Returns what to tell the user about any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    const [fieldErrorCode] = Object.values(error.body.fieldErrors ?? {});
    return fieldErrorCode
      ? describeFieldError(fieldErrorCode)
      : i18n.t(`common.error.${error.body.code}`);
  }
  if (error instanceof UnreachableError) {
    return i18n.t('common.error.unreachable');
  }
  if (error instanceof StorageError) {
    return i18n.t('common.error.storage');
  }
  return i18n.t('common.error.unexpected');
}

export function describeFieldError(code: FieldErrorCode): string {
  return i18n.t(`common.fieldError.${code}`);
}
