import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vitals } from '../../../api/schema.generated';
import { RowsCard } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Typography } from '../../../components/Typography';
import { VITAL_NAMES, type VitalName } from '../../../domain/vitals';
import { VitalPicker } from './VitalPicker';
import { VitalRow } from './VitalRow';

interface Props {
  previousVitals: Vitals;
  /** Called once the picker has taken its last vital and has closed. */
  onComplete(): void;
}

export function VitalsCard({
  previousVitals,
  onComplete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [pickerName, setPickerName] = useState<VitalName>();
  const [completionCount, setCompletionCount] = useState(0);

  // A closing sheet returns the focus to its opener, which would undo an earlier scroll.
  const notifyComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (completionCount > 0) {
      notifyComplete();
    }
  }, [completionCount]);

  return (
    <>
      <SectionTitle
        title={t('editor.sections.vitals')}
        trailing={
          <Typography variant="label" color="primary">
            {t('editor.vitals.hint')}
          </Typography>
        }
      />
      <RowsCard>
        {VITAL_NAMES.map(name => (
          <VitalRow
            key={name}
            name={name}
            previousValue={previousVitals[name] ?? null}
            onOpenPicker={setPickerName}
          />
        ))}
      </RowsCard>
      {pickerName && (
        <VitalPicker
          initialName={pickerName}
          previousVitals={previousVitals}
          onComplete={() => setCompletionCount(completionCount + 1)}
          onClose={() => setPickerName(undefined)}
        />
      )}
    </>
  );
}
