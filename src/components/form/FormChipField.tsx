import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, WrapRow, type Option } from '../Chip';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { ErrorAnchor } from './FormBody';
import { useFormField } from './useFormField';

interface Props<Value> extends Omit<FieldFrameProps, 'error'> {
  name: string;
  options: readonly Option<Value>[];
}

/** One choice. When `clearable`, pressing the selected chip sets the value to null. */
export function FormChipField<Value extends string | number>({
  name,
  options,
  clearable = false,
  ...frame
}: Props<Value> & { clearable?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<Value | null | undefined>(
    name,
    choice =>
      frame.required && (choice === null || choice === undefined)
        ? t('common.validation.requiredChoice', { label: frame.label })
        : undefined,
  );
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <FieldFrame {...frame} error={error}>
        <ChipGroup
          label={frame.label}
          options={options}
          value={value}
          onChange={choice =>
            setValue(clearable && choice === value ? null : choice)
          }
        />
      </FieldFrame>
    </ErrorAnchor>
  );
}

/** Any number of choices, held as an array. */
export function FormMultiChipField<Value extends string>({
  name,
  options,
  ...frame
}: Props<Value>): ReactElement {
  const { value: choices, setValue, error } = useFormField<Value[]>(name);
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <FieldFrame {...frame} error={error}>
        <WrapRow>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              selected={choices.includes(value)}
              onPress={() =>
                setValue(
                  choices.includes(value)
                    ? choices.filter(choice => choice !== value)
                    : [...choices, value],
                )
              }
            />
          ))}
        </WrapRow>
      </FieldFrame>
    </ErrorAnchor>
  );
}
