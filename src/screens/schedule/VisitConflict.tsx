import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { VisitDetails } from './VisitDetails';

export interface VisitConflict {
  /** The visit as this user changed it. */
  visit: Visit;
  /** The newer visit on the server. */
  storedVisit: Visit;
}

export type ConflictChoice = 'mine' | 'stored';

export function VisitComparison({
  visit,
  storedVisit,
}: VisitConflict): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="info"
        message={t(
          storedVisit.status === 'recorded'
            ? 'schedule.stale.recordedMessage'
            : 'schedule.stale.message',
        )}
      />
      <SectionTitle title={t('schedule.stale.current')} />
      <VisitDetails visit={storedVisit} comparedVisit={visit} />
      <SectionTitle title={t('schedule.stale.mine')} />
      <VisitDetails visit={visit} comparedVisit={storedVisit} />
    </>
  );
}

interface ActionsProps {
  storedVisit: Visit;
  onChoose(choice: ConflictChoice): void;
}

export function ConflictActions({
  storedVisit,
  onChoose,
}: ActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('schedule.stale.keepCurrent')}
        onPress={() => onChoose('stored')}
      />
      {storedVisit.status !== 'recorded' && (
        <Button
          label={t('schedule.stale.keepMine')}
          variant="secondary"
          onPress={() => onChoose('mine')}
        />
      )}
    </>
  );
}
