import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, GRID_MAX_FONT_SCALE, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The white bar below the status bar, for a header with its own layout. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      {children}
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Omitted on a tab's screen, which gets a larger title. */
  onBack?(): void;
  trailing?: ReactNode;
  /** Shown below the title: a search field, filters or segments. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
});
