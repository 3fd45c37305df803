import HouseHeart from 'lucide-react-native/icons/house-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ICON_SIZE = 64;

/** The app's symbol and name, centered in the available height. */
export function BrandMark({ tagline }: { tagline?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <View style={styles.disc}>
          <Icon source={HouseHeart} color="onPrimary" size={ICON_SIZE} />
        </View>
      </View>
      <Typography role="heading" variant="brand" color="primaryDark" centered>
        {t('common.appName')}
      </Typography>
      {tagline && (
        <Typography color="textMuted" centered>
          {tagline}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  ring: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
  disc: {
    padding: spacing.xxl,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
