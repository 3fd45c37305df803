import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { QueryScreen } from '../../../components/QueryScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getTokyoDate } from '../../../domain/calendar';
import { isVisitOpen } from '../../../domain/schedule/visit';
import { formatShortDate } from '../../../i18n/formatters';
import { useVisit, useVisitRefusal } from '../../../queries/visits';
import { useVisitEdit } from '../useVisitEdit';
import { VisitStatusBadge } from '../VisitStatusBadge';
import { ClosedVisitView } from './ClosedVisitView';
import { EditVisitForm } from './EditVisitForm';
import { QueuedConflictView, RefusalNotice } from './RefusedWrite';
import { StatusChangeSheet } from './StatusChangeSheet';
import { VisitCorrectionSheet } from './VisitCorrectionSheet';

/** Chooses the view that fits the visit's state. */
export function ExistingVisit({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visitQuery = useVisit(visitId);
  const visit = visitQuery.data;
  const refusal = useVisitRefusal(visitId);
  // A conflict that this screen's own save causes goes to `conflictSheet`, which keeps the form's input.
  const [refusalOnOpen] = useState(refusal);
  // A refused new visit blocks its queued record, which already makes it look recorded. Saving
  // removes the refusal before the form closes.
  const blocksRecord = (refusal ?? refusalOnOpen)?.isDiscardable === false;
  const { saveEdit, conflictSheet } = useVisitEdit();
  const [statusSheetVisit, setStatusSheetVisit] = useState<Visit>();
  const [correctionSheetVisit, setCorrectionSheetVisit] = useState<Visit>();

  function renderView(): ReactElement {
    if (refusalOnOpen && refusal?.storedVisit) {
      return (
        <QueuedConflictView
          visit={refusal.visit}
          storedVisit={refusal.storedVisit}
          saveEdit={saveEdit}
        />
      );
    }
    if (!visit) {
      return (
        <QueryScreen title={t('schedule.form.viewTitle')} query={visitQuery} />
      );
    }
    const header = (
      <ScreenHeader
        title={visit.patientName}
        subtitle={formatShortDate(getTokyoDate(visit.start))}
        trailing={<VisitStatusBadge status={visit.status} />}
        onBack={navigation.goBack}
      />
    );
    const notice = refusal && <RefusalNotice refusal={refusal} />;
    const viewProps = { visit, header, notice };
    const openStatusSheet = (): void => setStatusSheetVisit(visit);
    return isVisitOpen(visit) || blocksRecord ? (
      <EditVisitForm
        {...viewProps}
        saveEdit={saveEdit}
        onCancelVisit={isVisitOpen(visit) ? openStatusSheet : undefined}
      />
    ) : (
      <ClosedVisitView
        {...viewProps}
        onRestore={openStatusSheet}
        onCorrect={() => setCorrectionSheetVisit(visit)}
      />
    );
  }

  return (
    <>
      {renderView()}
      {statusSheetVisit && (
        <StatusChangeSheet
          visit={statusSheetVisit}
          saveEdit={saveEdit}
          onClose={() => setStatusSheetVisit(undefined)}
        />
      )}
      {correctionSheetVisit && (
        <VisitCorrectionSheet
          visit={correctionSheetVisit}
          saveEdit={saveEdit}
          onClose={() => setCorrectionSheetVisit(undefined)}
        />
      )}
      {conflictSheet}
    </>
  );
}
