import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ScreenFooter } from '../../components/Screen';
import { validateDraft } from '../../domain/recordContent';
import type { Draft } from '../../sync/drafts/draft';
import { DraftLeaveGuard } from './DraftLeaveGuard';
import { useAutosave } from './useAutosave';
import type { EditorValues } from './useContentField';
import type { Session } from './useEditorSession';

interface Props {
  session: Session;
  createDraft(values: EditorValues): Draft;
  /** A save during a photo import would miss the photos. */
  isImporting: boolean;
  /** Called when invalid fields have blocked a save. */
  onInvalid(): void;
}

/** Every way in which the form's values are stored: autosave, Save draft, Submit and leaving. */
export function EditorActions({
  session,
  createDraft,
  isImporting,
  onInvalid,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm<EditorValues>();
  const hasAutosaveFailed = useAutosave(values =>
    session.autosaveDraft(createDraft(values)),
  );
  const isSubmitted = session.draft.submittedAt !== null;

  function saveDraft(): void {
    const { values } = form.getState();
    if (Object.keys(validateDraft(values)).length > 0) {
      onInvalid();
    } else {
      void session.saveRecord(createDraft(values), 'draft');
    }
  }

  function submitRecord(): void {
    void form.submit();
    if (form.getState().hasValidationErrors) {
      onInvalid();
    }
  }

  return (
    <ScreenFooter>
      {hasAutosaveFailed && (
        <Banner tone="danger" message={t('editor.notice.autosaveFailed')} />
      )}
      <ButtonRow weights={[2, 3]}>
        {!isSubmitted && (
          <Button
            variant="secondary"
            label={t('editor.saveDraft')}
            loading={session.savingStatus === 'draft'}
            disabled={isImporting}
            onPress={saveDraft}
          />
        )}
        <Button
          icon={Send}
          label={t(isSubmitted ? 'editor.submitChanges' : 'editor.submit')}
          loading={session.savingStatus === 'submitted'}
          disabled={isImporting}
          onPress={submitRecord}
        />
      </ButtonRow>
      <DraftLeaveGuard
        session={session}
        isImporting={isImporting}
        onKeep={() => session.keepDraft(createDraft(form.getState().values))}
      />
    </ScreenFooter>
  );
}
