import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../components/InfoRow';
import { Typography } from '../../../components/Typography';

/** Shows '' as not set. */
export function DetailText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return text === '' ? (
    <Typography variant="caption" color="textMuted">
      {t('common.notSet')}
    </Typography>
  ) : (
    <Typography selectable variant="label">
      {text}
    </Typography>
  );
}

export function DetailRow({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <InfoRow label={label}>
      <DetailText text={text} />
    </InfoRow>
  );
}
