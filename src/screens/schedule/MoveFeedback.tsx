import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { findClashes } from '../../domain/schedule/clashes';
import type { VisitEdit } from '../../domain/schedule/series';
import { joinParts } from '../../i18n/formatters';
import { useStaffName } from '../../queries/staff';
import { shadows, spacing } from '../../theme';
import { describeClash, formatVisitTimes } from './visitText';

interface Props {
  move: VisitEdit;
  visits: Visit[];
  /** Given once the visit has been dropped. */
  onUndo?(): void;
}

/** The new position of a dragged or dropped visit, and its clash. */
export function MoveFeedback({ move, visits, onUndo }: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const { original, edited } = move;
  const [clash] = findClashes([edited], visits);
  const position = joinParts(
    edited.staffId !== original.staffId && getStaffName(edited.staffId),
    formatVisitTimes(edited),
  );
  return (
    <View aria-live="polite" style={styles.container}>
      {clash && <Banner message={describeClash(clash)} />}
      {onUndo && (
        <Card style={styles.undoBar}>
          <Typography variant="label" style={styles.message}>
            {t('schedule.move.done', { position })}
          </Typography>
          <Button
            compact
            variant="secondary"
            icon={Undo2}
            label={t('schedule.move.undo')}
            onPress={onUndo}
          />
        </Card>
      )}
      {!onUndo && !clash && (
        <Banner
          tone="info"
          icon={Clock}
          message={t('schedule.move.preview', { position })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.md,
    gap: spacing.sm,
  },
  undoBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
