import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitStatus } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { STATUS_APPEARANCES } from './visitAppearance';

export function VisitStatusBadge({
  status,
}: {
  status: VisitStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.visitStatus.${status}`)}
      {...STATUS_APPEARANCES[status]}
    />
  );
}
