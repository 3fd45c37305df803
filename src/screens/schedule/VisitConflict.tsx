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

/** A recorded visit takes only a correction, which is made knowing that it is recorded. */
function canKeepChange({ visit, storedVisit }: VisitConflict): boolean {
  return storedVisit.status !== 'recorded' || visit.status === 'recorded';
}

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
          canKeepChange({ visit, storedVisit })
            ? 'schedule.stale.message'
            : 'schedule.stale.recordedMessage',
        )}
      />
      <SectionTitle title={t('schedule.stale.current')} />
      <VisitDetails visit={storedVisit} comparedVisit={visit} />
      <SectionTitle title={t('schedule.stale.mine')} />
      <VisitDetails visit={visit} comparedVisit={storedVisit} />
    </>
  );
}

interface ActionsProps extends VisitConflict {
  onChoose(choice: ConflictChoice): void;
}

export function ConflictActions({
  onChoose,
  ...conflict
}: ActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('schedule.stale.keepCurrent')}
        onPress={() => onChoose('stored')}
      />
      {canKeepChange(conflict) && (
        <Button
          label={t('schedule.stale.keepMine')}
          variant="secondary"
          onPress={() => onChoose('mine')}
        />
      )}
    </>
  );
}
