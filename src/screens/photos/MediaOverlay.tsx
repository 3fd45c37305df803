import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Typography } from '../../components/Typography';
import { colors, GRID_MAX_FONT_SCALE, spacing } from '../../theme';

interface Props {
  title: string;
  trailing?: ReactNode;
  footer: ReactNode;
  onClose(): void;
  /** Fills the area between the header and the footer. */
  children: ReactNode;
}

/** The dark full-screen frame of the camera and the photo viewer. */
export function MediaOverlay({
  title,
  trailing,
  footer,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.bar, styles.header]}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          <Typography
            role="heading"
            variant="heading"
            color="onPrimary"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Typography>
          {trailing}
        </View>
        <View style={styles.media}>{children}</View>
        <View style={styles.bar}>{footer}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  media: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
