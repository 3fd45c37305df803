import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ErrorAnchor } from '../../../components/form/FormBody';
import { useFormField } from '../../../components/form/useFormField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PickerField } from '../../../components/PickerField';
import { QueryPlaceholder } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { useStaffList, useStaffName } from '../../../queries/staff';

export function StaffField(): ReactElement {
  const { t } = useTranslation();
  const staffQuery = useStaffList();
  const getStaffName = useStaffName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, setValue, error } = useFormField<string>('staffId');
  const label = t('schedule.form.staff');

  function selectStaff(staffId: string): void {
    setValue(staffId);
    setIsPickerOpen(false);
  }

  return (
    <ErrorAnchor invalid={Boolean(error)}>
      <PickerField
        label={label}
        value={getStaffName(value)}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={label} onClose={() => setIsPickerOpen(false)}>
          <View>
            {staffQuery.data
              ?.filter(staff => staff.active)
              .map(staff => (
                <ListRow
                  key={staff.id}
                  title={staff.displayName}
                  subtitle={t(`common.profession.${staff.profession}`)}
                  leading={<Avatar name={staff.displayName} />}
                  trailing={staff.id === value && <Icon source={Check} />}
                  hidesChevron
                  onPress={() => selectStaff(staff.id)}
                />
              )) ?? <QueryPlaceholder query={staffQuery} />}
          </View>
        </Sheet>
      )}
    </ErrorAnchor>
  );
}
