import UserPlus from 'lucide-react-native/icons/user-plus';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../api/schema.generated';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryState';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { getStaffStatus, STAFF_STATUSES } from '../../domain/staffStatus';
import type { MainScreenProps } from '../../navigation/routes';
import { useStaffList } from '../../queries/staff';

function StaffRow({
  staff,
  onPress,
}: {
  staff: Staff;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar name={staff.displayName} />}
      title={staff.displayName}
      subtitle={
        getStaffStatus(staff) === 'invited'
          ? staff.email
          : t(`common.profession.${staff.profession}`)
      }
      trailing={
        staff.role === 'admin' && <Badge label={t('common.role.admin')} />
      }
      onPress={onPress}
    />
  );
}

export function StaffListScreen({
  navigation,
}: MainScreenProps<'StaffList'>): ReactElement {
  const { t } = useTranslation();
  const query = useStaffList();
  const sections = STAFF_STATUSES.map(status => ({
    status,
    members:
      query.data?.filter(staff => getStaffStatus(staff) === status) ?? [],
  })).filter(({ members }) => members.length > 0);

  function openForm(staffId?: string): void {
    navigation.navigate('StaffForm', { staffId });
  }

  return (
    <Screen>
      <ScreenHeader title={t('staff.title')} onBack={navigation.goBack} />
      <ScreenBody>
        {query.data ? (
          <StaleDataBanner query={query} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
        {sections.map(({ status, members }) => (
          <Fragment key={status}>
            <SectionTitle
              title={t('staff.sectionTitle', {
                status: t(`staff.status.${status}`),
                value: members.length,
              })}
            />
            <RowsCard>
              {members.map(staff => (
                <StaffRow
                  key={staff.id}
                  staff={staff}
                  onPress={() => openForm(staff.id)}
                />
              ))}
            </RowsCard>
          </Fragment>
        ))}
        {query.data?.length === 1 && (
          <Banner tone="info" message={t('staff.aloneMessage')} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('staff.invite')} icon={UserPlus} onPress={openForm} />
      </ScreenFooter>
    </Screen>
  );
}
