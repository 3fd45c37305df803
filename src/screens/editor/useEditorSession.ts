import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showErrorToast, showToast } from '../../components/toast';
import { resolveEnd } from '../../domain/visitTimes';
import { useRecordWriter } from '../../queries/drafts';
import { useServices } from '../../services/ServicesContext';
import type { Draft } from '../../sync/drafts/draft';
import type { SaveStatus } from '../../sync/drafts/pendingRecord';

export interface Session {
  /** The draft that the current view started from. */
  draft: Draft;
  /** Increases with each replacement of `draft`. */
  revision: number;
  /** Set while a save is under way, and after it until the screen has closed. */
  savingStatus: SaveStatus | undefined;
  /** Rejects when the draft could not be stored. */
  autosaveDraft(draft: Draft): Promise<void>;
  /** Queues the record and closes the screen, or continues with the draft that the server refused. */
  saveRecord(draft: Draft, status: SaveStatus): Promise<void>;
  /** Stores `draft` and continues with it. */
  replaceDraft(draft: Draft): Promise<void>;
  /** Stores `draft` on this phone and closes the screen. */
  keepDraft(draft: Draft): Promise<void>;
  /** Deletes the local draft and closes the screen. */
  discardDraft(): Promise<void>;
  isClosing: boolean;
}

/** Moves one draft between the editor, the phone's storage and the outbox. Failures show as toasts and keep the screen open. */
export function useEditorSession(initialDraft: Draft): Session {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const writer = useRecordWriter();
  const [current, setCurrent] = useState({ draft: initialDraft, revision: 0 });
  const [savingStatus, setSavingStatus] = useState<SaveStatus>();
  const [isClosing, setIsClosing] = useState(false);
  /** Blocks a second tap, and an autosave that would bring back a sent or discarded draft. */
  const isBusy = useRef(false);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  /** `operation` resolves to the draft to continue with, or to nothing to close the screen. */
  async function runOperation(
    operation: () => Promise<Draft | void>,
  ): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    try {
      const draft = await operation();
      if (!draft) {
        setIsClosing(true);
        return;
      }
      setCurrent(({ revision }) => ({ draft, revision: revision + 1 }));
    } catch (error) {
      showErrorToast(error);
    }
    isBusy.current = false;
    setSavingStatus(undefined);
  }

  async function sendDraft(
    draft: Draft,
    status: SaveStatus,
  ): Promise<Draft | void> {
    Keyboard.dismiss();
    setSavingStatus(status);
    const { content, visit } = draft;
    const endedAt =
      status === 'submitted'
        ? resolveEnd(content, visit.durationMin, clock.getTime())
        : content.endedAt;
    const outcome = await writer.saveRecord(
      { ...draft, content: { ...content, endedAt }, refusal: undefined },
      status,
    );
    if ('draft' in outcome) {
      return outcome.draft;
    }
    showToast(t(`editor.outcome.${status}.${outcome.type}`));
  }

  return {
    ...current,
    savingStatus,
    isClosing,
    async autosaveDraft(draft) {
      if (!isBusy.current) {
        await writer.autosaveDraft(draft);
      }
    },
    saveRecord: (draft, status) => runOperation(() => sendDraft(draft, status)),
    replaceDraft: draft =>
      runOperation(() => writer.autosaveDraft(draft).then(() => draft)),
    keepDraft: draft => runOperation(() => writer.autosaveDraft(draft)),
    discardDraft: () => runOperation(() => writer.discardDraft(current.draft)),
  };
}
