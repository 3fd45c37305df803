import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { useProfile } from '../../../queries/session';
import { VisitDetails } from '../VisitDetails';
import { VisitLinks } from './VisitLinks';

interface Props {
  visit: Visit;
  header: ReactNode;
  notice: ReactNode;
  onRestore(): void;
  onCorrect(): void;
}

/** A recorded or cancelled visit, which cannot be rescheduled. */
export function ClosedVisitView({
  visit,
  header,
  notice,
  onRestore,
  onCorrect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useProfile().role === 'admin';
  return (
    <Screen>
      {header}
      <ScreenBody>
        {notice}
        {visit.status === 'recorded' && (
          <Banner tone="neutral" message={t('schedule.form.recordedNote')} />
        )}
        <VisitDetails visit={visit} />
        <VisitLinks visit={visit} />
      </ScreenBody>
      {visit.status === 'cancelled' && (
        <ScreenFooter>
          <Button
            label={t('schedule.restore.action')}
            icon={Undo2}
            onPress={onRestore}
          />
        </ScreenFooter>
      )}
      {visit.status === 'recorded' && isAdmin && (
        <ScreenFooter>
          <Button
            label={t('schedule.correction.action')}
            variant="secondary"
            icon={Pencil}
            onPress={onCorrect}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
