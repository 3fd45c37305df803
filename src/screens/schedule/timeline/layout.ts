import type { VisitBlock } from '../../../domain/schedule/dayLayout';
import { spacing } from '../../../theme';

export const HOUR_LABEL_WIDTH = 52;
/** Room for the first hour's label, which is centered on its rule. */
export const TIMELINE_PADDING = spacing.lg;

const MIN_WIDE_TILE_WIDTH = 100;

/** One staff member's visits on one date. */
export interface TimelineColumn {
  date: string;
  staffId: string;
  blocks: VisitBlock[];
}

/** In points. */
export interface TimelineScale {
  minuteHeight: number;
  columnWidth: number;
}

export function getTileVariant(
  block: VisitBlock,
  scale: TimelineScale,
): 'wide' | 'narrow' {
  return scale.columnWidth / block.laneCount < MIN_WIDE_TILE_WIDTH
    ? 'narrow'
    : 'wide';
}
