import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { createInstant } from '../../domain/calendar';
import { layOutDay } from '../../domain/schedule/dayLayout';
import type { VisitEdit } from '../../domain/schedule/series';
import { isVisitOpen, SLOT_INTERVAL_MIN } from '../../domain/schedule/visit';
import { sizes, spacing } from '../../theme';
import { MoveFeedback } from './MoveFeedback';
import { ColumnView } from './timeline/ColumnView';
import { DraggableVisit } from './timeline/DraggableVisit';
import { DragPreview } from './timeline/DragPreview';
import type { DragTarget } from './timeline/dragState';
import { getTileVariant, HOUR_LABEL_WIDTH } from './timeline/layout';
import { StaffColumnHeader } from './timeline/StaffColumnHeader';
import { Timeline } from './timeline/Timeline';
import { useTimelineScroll } from './timeline/useTimelineScroll';
import { useVisitDrag } from './timeline/useVisitDrag';
import { useVisitMove } from './useVisitMove';
import { VisitTile } from './VisitTile';

const MIN_COLUMN_WIDTH = 128;
/** Makes an empty slot, and a visit of the same length, one touch target tall. */
const MINUTE_HEIGHT = sizes.touchTarget / SLOT_INTERVAL_MIN;

interface Props {
  date: string;
  /** One column each. */
  staffIds: string[];
  showsStaffNames: boolean;
  /** Includes the adjacent dates, for visits and clashes across midnight. */
  visits: Visit[];
}

export function DayView({
  date,
  staffIds,
  showsStaffNames,
  visits,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = staffIds.length;
  const scale = {
    minuteHeight: MINUTE_HEIGHT,
    columnWidth: Math.max(
      MIN_COLUMN_WIDTH,
      (width - HOUR_LABEL_WIDTH - spacing.sm) / columnCount,
    ),
  };
  const columns = staffIds.map(staffId => ({
    date,
    staffId,
    blocks: layOutDay(
      visits.filter(visit => visit.staffId === staffId),
      date,
    ),
  }));
  const scroll = useTimelineScroll(scale, columnCount);
  const drag = useVisitDrag({ scroll, scale, columnCount });
  const { lastMove, moveVisit, undoMove, conflictSheet } = useVisitMove(visits);

  function createMove(target: DragTarget | null): VisitEdit | undefined {
    const original = visits.find(visit => visit.id === target?.visitId);
    const staffId = target && staffIds[target.columnIndex];
    if (!original || !staffId) {
      return undefined;
    }
    const start = createInstant(date, target.startMinute);
    return { original, edited: { ...original, staffId, start } };
  }

  function dropVisit(target: DragTarget): void {
    const move = createMove(target);
    if (move) {
      moveVisit(move);
    }
  }

  const draggedMove = createMove(drag.renderedTarget);
  const shownMove = draggedMove ?? lastMove;
  return (
    <View style={styles.view}>
      {showsStaffNames && (
        <StaffColumnHeader
          columns={columns}
          columnWidth={scale.columnWidth}
          scrollOffset={scroll.x.offset}
        />
      )}
      <Timeline columns={columns} scale={scale} scroll={scroll}>
        {columns.map((column, columnIndex) => (
          <ColumnView
            key={column.staffId}
            column={column}
            scale={scale}
            renderBlock={block =>
              isVisitOpen(block.visit) && !block.isContinuation ? (
                <DraggableVisit
                  block={block}
                  columnIndex={columnIndex}
                  state={drag.state}
                  isDragged={block.visit.id === draggedMove?.edited.id}
                  onDrop={dropVisit}
                />
              ) : (
                <VisitTile
                  visit={block.visit}
                  variant={getTileVariant(block, scale)}
                />
              )
            }
          />
        ))}
        {draggedMove && (
          <DragPreview
            movedVisit={draggedMove.edited}
            target={drag.target}
            state={drag.state}
          />
        )}
      </Timeline>
      {shownMove && (
        <MoveFeedback
          move={shownMove}
          visits={visits}
          onUndo={draggedMove ? undefined : undoMove}
        />
      )}
      {conflictSheet}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
