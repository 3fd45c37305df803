import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENUM_VALUES } from '../../api/constraints.generated';
import type {
  Staff,
  StaffInvitationInput,
  StaffUpdate,
} from '../../api/schema.generated';
import { Card } from '../../components/Card';
import {
  DisplayNameField,
  EmailField,
} from '../../components/form/accountFields';
import { FormChipField } from '../../components/form/FormChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import { normalizeEmail } from '../../domain/credentials';
import { getStaffStatus } from '../../domain/staffStatus';
import type { MainScreenProps } from '../../navigation/routes';
import { useProfile } from '../../queries/session';
import { useStaffList } from '../../queries/staff';
import { useInviteStaff, useUpdateStaff } from '../../queries/staffAdmin';
import { ActivationButton } from './ActivationButton';
import { StaffStatusNotice } from './StaffStatusNotice';

function RoleAndProfessionFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FormChipField
        name="profession"
        label={t('staff.profession')}
        hint={t('staff.professionHint')}
        options={ENUM_VALUES.Profession.map(value => ({
          value,
          label: t(`common.profession.${value}`),
        }))}
      />
      <FormChipField
        name="role"
        label={t('staff.role')}
        hint={t('staff.roleHint')}
        options={ENUM_VALUES.Role.map(value => ({
          value,
          label: t(`common.role.${value}`),
        }))}
      />
    </Card>
  );
}

function InvitationForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: inviteStaff } = useInviteStaff();

  async function submitValues(values: StaffInvitationInput): Promise<void> {
    await inviteStaff({ ...values, email: normalizeEmail(values.email) });
    showToast(t('staff.invitationSent'));
  }

  return (
    <FormScreen<StaffInvitationInput>
      header={
        <ScreenHeader title={t('staff.invite')} onBack={navigation.goBack} />
      }
      initialValues={{
        displayName: '',
        email: '',
        profession: 'nurse',
        role: 'nurse',
      }}
      submitLabel={t('staff.sendInvitation')}
      onSubmit={submitValues}
      onSubmitted={navigation.goBack}
    >
      <Card>
        <DisplayNameField autoComplete="off" />
        <EmailField autoComplete="off" hint={t('staff.emailHint')} />
      </Card>
      <RoleAndProfessionFields />
    </FormScreen>
  );
}

function EditForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { mutateAsync: updateStaff } = useUpdateStaff(staff.id);
  const { displayName, email, profession, role } = staff;
  const isInvited = getStaffStatus(staff) === 'invited';

  async function submitValues(
    _: StaffUpdate,
    changes: StaffUpdate,
  ): Promise<void> {
    const saved = await updateStaff(changes);
    showToast(
      t(saved.email === email ? 'common.saved' : 'staff.invitationSent'),
    );
  }

  return (
    <FormScreen<StaffUpdate>
      header={
        <ScreenHeader
          title={t('staff.editTitle')}
          subtitle={isInvited ? undefined : email}
          onBack={navigation.goBack}
        />
      }
      initialValues={{ displayName, email, profession, role }}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
      onSubmitted={navigation.goBack}
    >
      <StaffStatusNotice staff={staff} />
      <Card>
        <DisplayNameField autoComplete="off" />
        {isInvited && (
          <EmailField autoComplete="off" hint={t('staff.emailChangeHint')} />
        )}
      </Card>
      <RoleAndProfessionFields />
      {staff.id !== profile.id && <ActivationButton staff={staff} />}
    </FormScreen>
  );
}

export function StaffFormScreen({
  route,
}: MainScreenProps<'StaffForm'>): ReactElement {
  // The list that passes `staffId` has loaded it, and staff are never deleted.
  const staff = useStaffList().data?.find(
    ({ id }) => id === route.params.staffId,
  );
  return staff ? <EditForm staff={staff} /> : <InvitationForm />;
}
