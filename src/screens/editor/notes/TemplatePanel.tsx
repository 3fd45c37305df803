import { useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Template, VisitRecord } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/Chip';
import type { RecordContent } from '../../../domain/recordContent';
import {
  appendText,
  findItemTexts,
  removeText,
  replaceText,
} from '../../../domain/templateText';
import { useTemplates } from '../../../queries/templates';
import { useContentField } from '../useContentField';
import { TemplateItems, type ItemChange } from './TemplateItems';

function applyItemChange(
  body: string,
  { oldText, newText }: ItemChange,
): string {
  if (oldText === undefined) {
    return appendText(body, newText ?? '');
  }
  return newText === undefined
    ? removeText(body, oldText)
    : replaceText(body, oldText, newText);
}

/** Returns the first of `preferredIds` that still exists, or else the first template. */
function findOpenTemplate(
  templates: Template[],
  preferredIds: (string | undefined)[],
): Template | undefined {
  return (
    preferredIds
      .map(id => templates.find(template => template.id === id))
      .find(Boolean) ?? templates[0]
  );
}

interface Props {
  /** The patient's earlier records, newest first. */
  history: VisitRecord[];
  onEditBody(edit: (body: string) => string): void;
}

export function TemplatePanel({
  history,
  onEditBody,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const form = useForm<RecordContent>();
  const { data: templates, error, refetch } = useTemplates();
  const { value: templateIds, setValue: setTemplateIds } =
    useContentField('templateIds');
  const [initialBody] = useState(() => form.getState().values.body);
  const [chosenId, setChosenId] = useState<string>();
  const [textsByTemplateId, setTextsByTemplateId] = useState<
    Record<string, string[]>
  >({});

  if (!templates) {
    return (
      error && (
        <Banner
          tone="neutral"
          message={t('editor.templates.unavailable')}
          onPress={refetch}
        />
      )
    );
  }
  const template = findOpenTemplate(templates, [
    chosenId,
    ...templateIds,
    ...history.flatMap(record => record.templateIds),
  ]);
  if (!template) {
    return <Banner tone="neutral" message={t('editor.templates.empty')} />;
  }

  const { id, items } = template;
  const selectedTexts = templateIds.includes(id)
    ? (textsByTemplateId[id] ?? findItemTexts(initialBody, items))
    : [];

  function changeItem(change: ItemChange): void {
    const texts = selectedTexts
      .filter(text => text !== change.oldText)
      .concat(change.newText ?? []);
    setChosenId(id);
    setTextsByTemplateId({ ...textsByTemplateId, [id]: texts });
    if (texts.length === 0) {
      setTemplateIds(templateIds.filter(templateId => templateId !== id));
    } else if (!templateIds.includes(id)) {
      setTemplateIds([...templateIds, id]);
    }
    onEditBody(body => applyItemChange(body, change));
  }

  return (
    <>
      <ChipGroup
        label={t('editor.templates.label')}
        options={templates.map(option => ({
          value: option.id,
          label: option.name,
        }))}
        value={id}
        onChange={templateId => setChosenId(templateId)}
      />
      <TemplateItems
        items={items}
        selectedTexts={selectedTexts}
        onChange={changeItem}
      />
    </>
  );
}
