import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowsCard } from '../../components/Card';
import { Checkmark } from '../../components/CheckboxRow';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { useProfile } from '../../queries/session';
import {
  SETUP_STEPS,
  useSetupProgress,
  type SetupStep,
} from '../../queries/setup';
import { sizes } from '../../theme';

/** Not counted as a step, because an agency may have filed no notification (届出). */
function AgencyFlagsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flagCount = useProfile().agency.billingFlags.length;
  return (
    <ListRow
      title={t('home.setup.agencyFlags.title')}
      subtitle={
        flagCount > 0
          ? t('home.setup.agencyFlags.selected', { flagCount })
          : t('home.setup.agencyFlags.hint')
      }
      leading={<Icon source={Building} size={sizes.checkbox} />}
      onPress={() => navigation.navigate('AgencyForm')}
    />
  );
}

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
        <AgencyFlagsRow />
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
