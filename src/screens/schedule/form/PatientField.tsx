import { useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { useFormField } from '../../../components/form/useFormField';
import { PickerField } from '../../../components/PickerField';
import { PatientPickerSheet } from '../../patients/PatientPickerSheet';
import { useVisitFormValues, type VisitFormValues } from './visitFormValues';

export function PatientField(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<VisitFormValues>();
  const { patientName } = useVisitFormValues();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('schedule.form.patient');
  const { setValue, error } = useFormField<string>('patientId', patientId =>
    patientId ? undefined : t('common.validation.requiredChoice', { label }),
  );
  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <PickerField
        required
        label={label}
        value={patientName || undefined}
        placeholder={t('schedule.form.patientPlaceholder')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PatientPickerSheet
          onSelect={patient => {
            setValue(patient.id);
            form.change('patientName', patient.name);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ErrorAnchor>
  );
}
