import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import { StyleSheet, View } from 'react-native';
import type { Patient, VisitRecord } from '../../api/schema.generated';
import { Screen } from '../../components/Screen';
import { toEpochMs } from '../../domain/calendar';
import { validateSubmission } from '../../domain/recordContent';
import { isEffectiveRecord } from '../../domain/visitRecord';
import { getLatestVitals } from '../../domain/vitalInput';
import { useRecentRecords } from '../../queries/records';
import type { Draft } from '../../sync/drafts/draft';
import { BillingField } from './BillingField';
import { EditorActions } from './EditorActions';
import { EditorLayout, type EditorLayoutHandle } from './EditorLayout';
import { NotesSection } from './notes/NotesSection';
import { PhotosField } from './PhotosField';
import { TimesCard } from './TimesCard';
import { RefusedFieldsContext, type EditorValues } from './useContentField';
import type { Session } from './useEditorSession';
import { VitalsCard } from './vitals/VitalsCard';

interface Props {
  session: Session;
  /** Its content is read once, so a refetch never replaces what was entered. */
  draft: Draft;
  patient: Patient;
  /** The stored record, when there is one. */
  record: VisitRecord | undefined;
  notices: ReactNode;
}

/** Returns the patient's records from before the draft's visit, newest first. */
function useEarlierRecords({ visit, content }: Draft): VisitRecord[] {
  const { data: records = [] } = useRecentRecords(visit.patientId);
  return records.filter(
    record =>
      isEffectiveRecord(record) &&
      record.visitId !== visit.id &&
      toEpochMs(record.startedAt) <= toEpochMs(content.startedAt),
  );
}

/** Subscribes to no form state itself: each section subscribes to its own fields. */
export function EditorForm({
  session,
  draft,
  patient,
  record,
  notices,
}: Props): ReactElement {
  const { visit } = draft;
  const history = useEarlierRecords(draft);
  const layoutRef = useRef<EditorLayoutHandle>(null);
  const [initialValues] = useState({
    ...draft.content,
    photos: draft.photos,
    hasDefaultTimes: draft.hasDefaultTimes,
  });
  const [failureCount, setFailureCount] = useState(draft.refusal ? 1 : 0);
  const [isImporting, setIsImporting] = useState(false);

  function createDraft({
    photos,
    hasDefaultTimes,
    ...content
  }: EditorValues): Draft {
    return { ...draft, content, photos, hasDefaultTimes, refusal: undefined };
  }

  const sections = {
    vitals: (
      <>
        {notices}
        <TimesCard
          visit={visit}
          initialVisit={session.draft.visit}
          isSubmitted={draft.submittedAt !== null}
        />
        <VitalsCard
          previousVitals={getLatestVitals(history)}
          onComplete={() => layoutRef.current?.jumpToSection('notes')}
        />
      </>
    ),
    notes: <NotesSection history={history} />,
    photos: <PhotosField onImportingChange={setIsImporting} />,
    billing: <BillingField visit={visit} patient={patient} record={record} />,
  };

  return (
    <Form<EditorValues>
      initialValues={initialValues}
      subscription={{}}
      validate={values =>
        validateSubmission(values, visit.status === 'cancelled')
      }
      onSubmit={values => session.saveRecord(createDraft(values), 'submitted')}
      render={() => (
        <Screen>
          <View style={[styles.page, session.savingStatus && styles.frozen]}>
            <RefusedFieldsContext value={draft.refusal?.fieldErrors}>
              <EditorLayout
                ref={layoutRef}
                visit={visit}
                patient={patient}
                failureCount={failureCount}
                sections={sections}
              />
            </RefusedFieldsContext>
          </View>
          <EditorActions
            session={session}
            createDraft={createDraft}
            isImporting={isImporting}
            onInvalid={() => setFailureCount(count => count + 1)}
          />
        </Screen>
      )}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  /** A change made during a save would not be part of it. */
  frozen: { pointerEvents: 'none' },
});
