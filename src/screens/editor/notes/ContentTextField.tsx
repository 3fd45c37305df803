import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/FieldFrame';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { SectionTitle } from '../../../components/SectionTitle';
import { TextBox, type TextBoxProps } from '../../../components/TextBox';
import { spacing } from '../../../theme';
import { describeTextError } from '../describeContent';
import { useContentField } from '../useContentField';

interface Props extends Pick<
  TextBoxProps,
  'label' | 'placeholder' | 'onChangeText' | 'style'
> {
  name: 'body' | 'handoverNote';
  /** The input is uncontrolled. It takes the field's value again only when this changes. */
  writeCount?: number;
  /** Shown beside the label. */
  action?: ReactNode;
}

export function ContentTextField({
  name,
  writeCount,
  action,
  onChangeText,
  ...inputProps
}: Props): ReactElement {
  const { value, setValue, errorCode } = useContentField(name);
  return (
    <ErrorAnchor invalid={Boolean(errorCode)}>
      <View style={styles.field}>
        <SectionTitle title={inputProps.label} trailing={action} />
        <TextBox
          key={writeCount}
          {...inputProps}
          multiline
          scrollEnabled={false}
          invalid={Boolean(errorCode)}
          defaultValue={value}
          onChangeText={text => {
            setValue(text);
            onChangeText?.(text);
          }}
        />
        {errorCode && (
          <FieldError message={describeTextError(name, errorCode)} />
        )}
      </View>
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
