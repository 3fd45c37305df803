import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowsCard } from '../../components/Card';
import { Checkmark } from '../../components/CheckboxRow';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import {
  SETUP_STEPS,
  useSetupProgress,
  type SetupStep,
} from '../../queries/setup';

/** Guides an admin until the agency has its first visit. */
export function SetupChecklist({
  onAddVisit,
}: {
  onAddVisit(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useSetupProgress();
  if (!progress || progress.visit) {
    return null;
  }

  const actions: Record<SetupStep, () => void> = {
    staff: () => navigation.navigate('StaffForm', {}),
    patients: () => navigation.navigate('PatientForm', {}),
    templates: () => navigation.navigate('Tabs', { screen: 'Templates' }),
    visit: onAddVisit,
  };
  return (
    <>
      <SectionTitle
        title={t('home.setup.title')}
        trailing={
          <Typography variant="label" color="primary">
            {t('home.setup.progress', {
              doneCount: SETUP_STEPS.filter(step => progress[step]).length,
              stepCount: SETUP_STEPS.length,
            })}
          </Typography>
        }
      />
      <RowsCard>
        {SETUP_STEPS.map(step => (
          <ListRow
            key={step}
            title={t(`home.setup.${step}.title`)}
            subtitle={progress[step] ? undefined : t(`home.setup.${step}.hint`)}
            leading={<Checkmark checked={progress[step]} />}
            trailing={
              progress[step] && (
                <Badge label={t('home.setup.done')} tone="success" />
              )
            }
            onPress={actions[step]}
          />
        ))}
      </RowsCard>
    </>
  );
}
