import { useNavigation } from '@react-navigation/native';
import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import { ApiError } from '../../api/errors';
import type { Template } from '../../api/schema.generated';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import {
  appendItemDraft,
  isEmptyItemDraft,
  toItemDraft,
  toTemplateItem,
  type ItemDraft,
} from '../../domain/templateDraft';
import { useSaveTemplate } from '../../queries/templateAdmin';
import { DeleteTemplateButton } from './DeleteTemplateButton';
import { TemplateConflictSheet } from './TemplateConflictSheet';
import { TemplateItemsField } from './TemplateItemsField';

interface Values {
  name: string;
  category: string;
  items: ItemDraft[];
}

interface Props {
  /** Omitted for a new template. */
  template?: Template;
  /** Discards the input and edits `template` instead. */
  onReload(template: Template): void;
}

export function TemplateForm({ template, onReload }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: saveTemplate } = useSaveTemplate();
  /** The stored version that saving replaces. */
  const baseRef = useRef(template);
  const [newerTemplate, setNewerTemplate] = useState<Template>();
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves in the render after the deletion, when unsaved input is no longer guarded.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  async function submitValues(
    values: Values,
  ): Promise<SubmissionErrors | void> {
    const input = {
      name: values.name.trim(),
      category: values.category.trim(),
      items: values.items
        .filter(draft => !isEmptyItemDraft(draft))
        .map(toTemplateItem),
    };
    try {
      await saveTemplate({ base: baseRef.current, input });
      showToast(t('common.saved'));
    } catch (error) {
      const errorBody = error instanceof ApiError ? error.body : undefined;
      if (errorBody?.code === 'not_found') {
        baseRef.current = undefined;
        return { [FORM_ERROR]: t('templates.conflict.deleted') };
      }
      if (errorBody?.code === 'stale_version') {
        setNewerTemplate(errorBody.currentResource as Template);
      }
      throw error;
    }
  }

  return (
    <FormScreen<Values>
      header={
        <ScreenHeader
          title={t(template ? 'templates.editTitle' : 'templates.add')}
          onBack={navigation.goBack}
          trailing={
            template && (
              <DeleteTemplateButton
                template={template}
                onDeleted={() => setIsDeleted(true)}
              />
            )
          }
        />
      }
      initialValues={{
        name: template?.name ?? '',
        category: template?.category ?? '',
        items: template?.items.map(toItemDraft) ?? appendItemDraft([]),
      }}
      guardsLeaving={!isDeleted}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
      onSubmitted={navigation.goBack}
    >
      <Card>
        <FormTextField
          required
          name="name"
          label={t('templates.name')}
          placeholder={t('templates.namePlaceholder')}
          limits={LIMITS.TemplateInput.name}
        />
        <FormTextField
          name="category"
          label={t('templates.category')}
          placeholder={t('templates.categoryPlaceholder')}
          limits={LIMITS.TemplateInput.category}
        />
      </Card>
      <TemplateItemsField />
      {newerTemplate && (
        <TemplateConflictSheet
          newerTemplate={newerTemplate}
          onOverwrite={() => {
            baseRef.current = newerTemplate;
          }}
          onReload={() => onReload(newerTemplate)}
          onClose={() => setNewerTemplate(undefined)}
        />
      )}
    </FormScreen>
  );
}
