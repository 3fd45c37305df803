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
import type { MainScreenProps } from '../../navigation/routes';
import { useProfile } from '../../queries/session';
import { useStaffList } from '../../queries/staff';
import { useInviteStaff, useUpdateStaff } from '../../queries/staffAdmin';
import { ActivationButton } from './ActivationButton';
import { StaffStatusNotice } from './StaffStatusNotice';

function DutyFields(): ReactElement {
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
      <DutyFields />
    </FormScreen>
  );
}

type EditValues = Omit<StaffUpdate, 'active'>;

function EditForm({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { mutateAsync: updateStaff } = useUpdateStaff(staff);
  const { displayName, profession, role } = staff;

  async function submitValues(values: EditValues): Promise<void> {
    await updateStaff(values);
    showToast(t('common.saved'));
  }

  return (
    <FormScreen<EditValues>
      header={
        <ScreenHeader
          title={t('staff.editTitle')}
          subtitle={staff.email}
          onBack={navigation.goBack}
        />
      }
      initialValues={{ displayName, profession, role }}
      submitLabel={t('common.save')}
      onSubmit={submitValues}
      onSubmitted={navigation.goBack}
    >
      <StaffStatusNotice staff={staff} />
      <Card>
        <DisplayNameField autoComplete="off" />
      </Card>
      <DutyFields />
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
