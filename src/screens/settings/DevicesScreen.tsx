import Smartphone from 'lucide-react-native/icons/smartphone';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '../../api/schema.generated';
import { Badge } from '../../components/Badge';
import { RowsCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { StaleDataBanner } from '../../components/QueryState';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { showErrorToast, showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { formatDateTime } from '../../i18n/formatters';
import type { MainScreenProps } from '../../navigation/routes';
import { useDevices, useRevokeDevice } from '../../queries/devices';
import { useProfile } from '../../queries/session';
import { useStaffName } from '../../queries/staff';

/** This phone signs out from Settings, which warns about its unsent work. */
function DeviceRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const revocation = useRevokeDevice();
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceName = session.deviceName || t('settings.devices.unnamed');

  async function revokeDevice(): Promise<void> {
    await revocation.mutateAsync(session.id);
    setIsConfirming(false);
    showToast(t('settings.devices.revoked'));
  }

  return (
    <>
      <ListRow
        leading={<Icon source={Smartphone} />}
        title={deviceName}
        subtitle={
          session.current
            ? undefined
            : t('settings.devices.lastUsed', {
                time: formatDateTime(session.lastUsedAt),
              })
        }
        trailing={
          session.current && (
            <Badge tone="success" label={t('settings.devices.current')} />
          )
        }
        onPress={session.current ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('settings.devices.confirmTitle', { deviceName })}
          message={t('settings.devices.confirmMessage', {
            staffName: getStaffName(session.staffId),
            time: formatDateTime(session.createdAt),
          })}
          confirmLabel={t('settings.devices.confirm')}
          loading={revocation.isPending}
          onConfirm={() => revokeDevice().catch(showErrorToast)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DevicesScreen({
  navigation,
}: MainScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const getStaffName = useStaffName();
  const query = useDevices();
  const sessions = query.data;
  const title = t('settings.devices.title');
  if (!sessions) {
    return <QueryScreen title={title} query={query} />;
  }
  const staffIds = new Set([
    profile.id,
    ...sessions.map(({ staffId }) => staffId),
  ]);

  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />

      <ScreenBody>
        <StaleDataBanner query={query} />
        <Typography color="textMuted">
          {t('settings.devices.introduction')}
        </Typography>
        {[...staffIds].map(staffId => (
          <Fragment key={staffId}>
            <SectionTitle
              title={
                staffId === profile.id
                  ? t('settings.devices.ownSection')
                  : getStaffName(staffId)
              }
            />
            <RowsCard>
              {sessions
                .filter(session => session.staffId === staffId)
                .map(session => (
                  <DeviceRow key={session.id} session={session} />
                ))}
            </RowsCard>
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
