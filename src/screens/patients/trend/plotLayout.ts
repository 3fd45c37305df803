import {
  getValueAxis,
  type Measure,
  type Point,
  type Reading,
  type TrendPeriod,
  type ValueAxis,
} from '../../../domain/trend';

/** The chart's geometry in points, from its top left corner. */
export const PLOT = {
  top: 24,
  height: 120,
  axisLabelWidth: 32,
  /** Keeps the first and last dates' markers and labels inside the chart. */
  inset: 12,
  dateRowHeight: 28,
  labelWidth: 44,
} as const;

export const CHART_HEIGHT = PLOT.top + PLOT.height + PLOT.dateRowHeight;

export type PlottedReading = Reading & Point;

export interface PlotLayout {
  axis: ValueAxis;
  dayWidth: number;
  points: PlottedReading[];
}

export function getPlotX(dayOffset: number, dayWidth: number): number {
  return PLOT.axisLabelWidth + PLOT.inset + dayOffset * dayWidth;
}

export function layOutPlot(
  readings: Reading[],
  measure: Measure,
  period: TrendPeriod,
  width: number,
): PlotLayout {
  const axis = getValueAxis(
    measure,
    readings.map(({ value }) => value),
  );
  const dayWidth =
    (width - PLOT.axisLabelWidth - 2 * PLOT.inset) / period.dayCount;
  const unitHeight = PLOT.height / (axis.step * axis.sectionCount);
  const points = readings.map(reading => ({
    ...reading,
    x: getPlotX(reading.dayOffset, dayWidth),
    y: PLOT.top + PLOT.height - (reading.value - axis.minimum) * unitHeight,
  }));
  return { axis, dayWidth, points };
}
