import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../api/schema.generated';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { formatDateTime, joinParts } from '../../i18n/formatters';
import { summarizeItem } from './TemplateItemCard';

interface Props {
  newerTemplate: Template;
  /** Called before the form is submitted again. */
  onOverwrite(): void;
  onReload(): void;
  onClose(): void;
}

export function TemplateConflictSheet({
  newerTemplate,
  onOverwrite,
  onReload,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const { name, category, items, updatedAt } = newerTemplate;

  function overwriteTemplate(): void {
    onOverwrite();
    onClose();
    void form.submit();
  }

  return (
    <Sheet
      title={t('templates.conflict.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('templates.conflict.overwrite')}
            onPress={overwriteTemplate}
          />
          <Button
            label={t('templates.conflict.reload')}
            variant="secondary"
            onPress={onReload}
          />
        </>
      }
    >
      <Typography color="textMuted">
        {t('templates.conflict.message', { time: formatDateTime(updatedAt) })}
      </Typography>
      <SectionTitle title={joinParts(name, category)} />
      <RowsCard>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            subtitle={summarizeItem(item)}
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
