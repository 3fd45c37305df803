/** Controls that each edit a part of the agency form's `billingFlags`. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgencyFlag } from '../../api/schema.generated';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ChipGroup } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import {
  AGENCY_FLAG_LEVELS,
  selectAgencyFlag,
  type LeveledAddition,
} from '../../domain/agencyFlags';
import { spacing } from '../../theme';

type LevelFlag = (typeof AGENCY_FLAG_LEVELS)[LeveledAddition][number];

export function FlagCheckbox({
  flag,
}: {
  flag: Exclude<AgencyFlag, LevelFlag>;
}): ReactElement {
  const { t } = useTranslation();
  const { value: flags, setValue } = useFormField<AgencyFlag[]>('billingFlags');
  return (
    <CheckboxRow
      title={t(`common.agencyFlag.${flag}`)}
      subtitle={t(`settings.agency.description.${flag}`)}
      checked={flags.includes(flag)}
      onChange={isChecked =>
        setValue(selectAgencyFlag(flags, [flag], isChecked ? flag : undefined))
      }
    />
  );
}

export function LevelChips({
  addition,
}: {
  addition: LeveledAddition;
}): ReactElement {
  const { t } = useTranslation();
  const { value: flags, setValue } = useFormField<AgencyFlag[]>('billingFlags');
  const label = t(`settings.agency.addition.${addition}`);
  const levels: readonly LevelFlag[] = AGENCY_FLAG_LEVELS[addition];
  return (
    <View style={styles.row}>
      <FieldFrame label={label}>
        <ChipGroup
          label={label}
          options={(['none', ...levels] as const).map(value => ({
            value,
            label: t(`settings.agency.level.${value}`),
          }))}
          value={levels.find(level => flags.includes(level)) ?? 'none'}
          onChange={level =>
            setValue(
              selectAgencyFlag(
                flags,
                levels,
                level === 'none' ? undefined : level,
              ),
            )
          }
        />
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
