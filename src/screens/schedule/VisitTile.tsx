import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Touchable } from '../../components/Touchable';
import { getTokyoDate } from '../../domain/calendar';
import { formatShortDate, formatTime, joinParts } from '../../i18n/formatters';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { getVisitAppearance } from './visitAppearance';
import { NarrowVisitCaption, VisitCaption } from './VisitCaption';
import { formatVisitTimes } from './visitText';

/** A press that is held this long belongs to the drag, and does not open the form. */
export const MAX_TAP_DURATION_MS = 300;

function ignoreLongPress(): void {}

interface Props {
  visit: Visit;
  /** `wide` and `narrow` fill a timeline's block. `roster` is narrow, sizes itself and adds the start. */
  variant: 'wide' | 'narrow' | 'roster';
  /** Shown as a mark, for a layout that does not show the overlap itself. */
  hasClash?: boolean;
  isDraggable?: boolean;
}

/** A visit in the schedule. It opens the visit form. */
export function VisitTile({
  visit,
  variant,
  hasClash = false,
  isDraggable = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { background } = tones[getVisitAppearance(visit).tone];
  // Starts with the visible text, which is what a voice control user says.
  const label = joinParts(
    variant === 'roster' && formatTime(visit.start),
    visit.patientName,
    visit.status !== 'planned' && t(`common.visitStatus.${visit.status}`),
    formatVisitTimes(visit),
    formatShortDate(getTokyoDate(visit.start)),
    t(`common.visitType.${visit.visitType}`),
    hasClash && t('schedule.hasClash'),
  );
  return (
    <Touchable
      testID="visit-tile"
      aria-label={label}
      hitSlop={spacing.sm}
      delayLongPress={MAX_TAP_DURATION_MS}
      onLongPress={isDraggable ? ignoreLongPress : undefined}
      onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
      style={[
        styles.tile,
        { backgroundColor: colors[background] },
        variant === 'roster' ? styles.rosterTile : styles.timelineTile,
        visit.status === 'cancelled' && styles.cancelled,
        hasClash && styles.clashing,
      ]}
    >
      {variant === 'wide' ? (
        <VisitCaption visit={visit} />
      ) : (
        <NarrowVisitCaption
          visit={visit}
          showsStart={variant === 'roster'}
          hasClash={hasClash}
        />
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
});
