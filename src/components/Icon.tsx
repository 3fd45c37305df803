import type House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, type ColorName } from '../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconSource = typeof House;

interface Props {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** A decorative icon; the control around it carries the accessibility label. */
export function Icon({
  source: Source,
  color = 'primary',
  size = sizes.icon,
}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Source color={colors[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
