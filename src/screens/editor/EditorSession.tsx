import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient, VisitRecord } from '../../api/schema.generated';
import { showToast } from '../../components/toast';
import {
  validateSubmission,
  type RecordContent,
} from '../../domain/recordContent';
import { getEditRestriction } from '../../domain/visitRecord';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useRecentRecords, useVisitRecords } from '../../queries/records';
import { useProfile } from '../../queries/session';
import { useVisit } from '../../queries/visits';
import {
  clearVoidedConflict,
  getConflictingRecord,
  resolveConflict,
} from '../../sync/drafts/draft';
import type { OpenedDraft } from '../../sync/drafts/recordWriter';
import { ConflictView } from './conflict/ConflictView';
import { EditorForm } from './EditorForm';
import { EditorNotices } from './EditorNotices';
import { ReadOnlyView } from './ReadOnlyView';
import { useEditorSession } from './useEditorSession';

interface Props {
  patient: Patient;
  opened: OpenedDraft;
}

/** Shows the form, the conflict view, or why the record cannot be edited. */
export function EditorSession({ patient, opened }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const session = useEditorSession(opened.draft);
  const visit =
    useLastDefined(useVisit(session.draft.visit.id).data) ??
    session.draft.visit;
  const { data: visitRecords = [] } = useVisitRecords(patient.id, visit.id);
  const { data: recentRecords = [] } = useRecentRecords(patient.id);
  const draft = clearVoidedConflict({ ...session.draft, visit }, recentRecords);

  const conflictingRecord = getConflictingRecord(draft);
  const recordId = conflictingRecord?.id ?? draft.recordId;
  // Only the patient's list holds voided records.
  const record =
    [...visitRecords, ...recentRecords].find(({ id }) => id === recordId) ??
    conflictingRecord;
  const restriction = record ? getEditRestriction(record, profile) : null;
  // A record that is locked while the form is open gets a notice, so that typing is not interrupted.
  const [wasRestrictedOnOpen] = useState(restriction !== null);

  function submitChoices(stored: VisitRecord, content: RecordContent): void {
    const resolvedDraft = resolveConflict(draft, stored, content);
    const errors = validateSubmission(content, visit.status === 'cancelled');
    if (Object.keys(errors).length === 0) {
      void session.saveRecord(resolvedDraft, 'submitted');
    } else {
      showToast(t('common.error.validation_failed'), 'warning');
      void session.replaceDraft(resolvedDraft);
    }
  }

  if (restriction && (wasRestrictedOnOpen || draft.refusal)) {
    return (
      <ReadOnlyView
        patient={patient}
        recordId={recordId}
        restriction={restriction}
        draft={draft}
        hasUnsentChanges={opened.origin === 'draft' || session.revision > 0}
        onDiscard={session.discardDraft}
      />
    );
  }
  if (conflictingRecord) {
    return (
      <ConflictView
        key={session.revision}
        patientName={patient.name}
        localContent={draft.content}
        localSavedAt={draft.savedAt}
        savedRecord={conflictingRecord}
        isSending={session.savingStatus !== undefined}
        onMerge={content => {
          showToast(t('editor.conflict.merged'), 'info');
          void session.replaceDraft(
            resolveConflict(draft, conflictingRecord, content),
          );
        }}
        onSubmit={content => submitChoices(conflictingRecord, content)}
      />
    );
  }
  return (
    <EditorForm
      key={session.revision}
      session={session}
      draft={draft}
      patient={patient}
      record={record}
      notices={
        <EditorNotices
          draft={draft}
          isRestored={opened.origin === 'draft' && session.revision === 0}
          restriction={restriction}
          visitRecords={visitRecords}
        />
      }
    />
  );
}
