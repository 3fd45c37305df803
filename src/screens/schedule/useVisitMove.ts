import { useEffect, useState, type ReactElement } from 'react';
import type { Visit } from '../../api/schema.generated';
import { showErrorToast } from '../../components/toast';
import { toEpochMs } from '../../domain/calendar';
import type { VisitEdit } from '../../domain/schedule/series';
import { isVisitOpen } from '../../domain/schedule/visit';
import { useVisitEdit } from './useVisitEdit';

const UNDO_TIMEOUT_MS = 10_000;

interface VisitMover {
  /** The last move, while it can be undone. */
  lastMove: VisitEdit | undefined;
  moveVisit(move: VisitEdit): void;
  undoMove(): void;
  conflictSheet: ReactElement | undefined;
}

export function useVisitMove(visits: Visit[]): VisitMover {
  const { saveEdit, conflictSheet } = useVisitEdit();
  const [lastMove, setLastMove] = useState<VisitEdit>();

  useEffect(() => {
    const timer = setTimeout(() => setLastMove(undefined), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastMove]);

  // A move that was refused, or overtaken by another change, leaves nothing to undo.
  const movedVisit =
    lastMove &&
    visits.find(
      visit =>
        visit.id === lastMove.edited.id &&
        visit.staffId === lastMove.edited.staffId &&
        toEpochMs(visit.start) === toEpochMs(lastMove.edited.start) &&
        isVisitOpen(visit),
    );

  function moveVisit(move: VisitEdit): void {
    setLastMove(move);
    saveEdit(move).catch(showErrorToast);
  }

  function undoMove(): void {
    if (movedVisit) {
      const { start, staffId } = lastMove.original;
      const edited = { ...movedVisit, start, staffId };
      setLastMove(undefined);
      saveEdit({ original: movedVisit, edited }).catch(showErrorToast);
    }
  }

  return {
    lastMove: movedVisit && lastMove,
    moveVisit,
    undoMove,
    conflictSheet,
  };
}
