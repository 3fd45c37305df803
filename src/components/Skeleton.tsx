import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';

export function Skeleton({
  cardCount = 3,
}: {
  cardCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.shortBar]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  bar: {
    width: '85%',
    height: spacing.lg,
    borderRadius: radii.badge,
    backgroundColor: colors.primaryTint,
  },
  shortBar: { width: '45%' },
});
