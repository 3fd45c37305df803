import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card, RowsCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { joinParts } from '../../i18n/formatters';
import { useProfile } from '../../queries/session';
import { OutboxSection } from '../sync/OutboxSection';
import { SignOutSheet } from '../sync/SignOutSheet';
import { SyncBadge } from '../sync/SyncBadge';
import { AdminSection } from './AdminSection';
import { LanguageRow } from './LanguageRow';
import { SettingsRow } from './SettingsRow';

function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, role, profession, agency } = useProfile();
  return (
    <Card style={styles.profile}>
      <Avatar name={displayName} />
      <View style={styles.profileText}>
        <Typography variant="heading">{displayName}</Typography>
        <Typography variant="caption" color="textMuted">
          {joinParts(agency.name, t(`common.role.${role}`))}
        </Typography>
        <Typography variant="caption" color="textMuted" numberOfLines={1}>
          {joinParts(t(`common.profession.${profession}`), email)}
        </Typography>
      </View>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Settings')}
        trailing={<SyncBadge />}
      />
      <ScreenBody>
        <ProfileCard />
        <OutboxSection />
        {role === 'admin' && <AdminSection />}
        <SectionTitle title={t('settings.appSection')} />
        <RowsCard>
          <LanguageRow />
          <SettingsRow
            icon={Smartphone}
            title={t('settings.devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        </RowsCard>
        <RowsCard>
          <ListRow
            hidesChevron
            leading={<Icon source={LogOut} color="danger" />}
            title={t('auth.signOut')}
            titleColor="danger"
            onPress={() => setIsSigningOut(true)}
          />
        </RowsCard>
      </ScreenBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center' },
  profileText: { flex: 1 },
});
