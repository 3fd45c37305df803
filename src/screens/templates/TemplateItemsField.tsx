import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldError } from '../../components/FieldFrame';
import { ErrorAnchor } from '../../components/form/FormBody';
import { useFormField } from '../../components/form/useFormField';
import { SectionTitle } from '../../components/SectionTitle';
import {
  appendItemDraft,
  isEmptyItemDraft,
  isValidItemDraft,
  moveItemDraft,
  type ItemDraft,
} from '../../domain/templateDraft';
import { TemplateItemCard } from './TemplateItemCard';

/** The form's `items`: an ordered list of cards that expand for editing. */
export function TemplateItemsField(): ReactElement {
  const { t } = useTranslation();
  const [removal, setRemoval] = useState<{ key: number; title: string }>();

  function validateDrafts(value: ItemDraft[]): string | undefined {
    if (value.every(isEmptyItemDraft)) {
      return t('templates.noItems');
    }
    return value.every(isValidItemDraft)
      ? undefined
      : t('templates.invalidItems');
  }

  const {
    value: drafts,
    setValue: setDrafts,
    error,
  } = useFormField('items', validateDrafts);

  function replaceDraft(changed: ItemDraft): void {
    setDrafts(
      drafts.map(draft => (draft.key === changed.key ? changed : draft)),
    );
  }

  function removeDraft(key: number): void {
    setDrafts(drafts.filter(draft => draft.key !== key));
    setRemoval(undefined);
  }

  return (
    <>
      <SectionTitle title={t('templates.items')} />
      {drafts.map((draft, index) => {
        const { key } = draft;
        const title =
          draft.label.trim() ||
          t('templates.item.untitled', { position: index + 1 });
        return (
          <TemplateItemCard
            key={key}
            draft={draft}
            title={title}
            showsErrors={Boolean(error)}
            isFirst={index === 0}
            isLast={index === drafts.length - 1}
            onChange={replaceDraft}
            onMove={offset => setDrafts(moveItemDraft(drafts, index, offset))}
            onRemove={() =>
              isEmptyItemDraft(draft)
                ? removeDraft(key)
                : setRemoval({ key, title })
            }
          />
        );
      })}
      {error && (
        <ErrorAnchor invalid>
          <FieldError message={error} />
        </ErrorAnchor>
      )}
      {drafts.length < LIMITS.TemplateInput.items.maxItems && (
        <Button
          label={t('templates.addItem')}
          icon={Plus}
          variant="secondary"
          onPress={() => setDrafts(appendItemDraft(drafts))}
        />
      )}
      {removal && (
        <ConfirmSheet
          destructive
          title={t('templates.item.removeTitle', { label: removal.title })}
          message={t('templates.item.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeDraft(removal.key)}
          onCancel={() => setRemoval(undefined)}
        />
      )}
    </>
  );
}
