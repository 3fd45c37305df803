import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing } from '../theme';
import { Button } from './Button';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.lg;

interface Props {
  label: string;
  onPress(): void;
}

export function FloatingButton({ label, onPress }: Props): ReactElement {
  return (
    <Button label={label} icon={Plus} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.round,
    boxShadow: shadows.floating,
  },
});
