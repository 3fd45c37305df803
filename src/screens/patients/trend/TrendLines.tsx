import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import type { Reading } from '../../../domain/trend';
import { VITAL_NAMES, type VitalName } from '../../../domain/vitals';
import { colors, fontFamily, typeScale, type ColorName } from '../../../theme';
import { PLOT, type PlotLayout } from './plotLayout';

type DataSets = NonNullable<ComponentProps<typeof LineChart>['dataSet']>;

const LINE_THICKNESS = 2;
const MARKER_RADIUS = 5;
const DENSE_MARKER_RADIUS = 2;
/** With more readings on a line, markers shrink so that the line stays visible. */
const MAX_SPARSE_READING_COUNT = 30;

function getLineColor(vitalName: VitalName): ColorName {
  return vitalName === 'bpDia' ? 'info' : 'primary';
}

/** Replaces LineChart's default label under each point, which prints `x`. */
function renderNoLabel(): null {
  return null;
}

/** A usual reading is a ring and an unusual one a disc. LineChart draws only discs, so a second set fills the rings. */
function createDataSets(readings: Reading[], color: string): DataSets {
  const isDense = readings.length > MAX_SPARSE_READING_COUNT;
  const radius = isDense ? DENSE_MARKER_RADIUS : MARKER_RADIUS;
  const line = {
    color,
    data: readings.map(({ dayOffset, value, isUnusual }) => ({
      x: dayOffset,
      value,
      labelComponent: renderNoLabel,
      dataPointColor: isUnusual ? colors.danger : color,
      dataPointRadius: isUnusual ? radius + 1 : radius,
    })),
  };
  const ringCenters = {
    color: colors.transparent,
    dataPointsColor: colors.surface,
    dataPointsRadius: radius - LINE_THICKNESS,
    data: readings.map(({ dayOffset, value, isUnusual }) => ({
      x: dayOffset,
      value,
      hideDataPoint: isUnusual,
    })),
  };
  return isDense ? [line] : [line, ringCenters];
}

interface Props {
  layout: PlotLayout;
  width: number;
}

/** The value axis, the lines and their markers. Only measured points are passed, since LineChart invents missing ones. */
export function TrendLines({ layout, width }: Props): ReactElement {
  const { axis, dayWidth, points } = layout;
  const dataSets = useMemo(
    () =>
      VITAL_NAMES.flatMap(name => {
        const readings = points.filter(point => point.vitalName === name);
        return readings.length > 0
          ? createDataSets(readings, colors[getLineColor(name)])
          : [];
      }),
    [points],
  );
  const plotWidth = width - PLOT.axisLabelWidth;
  // LineChart sizes its canvas as `spacing` times the point count, even when `x` places the points.
  const spacing =
    plotWidth / Math.max(...dataSets.map(({ data }) => data.length));
  return (
    <View style={styles.frame}>
      <LineChart
        // LineChart allocates per-set state once, on mounting.
        key={dataSets.length}
        dataSet={dataSets}
        width={plotWidth}
        spacing={spacing}
        height={PLOT.height}
        thickness={LINE_THICKNESS}
        xOffset={0}
        xScale={dayWidth}
        initialSpacing={PLOT.inset}
        endSpacing={0}
        yAxisOffset={axis.minimum}
        maxValue={axis.step * axis.sectionCount}
        noOfSections={axis.sectionCount}
        showFractionalValues={false}
        yAxisLabelWidth={PLOT.axisLabelWidth}
        yAxisExtraHeight={0}
        yAxisThickness={0}
        yAxisTextStyle={styles.axisLabel}
        xAxisColor={colors.border}
        rulesColor={colors.border}
        rulesType="solid"
        overflowBottom={MARKER_RADIUS + 1}
        animationDuration={0}
        allowFontScaling={false}
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: PLOT.top },
  axisLabel: {
    fontFamily,
    fontSize: typeScale.badge.fontSize,
    color: colors.textMuted,
  },
});
