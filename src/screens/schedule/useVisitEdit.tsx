import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import type { Visit } from '../../api/schema.generated';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { listEditedVisits, type VisitEdit } from '../../domain/schedule/series';
import { getEditableFields, toBatchItem } from '../../domain/schedule/visit';
import { usePrompt } from '../../hooks/usePrompt';
import { i18n } from '../../i18n';
import { useBatchUpdateVisits, useVisitWriter } from '../../queries/visits';
import type { VisitOutcome } from '../../sync/visitWriter';
import {
  ConflictActions,
  VisitComparison,
  type ConflictChoice,
  type VisitConflict,
} from './VisitConflict';

/** After a conflict, `discarded` means that the user kept the newer visit, and `dismissed` that they chose neither. */
export type EditResult = 'sent' | 'queued' | 'discarded' | 'dismissed';

export type SaveEdit = (edit: VisitEdit) => Promise<EditResult>;

/** Shows `sentMessage`, or that the write waits for a signal. */
export function showSaveToast(result: EditResult, sentMessage: string): void {
  if (result === 'sent') {
    showToast(sentMessage);
  } else if (result === 'queued') {
    showToast(i18n.t('schedule.queued'), 'info');
  }
}

/** Returns the newer visit when `error` says that `visitId` is stale. */
function findStoredVisit(error: unknown, visitId: string): Visit | undefined {
  const resource =
    error instanceof ApiError
      ? (error.body.currentResource as Visit | undefined)
      : undefined;
  return resource?.id === visitId ? resource : undefined;
}

/** Saves changes to a visit. While an edit is stale, `conflictSheet` asks which version to keep. */
export function useVisitEdit(): {
  saveEdit: SaveEdit;
  conflictSheet: ReactElement | undefined;
} {
  const { t } = useTranslation();
  const visitWriter = useVisitWriter();
  const batchUpdate = useBatchUpdateVisits();
  const [prompt, requestChoice] = usePrompt<
    VisitConflict,
    ConflictChoice | undefined
  >();

  async function writeEdit(
    edit: VisitEdit,
    baseVisit: Visit,
  ): Promise<VisitOutcome> {
    const edited = { ...edit.edited, version: baseVisit.version };
    const visits = listEditedVisits({ ...edit, edited });
    if (visits.length === 1) {
      return visitWriter.updateVisit(baseVisit, getEditableFields(edited));
    }
    try {
      await batchUpdate.mutateAsync(visits.map(toBatchItem));
      return { type: 'sent', visit: edited };
    } catch (error) {
      const storedVisit = findStoredVisit(error, edited.id);
      if (!storedVisit) {
        throw error;
      }
      return { type: 'conflict', visit: edited, storedVisit };
    }
  }

  async function saveEdit(edit: VisitEdit): Promise<EditResult> {
    let outcome = await writeEdit(edit, edit.original);
    while (outcome.type === 'conflict') {
      const { visit, storedVisit } = outcome;
      const choice = await requestChoice({ visit, storedVisit });
      if (!choice) {
        return 'dismissed';
      }
      if (choice === 'stored') {
        await visitWriter.discardRefusedWrite(visit.id);
        return 'discarded';
      }
      outcome = await writeEdit(edit, storedVisit);
    }
    return outcome.type;
  }

  const conflictSheet = prompt && (
    <Sheet
      title={t('schedule.stale.title')}
      onClose={() => prompt.resolve(undefined)}
      footer={
        <ConflictActions {...prompt.question} onChoose={prompt.resolve} />
      }
    >
      <VisitComparison {...prompt.question} />
    </Sheet>
  );
  return { saveEdit, conflictSheet };
}
