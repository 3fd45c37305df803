import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { colors, fontFamily, sizes, spacing, typeScale } from '../theme';
import { fieldBoxStyles } from './FieldFrame';

export type TextInputHandle = ComponentRef<typeof TextInput>;

/** `value` and `maxLength` are omitted: writing to a focused input breaks Japanese conversion and dictation. */
export interface TextBoxProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  /** The accessibility label. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

/** An uncontrolled text input. `defaultValue` is read once; change `key` to replace the text. */
export function TextBox({
  label,
  invalid = false,
  leading,
  trailing,
  defaultValue,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const [nativeText, setNativeText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    // iOS never grows an input whose `defaultValue` is empty, and restores `defaultValue` when the
    // font scale changes. It ignores equal text during conversion and dictation; Android rewrites it.
    if (Platform.OS === 'ios') {
      setNativeText(text);
    }
    onChangeText?.(text);
  }

  return (
    <View
      style={[
        fieldBoxStyles.box,
        isFocused && fieldBoxStyles.focused,
        invalid && fieldBoxStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        defaultValue={nativeText}
        onChangeText={changeText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily,
    fontSize: typeScale.input.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 2 * sizes.control,
    lineHeight: typeScale.input.lineHeight,
    textAlignVertical: 'top',
  },
});
