import { ApiError, isTransientError } from '../../api/errors';
import { MINUTE_MS } from '../../domain/calendar';
import { i18n } from '../../i18n';
import { describeError } from '../../i18n/errorMessages';
import { joinParts } from '../../i18n/formatters';
import type { OutboxEntry } from '../../sync/outbox/summary';

/** 山田 花子さんの記録・写真1枚 */
export function formatEntryTitle(entry: OutboxEntry): string {
  const { visit, hasVisitWrite, hasRecordWrite, photoCount } = entry;
  return i18n.t('sync.outbox.entry', {
    patientName: visit.patientName,
    content: joinParts(
      hasVisitWrite && i18n.t('sync.outbox.visit'),
      hasRecordWrite && i18n.t('sync.outbox.record'),
      photoCount === 1 && i18n.t('sync.outbox.photo'),
      photoCount > 1 && i18n.t('sync.outbox.photos', { value: photoCount }),
    ),
  });
}

/** Returns why the entry is not sent yet; undefined before its first failure. */
export function describeFailure({
  lastError,
  attentionItem,
}: OutboxEntry): string | undefined {
  if (!lastError) {
    return undefined;
  }
  const error =
    lastError.type === 'response' &&
    new ApiError(lastError.status, lastError.body);
  if (error && !isTransientError(error)) {
    return error.body.code === 'stale_version'
      ? i18n.t('sync.failure.conflict')
      : describeError(error);
  }
  if (attentionItem) {
    return i18n.t('sync.failure.upload');
  }
  const cause = lastError.type === 'response' ? 'server' : lastError.type;
  return i18n.t(`sync.failure.${cause}`);
}

/** 2分後に再送 */
export function formatRetryDelay(delayMs: number): string {
  return delayMs > MINUTE_MS
    ? i18n.t('sync.outbox.retryInMinutes', {
        value: Math.round(delayMs / MINUTE_MS),
      })
    : i18n.t('sync.outbox.retryInSeconds', {
        value: Math.max(1, Math.ceil(delayMs / 1000)),
      });
}
