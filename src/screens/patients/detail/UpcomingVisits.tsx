import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowsCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryPlaceholder } from '../../../components/QueryState';
import { SectionTitle } from '../../../components/SectionTitle';
import { getTokyoDate } from '../../../domain/calendar';
import { isVisitOpen } from '../../../domain/schedule/visit';
import { useToday } from '../../../hooks/useNow';
import { usePatientVisits } from '../../../queries/visits';
import { PatientVisitRow } from './PatientVisitRow';

const COLLAPSED_VISIT_COUNT = 3;

export function UpcomingVisits({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = usePatientVisits(patientId);
  const [shownCount, setShownCount] = useState(COLLAPSED_VISIT_COUNT);
  const visits = query.data?.filter(
    visit => isVisitOpen(visit) && getTokyoDate(visit.start) >= today,
  );

  return (
    <>
      <SectionTitle
        title={t('patients.detail.upcomingVisits')}
        trailing={
          <Button
            compact
            variant="link"
            icon={Plus}
            label={t('patients.detail.addVisit')}
            onPress={() => navigation.navigate('VisitForm', { patientId })}
          />
        }
      />
      {visits ? (
        <RowsCard>
          {visits.length === 0 && (
            <ListRow
              title={t('patients.detail.noUpcomingVisits')}
              titleColor="textMuted"
            />
          )}
          {visits.slice(0, shownCount).map(visit => (
            <PatientVisitRow
              key={visit.id}
              visit={visit}
              onPress={() =>
                navigation.navigate('VisitForm', { visitId: visit.id })
              }
            />
          ))}
          {visits.length > shownCount && (
            <Button
              variant="link"
              label={t('patients.detail.moreVisits', {
                total: visits.length - shownCount,
              })}
              onPress={() => setShownCount(Infinity)}
            />
          )}
        </RowsCard>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}
