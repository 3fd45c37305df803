import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../api/schema.generated';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { showErrorToast, showToast } from '../../components/toast';
import { useDeleteTemplate } from '../../queries/templateAdmin';

interface Props {
  template: Template;
  onDeleted(): void;
}

export function DeleteTemplateButton({
  template,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteTemplate();

  function deleteTemplate(): void {
    deletion.mutate(template.id, {
      onSuccess() {
        setIsConfirming(false);
        showToast(t('templates.delete.done'));
        onDeleted();
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('templates.delete.action')}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('templates.delete.title', { name: template.name })}
          message={t('templates.delete.message')}
          confirmLabel={t('common.delete')}
          loading={deletion.isPending}
          onConfirm={deleteTemplate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
