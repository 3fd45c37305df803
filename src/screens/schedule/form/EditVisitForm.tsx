import { useNavigation } from '@react-navigation/native';
import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { useFormField } from '../../../components/form/useFormField';
import { toIsoString } from '../../../domain/calendar';
import {
  listEditedVisits,
  type VisitEdit,
} from '../../../domain/schedule/series';
import { useFollowingVisits } from '../../../queries/visitSeries';
import { showSaveToast, type SaveEdit } from '../useVisitEdit';
import { SeriesScopeChoice } from './SeriesScopeChoice';
import { VisitFields } from './VisitFields';
import {
  toVisitFields,
  useVisitFormValues,
  type SeriesScope,
  type VisitFormValues,
} from './visitFormValues';
import { VisitLinks } from './VisitLinks';
import { VisitWarnings } from './VisitWarnings';

interface Series {
  original: Visit;
  followingVisits: Visit[] | undefined;
}

function createEdit(
  { original, followingVisits }: Series,
  values: VisitFormValues,
): VisitEdit {
  return {
    original,
    edited: { ...original, ...toVisitFields(values) },
    followingVisits: values.scope === 'following' ? followingVisits : [],
  };
}

function ScopeField({ followingVisits }: Series): ReactElement {
  const { value, setValue } = useFormField<SeriesScope>('scope');
  return (
    <SeriesScopeChoice
      followingVisits={followingVisits}
      scope={value}
      onChange={setValue}
    />
  );
}

function EditWarnings(series: Series): ReactElement {
  const values = useVisitFormValues();
  const slots = listEditedVisits(createEdit(series, values));
  return <VisitWarnings patientId={values.patientId} slots={slots} />;
}

interface Props {
  visit: Visit;
  header: ReactNode;
  notice: ReactNode;
  saveEdit: SaveEdit;
  onCancelVisit(): void;
}

export function EditVisitForm({
  visit,
  header,
  notice,
  saveEdit,
  onCancelVisit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The edit is based on the visit as it was shown, so that a colleague's later change is a conflict.
  const [original] = useState(visit);
  const series = { original, followingVisits: useFollowingVisits(original) };

  async function saveVisit(values: VisitFormValues): Promise<SubmissionErrors> {
    const result = await saveEdit(createEdit(series, values));
    showSaveToast(result, t('common.saved'));
    return result === 'dismissed'
      ? { [FORM_ERROR]: t('common.error.stale_version') }
      : undefined;
  }

  return (
    <FormScreen<VisitFormValues>
      header={header}
      initialValues={{
        patientId: original.patientId,
        patientName: original.patientName,
        staffId: original.staffId,
        start: toIsoString(original.start),
        durationMin: String(original.durationMin),
        visitType: original.visitType,
        repeatWeeks: 1,
        scope: 'single',
      }}
      submitLabel={t('common.save')}
      footer={<EditWarnings {...series} />}
      onSubmit={saveVisit}
      onSubmitted={navigation.goBack}
    >
      {notice}
      <Card>
        <VisitFields />
        <ScopeField {...series} />
      </Card>
      <VisitLinks visit={visit} onCancelVisit={onCancelVisit} />
    </FormScreen>
  );
}
