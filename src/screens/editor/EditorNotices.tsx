import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitRecord } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { getTokyoDate } from '../../domain/calendar';
import {
  isEffectiveRecord,
  type EditRestriction,
} from '../../domain/visitRecord';
import { useToday } from '../../hooks/useNow';
import { describeErrorBody } from '../../i18n/errorMessages';
import { formatShortDate } from '../../i18n/formatters';
import { useStaffName } from '../../queries/staff';
import type { Draft } from '../../sync/drafts/draft';
import { UNSAVED_VERSION } from '../../sync/outbox/item';
import { HandoverBanner } from '../patients/HandoverBanner';

interface Props {
  draft: Draft;
  isRestored: boolean;
  restriction: EditRestriction | null;
  visitRecords: VisitRecord[];
}

/** What the user should know before writing. */
export function EditorNotices({
  draft: { recordId, authorId, visit, refusal, submittedAt, baseVersion },
  isRestored,
  restriction,
  visitRecords,
}: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const today = useToday();
  const visitDate = getTokyoDate(visit.start);
  const isLocked = visitRecords.some(
    ({ id, status }) => id === recordId && status === 'locked',
  );
  const otherRecord = visitRecords.find(
    record => record.authorId !== authorId && isEffectiveRecord(record),
  );
  const isFirstRecord = submittedAt === null && !otherRecord;
  // A nurse cannot read a colleague's draft, so only the visit's status reveals it.
  const isDraftedByOther =
    visit.status === 'inProgress' &&
    baseVersion === UNSAVED_VERSION &&
    !visitRecords.some(record => record.authorId === authorId);
  return (
    <>
      {refusal && (
        <Banner
          tone="danger"
          message={t('editor.notice.refused', {
            reason: describeErrorBody(refusal),
          })}
        />
      )}
      {restriction && (
        <Banner
          tone="danger"
          message={t('editor.notice.restricted', {
            reason: t(`editor.readOnly.${restriction}`),
          })}
        />
      )}
      {isLocked && !restriction && (
        <Banner tone="info" message={t('editor.notice.locked')} />
      )}
      {isRestored && !refusal && (
        <Banner tone="neutral" message={t('editor.notice.restored')} />
      )}
      {visit.status === 'cancelled' && (
        <Banner tone="info" message={t('editor.notice.cancelledVisit')} />
      )}
      {otherRecord && submittedAt === null && (
        <Banner
          tone="info"
          message={t('editor.notice.recordedByOther', {
            name: getStaffName(otherRecord.authorId),
          })}
        />
      )}
      {isFirstRecord && visitDate > today && (
        <Banner
          message={t('editor.notice.futureVisit', {
            date: formatShortDate(visitDate),
          })}
        />
      )}
      {isFirstRecord && visit.staffId !== authorId && (
        <Banner
          tone="info"
          message={t('editor.notice.assignedToOther', {
            name: getStaffName(visit.staffId),
          })}
        />
      )}
      {isDraftedByOther && (
        <Banner tone="info" message={t('editor.notice.draftedByOther')} />
      )}
      <HandoverBanner patientId={visit.patientId} excludedVisitId={visit.id} />
    </>
  );
}
