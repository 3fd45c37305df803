import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FieldFrame } from '../../../components/FieldFrame';
import type {
  PatientFieldName,
  PatientFields,
} from '../../../domain/patientEdit';
import type { Prompt } from '../../../hooks/usePrompt';
import { useStaffName } from '../../../queries/staff';
import { formatPatientField } from '../patientText';

export interface FieldConflict {
  edited: PatientFields;
  stored: PatientFields;
  fieldNames: PatientFieldName[];
}

interface Props {
  /** Answered with the fields that keep their stored value, or with null to go on editing. */
  prompt: Prompt<FieldConflict, PatientFieldName[] | null>;
}

export function FieldConflictSheet({
  prompt: { question: conflict, resolve },
}: Props): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const [storedNames, setStoredNames] = useState<PatientFieldName[]>([]);

  function chooseSide(name: PatientFieldName, side: 'edited' | 'stored'): void {
    const otherNames = storedNames.filter(other => other !== name);
    setStoredNames(side === 'stored' ? [...otherNames, name] : otherNames);
  }

  return (
    <ConfirmSheet
      title={t('patients.conflict.title')}
      message={t('patients.conflict.message')}
      confirmLabel={t('patients.conflict.confirm')}
      cancelLabel={t('common.leave.cancel')}
      onConfirm={() => resolve(storedNames)}
      onCancel={() => resolve(null)}
    >
      {conflict.fieldNames.map(name => (
        <FieldFrame key={name} label={t(`patients.field.${name}`)}>
          <RowsCard>
            {(['edited', 'stored'] as const).map(side => (
              <CheckboxRow
                key={side}
                title={
                  formatPatientField(conflict[side], name, getStaffName) ||
                  t('common.notSet')
                }
                subtitle={t(`patients.conflict.${side}`)}
                checked={storedNames.includes(name) === (side === 'stored')}
                onChange={() => chooseSide(name, side)}
              />
            ))}
          </RowsCard>
        </FieldFrame>
      ))}
    </ConfirmSheet>
  );
}
