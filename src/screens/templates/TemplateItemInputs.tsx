import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame';
import { TextBox } from '../../components/TextBox';
import { Typography } from '../../components/Typography';
import {
  isEmptyItemDraft,
  toTemplateItem,
  validateItemDraft,
  type ItemDraft,
  type ItemDraftError,
} from '../../domain/templateDraft';
import { listItemTexts } from '../../domain/templateText';
import { formatInteger } from '../../i18n/formatters';
import { colors, radii, sizes, spacing } from '../../theme';

const FIELDS = ['label', 'text', 'choices'] as const;

const ERROR_MESSAGE_KEYS = {
  tooLong: 'common.validation.maxLength',
  tooManyChoices: 'templates.item.tooManyChoices',
  choiceTooLong: 'templates.item.choiceTooLong',
} as const;

interface Props {
  draft: ItemDraft;
  showsErrors: boolean;
  onChange(draft: ItemDraft): void;
}

/** An item's fields, and each sentence that selecting it can write to a record. */
export function TemplateItemInputs({
  draft,
  showsErrors,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const errors = showsErrors ? validateItemDraft(draft) : {};
  const item = toTemplateItem(draft);

  function describeDraftError(error: ItemDraftError, label: string): string {
    return error.kind === 'required'
      ? t('common.validation.required', { label })
      : t(ERROR_MESSAGE_KEYS[error.kind], {
          limit: formatInteger(error.limit),
        });
  }

  return (
    <>
      {FIELDS.map(field => {
        const label = t(`templates.item.${field}`);
        const error = errors[field];
        const isLabel = field === 'label';
        return (
          <FieldFrame
            key={field}
            label={label}
            required={isLabel}
            hint={isLabel ? undefined : t(`templates.item.${field}Hint`)}
            error={error && describeDraftError(error, label)}
          >
            <TextBox
              label={label}
              placeholder={t(`templates.item.${field}Placeholder`)}
              multiline={!isLabel}
              invalid={Boolean(error)}
              defaultValue={draft[field]}
              onChangeText={text => onChange({ ...draft, [field]: text })}
              style={field === 'text' && styles.shortInput}
            />
          </FieldFrame>
        );
      })}
      {!isEmptyItemDraft(draft) && (
        <View style={styles.preview}>
          <Typography variant="caption" color="primaryDark">
            {item.choices
              ? t('templates.item.choicesPreview', {
                  value: item.choices.length,
                })
              : t('templates.item.preview')}
          </Typography>
          {listItemTexts(item).map((text, index) => (
            <Typography key={index}>{text}</Typography>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortInput: { minHeight: sizes.control },
  preview: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
});
