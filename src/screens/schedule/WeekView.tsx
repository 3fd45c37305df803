import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { DAYS_PER_WEEK, listWeekDates } from '../../domain/calendar';
import { layOutDay } from '../../domain/schedule/dayLayout';
import { ColumnView } from './timeline/ColumnView';
import { HOUR_LABEL_WIDTH } from './timeline/layout';
import { Timeline } from './timeline/Timeline';
import { useTimelineScroll } from './timeline/useTimelineScroll';
import { VisitTile } from './VisitTile';

const MINUTE_HEIGHT = 1.2;

interface Props {
  /** Any date of the week. */
  date: string;
  staffId: string;
  /** The visits of `staffId`. */
  visits: Visit[];
}

/** One staff member's week. */
export function WeekView({ date, staffId, visits }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const scale = {
    minuteHeight: MINUTE_HEIGHT,
    columnWidth: (width - HOUR_LABEL_WIDTH) / DAYS_PER_WEEK,
  };
  const columns = listWeekDates(date).map(weekDate => ({
    date: weekDate,
    staffId,
    blocks: layOutDay(visits, weekDate),
  }));
  const scroll = useTimelineScroll(scale, DAYS_PER_WEEK);
  return (
    <Timeline columns={columns} scale={scale} scroll={scroll}>
      {columns.map(column => (
        <ColumnView
          key={column.date}
          column={column}
          scale={scale}
          renderBlock={block => (
            <VisitTile visit={block.visit} variant="narrow" />
          )}
        />
      ))}
    </Timeline>
  );
}
