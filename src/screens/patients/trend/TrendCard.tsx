import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VisitRecord } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Typography } from '../../../components/Typography';
import { getTokyoDate } from '../../../domain/calendar';
import {
  getTrendPeriod,
  listReadings,
  TREND_DAY_COUNTS,
  type Measure,
} from '../../../domain/trend';
import { useToday } from '../../../hooks/useNow';
import { formatMonthDay } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import {
  formatWithUnit,
  getMeasureValue,
  MEASURE_NAMES,
} from '../../records/vitalText';
import { CHART_HEIGHT } from './plotLayout';
import { ReadingListSheet } from './ReadingListSheet';
import { TrendChart } from './TrendChart';

const PERIOD_CONTROL_WIDTH = 120;

function LatestValue({
  record,
  measure,
}: {
  record: VisitRecord;
  measure: Measure;
}): ReactElement {
  const { t } = useTranslation();
  const value = getMeasureValue(record.vitals, measure);
  return (
    <Typography variant="caption" color="textMuted" style={styles.growing}>
      {t('patients.trend.latest', {
        value: value && formatWithUnit(value),
        date: formatMonthDay(getTokyoDate(record.startedAt)),
      })}
    </Typography>
  );
}

interface Props {
  /** The last 90 days, newest first. */
  records: VisitRecord[];
  onOpenRecord(recordId: string): void;
}

export function TrendCard({ records, onOpenRecord }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState<number>(TREND_DAY_COUNTS[0]);
  const [measure, setMeasure] = useState<Measure>('temperature');
  const [chartWidth, setChartWidth] = useState(0);
  const [isListShown, setIsListShown] = useState(false);

  const period = useMemo(
    () => getTrendPeriod(today, dayCount),
    [today, dayCount],
  );
  const readings = useMemo(
    () => listReadings(records, measure, period),
    [records, measure, period],
  );
  const plottedRecords = records.filter(({ id }) =>
    readings.some(({ recordId }) => recordId === id),
  );
  const [latestRecord] = plottedRecords;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Typography role="heading" variant="button" style={styles.growing}>
          {t('patients.trend.title')}
        </Typography>
        <SegmentedControl<number>
          label={t('patients.trend.period')}
          options={TREND_DAY_COUNTS.map(days => ({
            value: days,
            label: t('patients.trend.days', { days }),
          }))}
          value={dayCount}
          onChange={setDayCount}
          style={styles.periodControl}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('patients.trend.measureLabel')}
        style={styles.measures}
      >
        {MEASURE_NAMES.map(name => (
          <Chip
            key={name}
            fill
            label={t(`patients.trend.measure.${name}`)}
            selected={name === measure}
            onPress={() => setMeasure(name)}
          />
        ))}
      </View>
      <View
        testID="chart-area"
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        style={styles.chartArea}
      >
        {readings.length === 0 && (
          <Typography color="textMuted" centered>
            {t('patients.trend.empty', {
              days: dayCount,
              measure: t(`patients.trend.measure.${measure}`),
            })}
          </Typography>
        )}
        {readings.length > 0 && chartWidth > 0 && (
          <TrendChart
            key={[measure, dayCount, chartWidth].join()}
            readings={readings}
            measure={measure}
            period={period}
            width={chartWidth}
            onOpenRecord={onOpenRecord}
          />
        )}
      </View>
      {latestRecord && (
        <View style={styles.row}>
          <LatestValue record={latestRecord} measure={measure} />
          <Button
            compact
            variant="link"
            icon={List}
            label={t('patients.trend.showList')}
            onPress={() => setIsListShown(true)}
          />
        </View>
      )}
      {isListShown && (
        <ReadingListSheet
          records={plottedRecords}
          measure={measure}
          onOpenRecord={onOpenRecord}
          onClose={() => setIsListShown(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  growing: { flex: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  periodControl: { width: PERIOD_CONTROL_WIDTH },
  chartArea: { minHeight: CHART_HEIGHT, justifyContent: 'center' },
});
