import type { ReactElement } from 'react';
import { FieldFrame } from '../../../components/FieldFrame';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { TextBox, type TextBoxProps } from '../../../components/TextBox';
import { describeTextError } from '../describeContent';
import { useContentField } from '../useContentField';

interface Props extends Pick<
  TextBoxProps,
  'label' | 'placeholder' | 'onChangeText' | 'style'
> {
  name: 'body' | 'handoverNote';
  /** The input is uncontrolled. It takes the field's value again only when this changes. */
  writeCount?: number;
}

export function ContentTextField({
  name,
  writeCount,
  onChangeText,
  ...inputProps
}: Props): ReactElement {
  const { value, setValue, errorCode } = useContentField(name);
  return (
    <ErrorAnchor invalid={Boolean(errorCode)}>
      <FieldFrame
        label={inputProps.label}
        error={errorCode && describeTextError(name, errorCode)}
      >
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
      </FieldFrame>
    </ErrorAnchor>
  );
}
