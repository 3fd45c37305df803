import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '../theme';

/** The background shows between two screens during a transition. */
const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function ThemedNavigationContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
