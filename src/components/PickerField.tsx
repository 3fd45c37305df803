import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../i18n/formatters';
import { spacing } from '../theme';
import { fieldBoxStyles, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props extends FieldFrameProps {
  value: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  value,
  placeholder,
  disabled = false,
  onPress,
  ...frame
}: Props): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={joinParts(frame.label, value ?? placeholder)}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          fieldBoxStyles.box,
          styles.box,
          Boolean(frame.error) && fieldBoxStyles.invalid,
        ]}
      >
        <Typography
          variant="input"
          color={value ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {value ?? placeholder}
        </Typography>
        {!disabled && <Icon source={ChevronDown} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between' },
  // With `flex: 1`, Yoga would leave the text out of the width at which a row of fields wraps.
  value: { flexShrink: 1, paddingVertical: spacing.sm },
});
