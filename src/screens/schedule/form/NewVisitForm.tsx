import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getTokyoDate } from '../../../domain/calendar';
import {
  getDefaultStart,
  listWeeklyStarts,
} from '../../../domain/schedule/visit';
import { useNow } from '../../../hooks/useNow';
import type { MainRoutes } from '../../../navigation/routes';
import { usePatient } from '../../../queries/patients';
import { useProfile } from '../../../queries/session';
import { useVisitWriter } from '../../../queries/visits';
import { showSaveToast } from '../useVisitEdit';
import { PatientField } from './PatientField';
import { RepeatField } from './RepeatField';
import { VisitFields } from './VisitFields';
import {
  toFormValues,
  toVisitFields,
  useVisitFormValues,
  type VisitFormValues,
} from './visitFormValues';
import { VisitWarnings } from './VisitWarnings';

const DEFAULT_DURATION_MIN = 60;

function SeriesWarnings(): ReactElement {
  const values = useVisitFormValues();
  const slots = listWeeklyStarts(values.start, values.repeatWeeks).map(
    start => ({ ...toVisitFields(values), start }),
  );
  return <VisitWarnings patientId={values.patientId} slots={slots} />;
}

export function NewVisitForm(prefill: MainRoutes['VisitForm']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const visitWriter = useVisitWriter();
  const nowMs = useNow();
  const { data: patient } = usePatient(prefill.patientId);

  async function createVisit(values: VisitFormValues): Promise<void> {
    const { patientId, patientName, repeatWeeks } = values;
    const { type } = await visitWriter.createVisit(
      { ...toVisitFields(values), patientId, repeatWeeks },
      patientName,
    );
    showSaveToast(type === 'sent' ? 'sent' : 'queued', t('common.saved'));
  }

  return (
    <FormScreen<VisitFormValues>
      header={
        <ScreenHeader
          title={t('schedule.form.newTitle')}
          onBack={navigation.goBack}
        />
      }
      initialValues={toFormValues({
        patientId: patient?.id ?? '',
        patientName: patient?.name ?? '',
        staffId: prefill.staffId ?? profile.id,
        start: prefill.start ?? getDefaultStart(getTokyoDate(nowMs), nowMs),
        durationMin: DEFAULT_DURATION_MIN,
        visitType: 'regular',
      })}
      submitLabel={t('common.save')}
      footer={<SeriesWarnings />}
      onSubmit={createVisit}
      onSubmitted={navigation.goBack}
    >
      <Card>
        <PatientField />
        <VisitFields />
        <RepeatField />
      </Card>
    </FormScreen>
  );
}
