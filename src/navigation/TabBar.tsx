import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { colors, radii, sizes, spacing } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconSource> = {
  Home: House,
  Patients: Users,
  Schedule: CalendarDays,
  Templates: ListChecks,
  Settings,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryDark' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon source={TAB_ICONS[name]} color={color} />
            </View>
            <Typography
              variant="badge"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`common.tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    width: sizes.control,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.primaryTint },
});
