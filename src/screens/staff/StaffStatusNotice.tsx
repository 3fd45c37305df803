import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Staff } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WrapRow } from '../../components/Chip';
import { showErrorToast, showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { getStaffStatus } from '../../domain/staffStatus';
import { useResendInvitation } from '../../queries/staffAdmin';

/** Says why `staff` cannot use the app; renders nothing when they can. */
export function StaffStatusNotice({
  staff,
}: {
  staff: Staff;
}): ReactElement | null {
  const { t } = useTranslation();
  const resending = useResendInvitation();

  function resendInvitation(): void {
    resending.mutate(staff.id, {
      onSuccess: () => showToast(t('staff.invitationSent')),
      onError: showErrorToast,
    });
  }

  switch (getStaffStatus(staff)) {
    case 'active':
      return null;
    case 'inactive':
      return <Banner message={t('staff.inactiveNotice')} />;
    case 'invited':
      return (
        <Card>
          <WrapRow>
            <Badge tone="warning" label={t('staff.status.invited')} />
          </WrapRow>
          <Typography color="textMuted">
            {t('staff.invitationPending')}
          </Typography>
          <Button
            compact
            label={t('staff.resendInvitation')}
            icon={Mail}
            variant="secondary"
            loading={resending.isPending}
            onPress={resendInvitation}
          />
        </Card>
      );
  }
}
