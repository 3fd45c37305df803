import { useState, type ReactElement } from 'react';
import { useTemplates } from '../../queries/templates';
import type { MainScreenProps } from '../../navigation/routes';
import { TemplateForm } from './TemplateForm';

export function TemplateFormScreen({
  route,
}: MainScreenProps<'TemplateForm'>): ReactElement {
  const { data: templates } = useTemplates();
  // The list that opens this screen has loaded it. Held in state, so that a live update never replaces the input.
  const [template, setTemplate] = useState(() =>
    templates?.find(({ id }) => id === route.params.templateId),
  );
  return (
    <TemplateForm
      key={template?.version}
      template={template}
      onReload={setTemplate}
    />
  );
}
