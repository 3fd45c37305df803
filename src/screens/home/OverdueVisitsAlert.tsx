import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getTokyoDate } from '../../domain/calendar';
import { listVisitsOnDate } from '../../domain/schedule/visit';
import { formatShortDate } from '../../i18n/formatters';
import { useOverdueVisits } from '../../queries/visits';

interface Props {
  onSelectDate(date: string): void;
}

/** Leads to the oldest recent date on which the user still owes a record. */
export function OverdueVisitsAlert({
  onSelectDate,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: visits = [] } = useOverdueVisits();
  const [oldestVisit] = visits;
  if (!oldestVisit) {
    return null;
  }
  const date = getTokyoDate(oldestVisit.start);
  return (
    <Banner
      message={t('home.overdue', {
        date: formatShortDate(date),
        visitCount: listVisitsOnDate(visits, date).length,
      })}
      onPress={() => onSelectDate(date)}
    />
  );
}
