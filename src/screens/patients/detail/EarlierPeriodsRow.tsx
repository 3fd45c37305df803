import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DatePeriod } from '../../../api/schema.generated';
import { Button } from '../../../components/Button';
import { InfoRow } from '../../../components/InfoRow';
import { spacing } from '../../../theme';
import { formatPeriod } from '../patientText';
import { DetailText } from './DetailRow';

const COLLAPSED_PERIOD_COUNT = 3;

/** `periods` is sorted newest first. */
export function EarlierPeriodsRow({
  periods,
}: {
  periods: DatePeriod[];
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePeriods = isExpanded
    ? periods
    : periods.slice(0, COLLAPSED_PERIOD_COUNT);
  const hiddenCount = periods.length - visiblePeriods.length;
  return (
    <InfoRow label={t('patients.instruction.earlierPeriods')}>
      <View style={styles.periods}>
        {visiblePeriods.map(({ start, end }) => (
          <DetailText key={start} text={formatPeriod(start, end)} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          compact
          variant="link"
          label={t('patients.instruction.morePeriods', { total: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </InfoRow>
  );
}

const styles = StyleSheet.create({
  periods: { gap: spacing.sm },
});
