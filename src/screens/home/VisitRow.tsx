import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { getVisitEnd } from '../../domain/schedule/visit';
import { formatTime, joinParts } from '../../i18n/formatters';
import { GRID_MAX_FONT_SCALE, spacing } from '../../theme';
import { VisitStatusBadge } from '../schedule/VisitStatusBadge';
import type { AgendaEntry, LocalState } from './useAgenda';

/** Fits `00:00` at the normal font size. */
const TIME_COLUMN_WIDTH = 52;
/** Below this width the badge moves under the name. */
const MIN_NAME_WIDTH = 88;

const STATE_APPEARANCES = {
  needsAttention: { tone: 'danger', icon: CircleAlert },
  waiting: { tone: 'warning', icon: CloudUpload },
  draft: { tone: 'warning', icon: Pencil },
} as const satisfies Record<LocalState, object>;

export function LocalStateBadge({
  state,
}: {
  state: LocalState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`home.state.${state}`)} {...STATE_APPEARANCES[state]} />
  );
}

interface Props {
  entry: AgendaEntry;
  /** Shown after the visit's type. */
  note?: string;
  onPress(): void;
}

export function VisitRow({ entry, note, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { visit, localState } = entry;
  const textColor = visit.status === 'cancelled' ? 'textMuted' : 'text';
  const timeScale = Math.min(fontScale, GRID_MAX_FONT_SCALE);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={{ minWidth: TIME_COLUMN_WIDTH * timeScale }}>
        <Typography
          variant="heading"
          color={textColor}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {formatTime(visit.start)}
        </Typography>
        <Typography
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {formatTime(getVisitEnd(visit))}
        </Typography>
      </View>
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Typography variant="heading" color={textColor}>
            {visit.patientName}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {joinParts(t(`common.visitType.${visit.visitType}`), note)}
          </Typography>
        </View>
        {localState ? (
          <LocalStateBadge state={localState} />
        ) : (
          <VisitStatusBadge status={visit.status} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1 },
});
