import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DEFAULT_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  onPress?(): void;
}

export function Banner({
  message,
  tone = 'warning',
  icon,
  onPress,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon
        source={icon ?? DEFAULT_ICONS[tone]}
        color={foreground}
        size={sizes.iconSmall}
      />
      <Typography variant="label" color={foreground} style={styles.message}>
        {message}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon source={ChevronRight} color={foreground} />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
});
