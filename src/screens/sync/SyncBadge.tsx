import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useIsServerReachable, useVisitSyncStates } from '../../queries/outbox';
import { radii, sizes, spacing } from '../../theme';

const APPEARANCES = {
  saved: { tone: 'success', icon: CloudCheck },
  offline: { tone: 'neutral', icon: CloudOff },
  waiting: { tone: 'warning', icon: CloudUpload },
  needsAttention: { tone: 'danger', icon: CircleAlert },
} as const;

/** Counts the visits with unsent work, and opens Settings while there are any. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = [...useVisitSyncStates().values()];
  const idleState = useIsServerReachable() ? 'saved' : 'offline';

  if (states.length === 0) {
    return (
      <View role="status" style={styles.frame}>
        <Badge
          {...APPEARANCES[idleState]}
          label={t(`sync.badge.${idleState}`)}
          style={styles.pill}
        />
      </View>
    );
  }
  const state = states.includes('needsAttention')
    ? 'needsAttention'
    : 'waiting';
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      style={styles.frame}
    >
      <Badge
        {...APPEARANCES[state]}
        label={t('sync.badge.waiting', { value: states.length })}
        style={styles.pill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
});
