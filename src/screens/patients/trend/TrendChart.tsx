import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { addDays } from '../../../domain/calendar';
import {
  findNearestPoint,
  selectLabeledPoints,
  type Measure,
  type Reading,
  type TrendPeriod,
} from '../../../domain/trend';
import { formatVitalValue } from '../../../domain/vitals';
import { formatMonthDay } from '../../../i18n/formatters';
import { colors, radii, sizes, spacing, typeScale } from '../../../theme';
import {
  CHART_HEIGHT,
  getPlotX,
  layOutPlot,
  PLOT,
  type PlottedReading,
} from './plotLayout';
import { TrendLines } from './TrendLines';

/** Where the dates are labeled, as fractions of the period. */
const DATE_LABEL_POSITIONS = [0, 1 / 3, 2 / 3, 1];
const MIDDAY = 0.5;

interface LabelProps {
  text: string;
  centerX: number;
  top: number;
  isUnusual?: boolean;
}

function PlotLabel({
  text,
  centerX,
  top,
  isUnusual = false,
}: LabelProps): ReactElement {
  return (
    <Typography
      variant="badge"
      color={isUnusual ? 'danger' : 'textMuted'}
      centered
      allowFontScaling={false}
      style={[
        styles.label,
        !isUnusual && styles.dateLabel,
        { left: centerX - PLOT.labelWidth / 2, top },
      ]}
    >
      {text}
    </Typography>
  );
}

interface Props {
  /** Not empty. */
  readings: Reading[];
  measure: Measure;
  period: TrendPeriod;
  width: number;
  onOpenRecord(recordId: string): void;
}

/** A tap anywhere opens the nearest reading's record, since a marker is smaller than a thumb. */
export function TrendChart({
  readings,
  measure,
  period,
  width,
  onOpenRecord,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [pressedPoint, setPressedPoint] = useState<PlottedReading>();
  const layout = useMemo(
    () => layOutPlot(readings, measure, period, width),
    [readings, measure, period, width],
  );

  return (
    <Pressable
      role="img"
      aria-label={t('patients.trend.chartLabel', {
        measure: t(`patients.trend.measure.${measure}`),
        total: readings.length,
      })}
      onPressIn={({ nativeEvent: { locationX: x, locationY: y } }) =>
        setPressedPoint(findNearestPoint(layout.points, { x, y }))
      }
      onPress={() => pressedPoint && onOpenRecord(pressedPoint.recordId)}
      style={styles.chart}
    >
      {({ pressed }) => (
        <View aria-hidden style={styles.drawing}>
          {pressed && pressedPoint && (
            <View
              style={[
                styles.highlight,
                { left: pressedPoint.x, top: pressedPoint.y },
              ]}
            />
          )}
          <TrendLines layout={layout} width={width} />
          {selectLabeledPoints(layout.points, PLOT.labelWidth).map(point => (
            <PlotLabel
              key={point.recordId + point.vitalName}
              isUnusual
              text={formatVitalValue(point.vitalName, point.value)}
              centerX={point.x}
              top={point.y - typeScale.badge.lineHeight - spacing.sm}
            />
          ))}
          {DATE_LABEL_POSITIONS.map(position => {
            const dayOffset = Math.round(position * (period.dayCount - 1));
            return (
              <PlotLabel
                key={position}
                text={formatMonthDay(addDays(period.startDate, dayOffset))}
                centerX={getPlotX(dayOffset + MIDDAY, layout.dayWidth)}
                top={PLOT.top + PLOT.height + spacing.sm}
              />
            );
          })}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, a touch's location is relative to the chart and not to a child.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', width: PLOT.labelWidth },
  dateLabel: { fontWeight: typeScale.caption.fontWeight },
  highlight: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
});
