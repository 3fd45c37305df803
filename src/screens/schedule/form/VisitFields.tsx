import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../../api/constraints.generated';
import { FormChipField } from '../../../components/form/FormChipField';
import { DurationField } from './DurationField';
import { StaffField } from './StaffField';
import { StartField } from './StartField';

/** The fields that decide a visit's fees. */
export function DurationAndTypeFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DurationField />
      <FormChipField
        name="visitType"
        label={t('schedule.form.visitType')}
        options={ENUM_VALUES.VisitType.map(value => ({
          value,
          label: t(`common.visitType.${value}`),
        }))}
      />
    </>
  );
}

/** The fields that a new and an existing visit share. */
export function VisitFields(): ReactElement {
  return (
    <>
      <StaffField />
      <StartField />
      <DurationAndTypeFields />
    </>
  );
}
