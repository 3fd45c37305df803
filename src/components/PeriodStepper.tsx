import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(direction: -1 | 1): void;
}

/** A title between a previous and a next button. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  onStep,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Typography
        variant="heading"
        centered
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Typography>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
