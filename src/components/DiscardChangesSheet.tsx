import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  onConfirm(): void;
  onCancel(): void;
}

export function DiscardChangesSheet({
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.leave.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
