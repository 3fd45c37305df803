import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { WrapRow } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryPlaceholder } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { showErrorToast, showToast } from '../../components/toast';
import { toEpochMs } from '../../domain/calendar';
import { isVisitOpen, toBatchItem } from '../../domain/schedule/visit';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/formatters';
import { useBatchUpdateVisits, usePatientVisits } from '../../queries/visits';

interface Props {
  patient: Pick<Patient, 'id' | 'name'>;
  onClose(): void;
}

/** Offers to cancel the open visits that have not started. Without any, it calls `onClose` and shows nothing. */
export function CancelFutureVisitsSheet({
  patient,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const visitsQuery = usePatientVisits(patient.id);
  const batchUpdate = useBatchUpdateVisits();
  const visits = (visitsQuery.data ?? []).filter(
    visit => isVisitOpen(visit) && toEpochMs(visit.start) >= nowMs,
  );
  const isFinished = !visitsQuery.isPartial && visits.length === 0;

  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isFinished) {
      close();
    }
  }, [isFinished]);

  function cancelVisits(): void {
    const items = visits.map(visit =>
      toBatchItem({ ...visit, status: 'cancelled' }),
    );
    // The sheet closes as the visits leave the list, which can be before `mutate`'s callbacks run.
    batchUpdate
      .mutateAsync(items)
      .then(
        () =>
          showToast(t('schedule.cancelFuture.done', { value: items.length })),
        showErrorToast,
      );
  }

  const title = t('schedule.cancelFuture.title');
  if (visitsQuery.isPartial && visitsQuery.error) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QueryPlaceholder query={visitsQuery} />
      </Sheet>
    );
  }
  if (visitsQuery.isPartial || isFinished) {
    return null;
  }
  return (
    <ConfirmSheet
      destructive
      title={title}
      message={t('schedule.cancelFuture.message', {
        name: patient.name,
        value: visits.length,
      })}
      confirmLabel={t('schedule.cancelFuture.confirm', {
        value: visits.length,
      })}
      cancelLabel={t('schedule.keep')}
      loading={batchUpdate.isPending}
      onConfirm={cancelVisits}
      onCancel={onClose}
    >
      <WrapRow>
        {visits.map(visit => (
          <Badge key={visit.id} label={formatDateTime(visit.start)} />
        ))}
      </WrapRow>
    </ConfirmSheet>
  );
}
