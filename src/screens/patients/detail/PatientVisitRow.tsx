import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { ListRow } from '../../../components/ListRow';
import { joinParts } from '../../../i18n/formatters';
import { useStaffName } from '../../../queries/staff';
import { VisitStatusBadge } from '../../schedule/VisitStatusBadge';
import { formatVisitDateTimes } from '../../schedule/visitText';

interface Props {
  visit: Visit;
  onPress(): void;
}

export function PatientVisitRow({ visit, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  return (
    <ListRow
      title={formatVisitDateTimes(visit)}
      subtitle={joinParts(
        getStaffName(visit.staffId),
        t(`common.visitType.${visit.visitType}`),
      )}
      trailing={
        visit.status !== 'planned' && <VisitStatusBadge status={visit.status} />
      }
      onPress={onPress}
    />
  );
}
