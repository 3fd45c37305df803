import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme';

interface Props {
  label: string;
  onPress(): void;
}

/** A link for `SectionTitle`'s trailing edge, whose padding does not add to the title's height. */
export function SectionAction({ label, onPress }: Props): ReactElement {
  return (
    <Button
      compact
      variant="link"
      label={label}
      onPress={onPress}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
