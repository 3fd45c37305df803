import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen, ScreenBody } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import type { AuthScreenProps } from '../../navigation/routes';
import { useSession } from '../../queries/session';
import { spacing } from '../../theme';

export function WelcomeScreen({
  navigation,
}: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { state } = useSession();
  return (
    <Screen>
      <ScreenBody style={{ marginTop: insets.top }}>
        <BrandMark tagline={t('auth.welcome.tagline')} />
        {state.status === 'signedOut' && state.isExpired && (
          <Banner tone="info" message={t('auth.welcome.expired')} />
        )}
        <Card style={styles.note}>
          <Icon source={ShieldCheck} />
          <Typography variant="caption" color="textMuted" style={styles.text}>
            {t('auth.welcome.privacyNote')}
          </Typography>
        </Card>
        <Button
          label={t('auth.welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label={t('auth.welcome.createAccount')}
          variant="secondary"
          onPress={() =>
            navigation.navigate('SignUp', { registersAgency: false })
          }
        />
        <Button
          compact
          label={t('auth.welcome.registerAgency')}
          variant="link"
          onPress={() =>
            navigation.navigate('SignUp', { registersAgency: true })
          }
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
