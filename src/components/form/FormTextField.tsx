import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters, isBlank } from '../../domain/text';
import { formatInteger } from '../../i18n/formatters';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { TextBox, type TextBoxProps } from '../TextBox';
import { ErrorAnchor } from './FormBody';
import { useFormField } from './useFormField';

interface Props
  extends
    Omit<FieldFrameProps, 'error'>,
    Omit<TextBoxProps, 'defaultValue' | 'onChangeText' | 'invalid'> {
  name: string;
  /** The property's entry in the generated `LIMITS`. */
  limits?: { minLength?: number; maxLength?: number };
  /** Runs on text that is not blank and is within `limits`. */
  validate?(text: string): string | undefined;
}

export function FormTextField({
  name,
  label,
  required = false,
  hint,
  limits = {},
  validate,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { minLength = 0, maxLength = Infinity } = limits;

  function validateText(text: string = ''): string | undefined {
    if (isBlank(text)) {
      return required ? t('common.validation.required', { label }) : undefined;
    }
    const characterCount = countCharacters(text);
    if (characterCount > maxLength) {
      return t('common.validation.maxLength', {
        limit: formatInteger(maxLength),
      });
    }
    if (characterCount < minLength) {
      return t('common.validation.minLength', { limit: minLength });
    }
    return validate?.(text);
  }

  const { value, setValue, error } = useFormField<string | undefined>(
    name,
    validateText,
  );
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <FieldFrame label={label} required={required} hint={hint} error={error}>
        <TextBox
          {...inputProps}
          label={label}
          invalid={Boolean(error)}
          defaultValue={value}
          onChangeText={setValue}
        />
      </FieldFrame>
    </ErrorAnchor>
  );
}
