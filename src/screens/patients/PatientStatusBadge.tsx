import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PatientStatus } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';

/** Renders nothing for an active patient. */
export function PatientStatusBadge({
  status,
}: {
  status: PatientStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  return status === 'active' ? null : (
    <Badge
      label={t(`patients.status.${status}`)}
      tone={status === 'hospitalized' ? 'info' : 'neutral'}
    />
  );
}
