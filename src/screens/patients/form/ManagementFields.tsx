import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import type { Patient } from '../../../api/schema.generated';
import {
  FormChipField,
  FormMultiChipField,
} from '../../../components/form/FormChipField';
import { Typography } from '../../../components/Typography';
import { useProfile } from '../../../queries/session';
import { useStaffList } from '../../../queries/staff';
import { PatientTextField } from './PatientTextField';

interface Props {
  /** Undefined for a new patient. */
  patient: Patient | undefined;
}

function AdminFields({ patient }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: staffList = [] } = useStaffList();
  // A deactivated member stays listed while assigned, so that they can be removed.
  const assignableStaff = staffList.filter(
    ({ id, active }) => active || patient?.assignedStaffIds.includes(id),
  );
  return (
    <>
      <FormMultiChipField
        name="assignedStaffIds"
        label={t('patients.field.assignedStaffIds')}
        options={assignableStaff.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
      />
      <FormMultiChipField
        name="billingFlags"
        label={t('patients.field.billingFlags')}
        options={ENUM_VALUES.PatientFlag.map(value => ({
          value,
          label: t(`common.patientFlag.${value}`),
        }))}
      />
      <PatientTextField
        name="patientNo"
        required={patient !== undefined}
        hint={patient ? undefined : t('patients.form.patientNoHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

export function ManagementFields({ patient }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  return (
    <>
      <FormChipField
        name="status"
        label={t('patients.field.status')}
        options={ENUM_VALUES.PatientStatus.map(value => ({
          value,
          label: t(`patients.status.${value}`),
        }))}
      />
      {role === 'admin' ? (
        <AdminFields patient={patient} />
      ) : (
        <Typography variant="caption" color="textMuted">
          {t('patients.form.adminOnly')}
        </Typography>
      )}
    </>
  );
}
