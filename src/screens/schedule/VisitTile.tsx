import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { formatTime, joinParts } from '../../i18n/formatters';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  typeScale,
} from '../../theme';
import { getVisitAppearance } from './visitAppearance';
import { formatVisitDateTimes, formatVisitTimes } from './visitText';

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

interface Props {
  visit: Visit;
  /** `day` fills a wide column; `week` and `roster` fill a seventh of the screen, and `roster` adds the start. */
  variant: 'day' | 'week' | 'roster';
  /** Shown as a mark, for a layout that does not show the overlap itself. */
  hasClash?: boolean;
  disabled?: boolean;
}

function NarrowCaption({ visit, variant, hasClash }: Props): ReactElement {
  const { tone, icon } = getVisitAppearance(visit);
  const { foreground } = tones[tone];
  const [familyName] = visit.patientName.split(/\s/);
  const markIcon = hasClash ? TriangleAlert : icon;
  const textProps = {
    variant: 'badge',
    color: foreground,
    numberOfLines: 1,
    ellipsizeMode: 'clip',
    allowFontScaling: false,
  } as const;
  return (
    <View style={styles.narrowCaption}>
      {variant === 'roster' && (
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

/** A visit in the schedule. It fills its parent and opens the visit form. */
export function VisitTile(props: Props): ReactElement {
  const { visit, variant, hasClash, disabled } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { background } = tones[getVisitAppearance(visit).tone];
  return (
    <Touchable
      aria-label={joinParts(
        visit.patientName,
        formatVisitDateTimes(visit),
        t(`common.visitType.${visit.visitType}`),
        t(`common.visitStatus.${visit.status}`),
        hasClash && t('schedule.hasClash'),
      )}
      disabled={disabled}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
      style={[
        styles.tile,
        { backgroundColor: colors[background] },
        variant === 'roster' ? styles.rosterTile : styles.timelineTile,
        visit.status === 'cancelled' && styles.cancelled,
        hasClash && styles.clashing,
      ]}
    >
      {variant === 'day' ? (
        <VisitCaption visit={visit} />
      ) : (
        <NarrowCaption {...props} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  timelineTile: { flex: 1 },
  rosterTile: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  cancelled: {
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  clashing: { borderColor: colors.danger },
  cancelledName: { textDecorationLine: 'line-through' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxs,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowCaption: { alignItems: 'center', paddingVertical: spacing.xxs },
  startTime: { fontWeight: typeScale.caption.fontWeight },
});
