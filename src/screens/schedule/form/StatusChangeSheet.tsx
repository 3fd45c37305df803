import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showErrorToast } from '../../../components/toast';
import { joinParts } from '../../../i18n/formatters';
import { useFollowingVisits } from '../../../queries/visitSeries';
import { showSaveToast, type SaveEdit } from '../useVisitEdit';
import { formatVisitDateTimes } from '../visitText';
import { SeriesScopeChoice } from './SeriesScopeChoice';
import type { SeriesScope } from './visitFormValues';

interface Props {
  visit: Visit;
  saveEdit: SaveEdit;
  onClose(): void;
}

/** Cancels an open visit or restores a cancelled one, alone or with the rest of its series. */
export function StatusChangeSheet({
  visit,
  saveEdit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const followingVisits = useFollowingVisits(visit);
  const [scope, setScope] = useState<SeriesScope>('single');
  const action = visit.status === 'cancelled' ? 'restore' : 'cancel';

  function changeStatus(): void {
    onClose();
    saveEdit({
      original: visit,
      edited: {
        ...visit,
        status: action === 'cancel' ? 'cancelled' : 'planned',
      },
      followingVisits: scope === 'following' ? followingVisits : [],
    }).then(
      result => showSaveToast(result, t(`schedule.${action}.done`)),
      showErrorToast,
    );
  }

  return (
    <ConfirmSheet
      destructive={action === 'cancel'}
      title={t(`schedule.${action}.title`)}
      message={joinParts(visit.patientName, formatVisitDateTimes(visit))}
      confirmLabel={t(`schedule.${action}.confirm`)}
      cancelLabel={t('schedule.keep')}
      onConfirm={changeStatus}
      onCancel={onClose}
    >
      <SeriesScopeChoice
        followingVisits={followingVisits}
        scope={scope}
        onChange={setScope}
      />
    </ConfirmSheet>
  );
}
