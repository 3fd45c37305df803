import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes } from '../../../theme';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface Props {
  icon: IconSource;
  /** The accessibility label. */
  label: string;
  onStep(): void;
}

/** Steps once when tapped, and repeatedly while held. */
export function StepButton({ icon, label, onStep }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatStep();
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon source={icon} color="primaryDark" size={sizes.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
