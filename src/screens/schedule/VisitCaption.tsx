import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { formatTime } from '../../i18n/formatters';
import { GRID_MAX_FONT_SCALE, spacing, tones, typeScale } from '../../theme';
import { getVisitAppearance } from './visitAppearance';
import { formatVisitTimes } from './visitText';

const ICON_SIZE = typeScale.badge.fontSize;

/** The full name and the times, on one line where they fit. */
export function VisitCaption({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = getVisitAppearance(visit);
  const { foreground } = tones[tone];
  return (
    <View style={styles.caption}>
      <Typography
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={visit.status === 'cancelled' && styles.cancelledName}
      >
        {visit.patientName}
      </Typography>
      <View style={styles.detail}>
        {icon && <Icon source={icon} color={foreground} size={ICON_SIZE} />}
        <Typography
          variant="caption"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {visit.status === 'planned'
            ? formatVisitTimes(visit)
            : t(`common.visitStatus.${visit.status}`)}
        </Typography>
      </View>
    </View>
  );
}

interface NarrowProps {
  visit: Visit;
  showsStart: boolean;
  hasClash: boolean;
}

/** The family name and a mark, for a tile too narrow for `VisitCaption`. */
export function NarrowVisitCaption({
  visit,
  showsStart,
  hasClash,
}: NarrowProps): ReactElement {
  const { tone, icon } = getVisitAppearance(visit);
  const { foreground } = tones[tone];
  const [familyName] = visit.patientName.split(/\s/);
  const markIcon = hasClash ? TriangleAlert : icon;
  const textProps = {
    variant: 'badge',
    color: foreground,
    // Beside another visit in a timeline, the name runs downward.
    numberOfLines: showsStart ? 1 : 3,
    centered: true,
    ellipsizeMode: 'clip',
    allowFontScaling: false,
  } as const;
  return (
    <View style={styles.narrowCaption}>
      {showsStart && (
        <Typography {...textProps} style={styles.startTime}>
          {formatTime(visit.start)}
        </Typography>
      )}
      <Typography
        {...textProps}
        style={visit.status === 'cancelled' && styles.cancelledName}
      >
        {familyName}
      </Typography>
      {markIcon && (
        <Icon
          source={markIcon}
          color={hasClash ? 'danger' : foreground}
          size={ICON_SIZE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cancelledName: { textDecorationLine: 'line-through' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxs,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowCaption: { alignItems: 'center', paddingVertical: spacing.xxs },
  startTime: { fontWeight: typeScale.caption.fontWeight },
});
