import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Vitals } from '../../api/schema.generated';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { joinParts } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { listMeasureValues } from './vitalText';

export function VitalTiles({ vitals }: { vitals: Vitals }): ReactElement {
  const { t } = useTranslation();
  const values = listMeasureValues(vitals);
  return (
    <Card>
      <View style={styles.grid}>
        {values.length === 0 && (
          <Typography color="textMuted">
            {t('records.detail.noVitals')}
          </Typography>
        )}
        {values.map(({ measure, text, unit, isUnusual }) => (
          <View key={measure} accessible style={styles.tile}>
            <Typography
              variant="caption"
              color={isUnusual ? 'danger' : 'textMuted'}
            >
              {joinParts(
                t(`patients.trend.measure.${measure}`),
                isUnusual && t('patients.trend.unusual'),
              )}
            </Typography>
            <Typography variant="title" color={isUnusual ? 'danger' : 'text'}>
              {text}
              <Typography variant="caption" color="textMuted">
                {` ${unit}`}
              </Typography>
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Not the card itself: Yoga would resolve the tiles' `minWidth` against the width with its padding.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tile: { minWidth: '50%', paddingRight: spacing.sm },
});
