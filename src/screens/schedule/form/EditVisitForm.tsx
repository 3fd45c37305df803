import { useNavigation } from '@react-navigation/native';
import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { useFormField } from '../../../components/form/useFormField';
import {
  listEditedVisits,
  type VisitEdit,
} from '../../../domain/schedule/series';
import { useFollowingVisits } from '../../../queries/visitSeries';
import { showSaveToast, type SaveEdit } from '../useVisitEdit';
import { SeriesScopeChoice } from './SeriesScopeChoice';
import { VisitFields } from './VisitFields';
import {
  toFormValues,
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

interface ObserverProps {
  visit: Visit;
  onVisitChange(visit: Visit): void;
}

/** Reports each newer `visit` for as long as the user has changed nothing. */
function PristineVisitObserver({ visit, onVisitChange }: ObserverProps): null {
  const { pristine } = useFormState({ subscription: { pristine: true } });
  useEffect(() => {
    if (pristine) {
      onVisitChange(visit);
    }
  }, [pristine, visit, onVisitChange]);
  return null;
}

interface Props {
  visit: Visit;
  header: ReactNode;
  notice: ReactNode;
  saveEdit: SaveEdit;
  onCancelVisit?(): void;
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
  // An edit is based on the visit as it was shown, so that a colleague's later change is a conflict.
  const [original, setOriginal] = useState(visit);
  const initialValues = toFormValues(original);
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
      key={JSON.stringify(initialValues)}
      initialValues={initialValues}
      submitLabel={t('common.save')}
      footer={<EditWarnings {...series} />}
      onSubmit={saveVisit}
      onSubmitted={navigation.goBack}
    >
      <PristineVisitObserver visit={visit} onVisitChange={setOriginal} />
      {notice}
      <Card>
        <VisitFields />
        <ScopeField {...series} />
      </Card>
      <VisitLinks visit={visit} onCancelVisit={onCancelVisit} />
    </FormScreen>
  );
}
