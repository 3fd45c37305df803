import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import type { AgencyInput } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Card, RowsCard } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import type { MainScreenProps } from '../../navigation/routes';
import { useUpdateAgency } from '../../queries/agency';
import { useProfile } from '../../queries/session';
import { FlagCheckbox, LevelChips } from './agencyFlagFields';

export function AgencyFormScreen({
  navigation,
}: MainScreenProps<'AgencyForm'>): ReactElement {
  const { t } = useTranslation();
  const { name, feeRevision, billingFlags } = useProfile().agency;
  const { mutateAsync: updateAgency } = useUpdateAgency();

  async function submitValues(
    _: AgencyInput,
    changes: AgencyInput,
  ): Promise<void> {
    await updateAgency(changes);
    showToast(t('common.saved'));
  }

  return (
    <FormScreen<AgencyInput>
      header={
        <ScreenHeader
          title={t('settings.agency.title')}
          onBack={navigation.goBack}
        />
      }
      initialValues={{ name, billingFlags }}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
      onSubmitted={navigation.goBack}
    >
      <Card>
        <FormTextField
          required
          name="name"
          label={t('auth.field.agencyName')}
          limits={LIMITS.AgencyInput.name}
        />
        <FieldFrame label={t('settings.agency.feeRevision')}>
          <Typography>
            {t('settings.agency.feeRevisionValue', { year: feeRevision })}
          </Typography>
        </FieldFrame>
      </Card>
      <Banner tone="info" message={t('settings.agency.flagsIntroduction')} />
      <SectionTitle title={t('settings.agency.section.medical')} />
      <RowsCard>
        <FlagCheckbox flag="twentyFourHourResponse" />
        <LevelChips addition="enhancedType" />
      </RowsCard>
      <SectionTitle title={t('settings.agency.section.longTermCare')} />
      <RowsCard>
        <FlagCheckbox flag="emergencyResponse" />
        <FlagCheckbox flag="terminalCare" />
        <LevelChips addition="nursingSystem" />
        <LevelChips addition="serviceSystem" />
      </RowsCard>
      <SectionTitle title={t('settings.agency.section.shared')} />
      <RowsCard>
        <FlagCheckbox flag="specialManagement" />
      </RowsCard>
    </FormScreen>
  );
}
